import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';

import App from './App';
import {createServices} from './src/services';

const services = createServices();

const Root = () => <App services={services} />;

registerRootComponent(Root);
