import {fireEvent, screen} from '@testing-library/react-native';
import {version} from '../../../package.json';
import {allItems, firstItem} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {
  getControl,
  launchApp,
  performAction,
  pressControls,
  queryControl,
  recordVoice,
  restartApp,
} from '../../appDriver';
import {
  createFavorites,
  createPremiumEntitlement,
} from '../../fixtures/storedData';

const openSettings = async options => {
  const services = await launchApp(options);
  await pressControls('Settings');
  return services;
};

const disableRomanization = () =>
  performAction(() =>
    fireEvent(getControl('Show romanization'), 'valueChange', false),
  );

describe('learning settings', () => {
  test('romanization can be hidden in lists and Item Detail', async () => {
    await launchApp();
    await pressControls('Greetings');
    expect(screen.getByText(firstItem.roman)).toBeOnTheScreen();

    await pressControls('Back', 'Settings');
    await disableRomanization();
    await pressControls('Back', 'Greetings');
    expect(screen.queryByText(firstItem.roman)).toBeNull();
    await pressControls(firstItem.english);
    expect(screen.queryByText(firstItem.roman)).toBeNull();
  });

  test('Play follows the default speed', async () => {
    const {player} = await openSettings();
    await pressControls('0.75×', 'Back', /^Start here/, 'Play');
    expect(player.requests).toMatchObject([{rate: 0.75}]);
  });

  test('the settings survive a restart', async () => {
    const services = await openSettings();
    await disableRomanization();
    await pressControls('0.75×', 'A woman');
    await restartApp(services);
    await pressControls('Settings');
    expect(getControl('0.75×')).toBeChecked();
    expect(getControl('A woman')).toBeChecked();

    await pressControls('Back', 'Greetings');
    expect(screen.queryByText(firstItem.roman)).toBeNull();
  });
});

describe('"I speak as"', () => {
  const item = allItems.find(({femaleSpeakerVariant}) => femaleSpeakerVariant);

  test.each([
    ['A woman', item.femaleSpeakerVariant],
    ['A man', item],
  ])(
    '"%s" selects the text and audio of a row and of Item Detail',
    async (label, form) => {
      const {player} = await openSettings({favorites: createFavorites([item])});
      await pressControls(
        label,
        'Back',
        'Favorites',
        `Play: ${item.english}`,
        `${item.english}, ${form.hindi}`,
        'Play',
      );
      const request = {source: getBundledSource(form.audioKey), rate: 1};
      expect(player.requests).toEqual([request, request]);
    },
  );

  test('is not asked for an item with one form', async () => {
    await launchApp();
    await pressControls(/^Start here/);
    expect(screen.queryByText('I speak as')).toBeNull();
  });
});

describe('premium status', () => {
  test('an active subscription shows its expiry date', async () => {
    await openSettings({isPremium: true});
    expect(screen.getByText('Until 9 January 2028')).toBeOnTheScreen();
  });

  test('an unconfirmed subscription asks for a connection', async () => {
    await openSettings({
      isOnline: false,
      entitlement: createPremiumEntitlement({checkedDaysAgo: 8}),
    });
    expect(
      getControl('Premium is paused, Connect to confirm your purchase'),
    ).toBeOnTheScreen();
  });

  test('"Restore purchases" activates premium', async () => {
    const {billing} = await openSettings();
    billing.setState({entitlement: 'active'});
    await pressControls('Restore purchases');
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
    expect(queryControl('Get Premium')).toBeNull();
  });

  test.each([
    [
      'an expired subscription',
      {entitlement: 'expired'},
      /no Premium to restore/,
    ],
    [
      'an unreachable store',
      {outcome: 'unavailable'},
      /^The store didn’t answer/,
    ],
  ])('"Restore purchases" reports %s', async (_, billingState, message) => {
    const {billing} = await openSettings();
    billing.setState(billingState);
    await pressControls('Restore purchases');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('"Delete my recordings"', () => {
  test('is disabled without recordings', async () => {
    await openSettings();
    expect(getControl('Delete my recordings')).toBeDisabled();
  });

  test('deletes nothing unless confirmed', async () => {
    const {files} = await launchApp();
    await pressControls(/^Start here/);
    await recordVoice();
    await pressControls(
      'Back',
      'Settings',
      'Delete my recordings',
      'Keep them',
    );
    expect(files.entries.size).toBe(1);
  });
});

test('Settings shows the privacy note', async () => {
  await openSettings();
  expect(screen.getByText(/^No account and no tracking/)).toBeOnTheScreen();
});

test('the Credits row shows the version and opens the credits', async () => {
  await openSettings();
  await pressControls(`Credits, Boliye ${version}`);
  expect(screen.getByText('Typefaces')).toBeOnTheScreen();
});
