import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';
import Constants from 'expo-constants';
import {Platform} from 'react-native';

import App from '../App';
import {createServices} from '../src/services';
import {setUpBrowserPreview} from './browser';
import {createFakeBilling} from './fakeBilling';
import DevPanel from './panel/DevPanel';

const realServices = createServices();

// The dev server is also the media host: dev/public/media links to media/.
const platformOverrides =
  Platform.OS === 'web'
    ? setUpBrowserPreview()
    : {mediaBaseUrl: `http://${Constants.expoConfig.hostUri}/media`};

const services = {
  ...realServices,
  ...platformOverrides,
  billing: createFakeBilling({storage: realServices.storage}),
};

const DevRoot = () => (
  <>
    <App services={services} />
    <DevPanel billing={services.billing} />
  </>
);

registerRootComponent(DevRoot);
