import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  getControl,
  launchApp,
  performAction,
  pressControls,
  queryControl,
} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';

const BUY = 'Buy for $19.99 a year';

const openPaywall = async billingState => {
  const services = await launchApp();
  services.billing.setState({...billingState});
  await pressControls('Travel');
  return services;
};

describe('plans', () => {
  test('shows the benefits, the store’s plans and the renewal terms', async () => {
    await openPaywall();
    expect(screen.getByText('All 900 phrases and 400 words')).toBeOnTheScreen();
    expect(getControl('Yearly, $19.99, Billed every year')).toBeChecked();
    expect(getControl('Monthly, $3.99, Billed every month')).not.toBeChecked();
    expect(screen.getByText(/^Renews until you cancel/)).toBeOnTheScreen();
  });

  test('loading ends in an error after 8 s', async () => {
    await openPaywall({delayMs: 60000});
    await advanceTime(7000);
    expect(screen.getByText('Loading plans')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText('Can’t reach the store')).toBeOnTheScreen();
  });

  test.each([
    ['Can’t reach the store', {outcome: 'unavailable'}],
    ['No plans right now', {hasPlans: false}],
  ])('"%s" shows no price and recovers on Retry', async (title, state) => {
    const {billing} = await openPaywall(state);
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();

    billing.setState({outcome: 'success', hasPlans: true});
    await pressControls('Retry');
    expect(getControl(BUY)).toBeEnabled();
  });

  test('a reconnect loads the plans', async () => {
    const {network} = await launchApp({isOnline: false});
    await pressControls('Travel');
    await performAction(() => network.setOnline(true));
    expect(getControl(BUY)).toBeEnabled();
  });
});

describe('Buy', () => {
  test('buys the selected plan', async () => {
    const services = await openPaywall();
    await pressControls('Monthly', 'Buy for $3.99 a month');
    expect(readCollection(services, 'entitlement')).toMatchObject({
      isPremium: true,
      productId: 'premium_monthly',
    });
  });

  test('a double tap buys once', async () => {
    const {billing} = await openPaywall();
    const purchaseSpy = jest.spyOn(billing, 'purchase');
    const button = getControl(BUY);
    await performAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('Buy and Restore are disabled during a purchase', async () => {
    const {billing} = await openPaywall();
    billing.setState({delayMs: 5000});
    await pressControls(BUY);
    expect(getControl('Waiting for the store')).toBeDisabled();
    expect(getControl('Restore')).toBeDisabled();
  });

  test.each([
    ['cancelled', /^Purchase cancelled/],
    ['pending', /^Your purchase is waiting for approval/],
    ['unavailable', /^The store didn’t answer/],
  ])(
    'an outcome of %s is explained and leaves the learner free',
    async (outcome, message) => {
      const services = await openPaywall();
      services.billing.setState({outcome});
      await pressControls(BUY);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(readCollection(services, 'entitlement').isPremium).toBe(false);
    },
  );

  test('an approved pending purchase unlocks on Paywall return', async () => {
    const {billing} = await openPaywall({outcome: 'pending'});
    await pressControls(BUY);
    billing.setState({entitlement: 'active'});
    await pressControls('Close');
    expect(screen.getByLabelText('Travel, 30 phrases')).toBeOnTheScreen();
  });

  test('a purchase that finishes after Close unlocks without navigating', async () => {
    const {billing} = await openPaywall();
    billing.setState({delayMs: 2000});
    await pressControls(BUY, 'Close');
    await advanceTime(3000);
    expect(screen.getByLabelText('Travel, 30 phrases')).toBeOnTheScreen();
  });

  test('success offers to download everything', async () => {
    await openPaywall();
    await pressControls(BUY, 'Download everything', 'Back', 'Settings');
    expect(getControl('Download progress')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    await openPaywall();
    await pressControls('Restore');
    expect(screen.getByText(/no Premium to restore/)).toBeOnTheScreen();
  });

  test('continues to the tapped category', async () => {
    await openPaywall({entitlement: 'active'});
    await pressControls('Restore', 'Not now');
    expect(queryControl('Search Travel')).toBeOnTheScreen();
  });
});

test.each([
  ['Terms', 'Renewal and cancellation'],
  ['Privacy', 'Nothing is collected'],
])('%s opens as a page in the app', async (name, heading) => {
  await openPaywall();
  await pressControls(name);
  expect(screen.getByText(heading)).toBeOnTheScreen();
});
