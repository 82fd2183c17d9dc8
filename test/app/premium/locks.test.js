import {screen} from '@testing-library/react-native';
import {getItem} from '../../../src/catalog';
import {
  expirePremium,
  getControl,
  launchApp,
  performAction,
  pressControls,
  queryControl,
  renderApp,
  typeText,
} from '../../appDriver';
import {
  createFavorites,
  createPremiumEntitlement,
  readCollection,
} from '../../fixtures/storedData';
import {createTestServices} from '../../standIns';
import {swipeItem} from '../itemDriver';

const PURCHASE_STEPS = [/^Buy for/, 'Not now'];
const PAYWALL_TITLE = 'Unlock Travel and 45 more categories';

const premiumItem = getItem('phrase_travel_01');
const lockedLabel = `${premiumItem.english}, locked`;

const launchOffline = checkedDaysAgo =>
  launchApp({
    isPremium: true,
    isOnline: false,
    entitlement: createPremiumEntitlement({checkedDaysAgo}),
  });

describe('routes to a locked item', () => {
  test('Continue opens the Paywall, and a purchase continues to the item', async () => {
    await launchApp({settings: {lastItemId: premiumItem.id}});
    await pressControls(/^Continue.*, locked$/);
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();

    await pressControls(...PURCHASE_STEPS);
    expect(screen.getByText('Travel · 1 of 30')).toBeOnTheScreen();
  });

  test('a search result opens the Paywall', async () => {
    await launchApp();
    await pressControls(/^Search/);
    await typeText('Search English or Hindi', premiumItem.english);
    await pressControls(lockedLabel);
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });
});

describe('a lapsed favorite', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({
      isPremium: true,
      favorites: createFavorites([
        getItem('phrase_greetings_02'),
        premiumItem,
        getItem('phrase_greetings_01'),
      ]),
    });
    await expirePremium(services);
    await pressControls('Favorites');
  });

  test('stays listed with a lock, and without its Hindi or Play', () => {
    expect(getControl(lockedLabel)).toBeOnTheScreen();
    expect(screen.queryByText(premiumItem.hindi)).toBeNull();
    expect(queryControl(`Play: ${premiumItem.english}`)).toBeNull();
  });

  test('opens the Paywall', async () => {
    await pressControls(lockedLabel);
    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await pressControls(`Remove from favorites: ${premiumItem.english}`);
    expect(readCollection(services, 'favorites')).not.toHaveProperty(
      premiumItem.id,
    );
  });

  test('is skipped by a swipe', async () => {
    await pressControls('Hello');
    await swipeItem(-200);
    expect(screen.getByText('Favorites · 2 of 2')).toBeOnTheScreen();
    expect(readCollection(services, 'settings').lastItemId).toBe(
      'phrase_greetings_02',
    );
  });
});

describe('a lapse while a screen is open', () => {
  test.each([
    ['the list', []],
    ['Item Detail', [premiumItem.english]],
    ['the Practice chooser', ['Practice']],
  ])('locks %s', async (_, steps) => {
    const services = await launchApp({isPremium: true});
    await pressControls('Travel', ...steps);
    await expirePremium(services);
    expect(screen.getByText('This needs Premium')).toBeOnTheScreen();
  });

  test('stops its audio', async () => {
    const services = await launchApp({isPremium: true});
    await pressControls('Travel', `Play: ${premiumItem.english}`);
    expect(services.player.isPlaying).toBe(true);
    await expirePremium(services);
    expect(services.player.isPlaying).toBe(false);
  });

  test('a new purchase returns to the screen', async () => {
    const services = await launchApp({isPremium: true});
    await pressControls('Travel');
    await expirePremium(services);
    await pressControls('See Premium', ...PURCHASE_STEPS);
    expect(getControl(`Play: ${premiumItem.english}`)).toBeEnabled();
  });
});

describe('the grace period', () => {
  test('launch does not wait for the store', async () => {
    const services = createTestServices({isPremium: true});
    services.billing.setState({delayMs: 60000});
    await renderApp(services);
    expect(screen.getByLabelText('Travel, 30 phrases')).toBeOnTheScreen();
  });

  test('Home shows no notice on day 4', async () => {
    await launchOffline(4);
    expect(screen.queryByText(/online/)).toBeNull();
  });

  test('Home names the deadline from day 5', async () => {
    await launchOffline(5);
    expect(
      screen.getByText(/^Go online before 11 January 2027/),
    ).toBeOnTheScreen();
  });

  test('Home says that premium is paused on day 8', async () => {
    await launchOffline(8);
    expect(screen.getByText(/^Premium is paused/)).toBeOnTheScreen();
  });

  test('a reconnect on the Paywall continues without a second purchase', async () => {
    const {network} = await launchOffline(8);
    await pressControls('Travel');
    await performAction(() => network.setOnline(true));
    await pressControls('Not now');
    expect(getControl('Search Travel')).toBeOnTheScreen();
  });
});
