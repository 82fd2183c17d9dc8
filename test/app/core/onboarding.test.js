import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {
  getControl,
  performAction,
  pressControls,
  queryControl,
  renderApp,
  restartApp,
} from '../../appDriver';
import {createTestServices} from '../../standIns';

const launchFreshInstall = () => {
  const services = createTestServices();
  services.storage.values.clear();
  return renderApp(services);
};

const scrollToPage = pageIndex =>
  performAction(() =>
    fireEvent.scroll(screen.getByTestId('onboarding-pager'), {
      nativeEvent: {
        contentOffset: {x: pageIndex * Dimensions.get('window').width},
      },
    }),
  );

test('the first launch shows three cards, one at a time', async () => {
  await launchFreshInstall();
  expect(screen.getByRole('heading')).toHaveTextContent('Phrases first');

  await scrollToPage(1);
  expect(screen.getByRole('heading')).toHaveTextContent('Listen, then say it');

  await scrollToPage(2);
  expect(screen.getByRole('heading')).toHaveTextContent('Start for free');
  expect(getControl('Page 3 of 3')).toBeOnTheScreen();
});

test('the last card leads to Home without a permission prompt', async () => {
  const {recorder} = await launchFreshInstall();
  await scrollToPage(2);
  await pressControls('Start learning');

  expect(getControl('Greetings')).toBeOnTheScreen();
  expect(recorder.permissionRequestCount).toBe(0);
});

test('the launch after Skip opens Home', async () => {
  const services = await launchFreshInstall();
  await pressControls('Skip');
  await restartApp(services);

  expect(getControl('Greetings')).toBeOnTheScreen();
  expect(queryControl('Skip')).toBeNull();
});
