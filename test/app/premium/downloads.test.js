import {screen} from '@testing-library/react-native';
import {delay, sumBy} from 'es-toolkit';
import {getCategoryItems, getItem} from '../../../src/catalog';
import {getMediaInfo, getPremiumMediaKeys} from '../../../src/catalog/media';
import {getItemMediaKeys} from '../../../src/catalog/mediaKeys';
import {formatFileSize} from '../../../src/domain/format';
import {
  advanceTime,
  getControl,
  launchApp,
  performAction,
  pressControls,
  queryControl,
} from '../../appDriver';
import {createFavorites} from '../../fixtures/storedData';
import {listRequestedKeys} from '../../standIns/files';

const CONNECTION_NOTE = 'Audio needs a connection the first time.';

const travelItems = getCategoryItems('phrase_travel');
const playLabel = `Play: ${travelItems[0].english}`;

const launchPremiumApp = options => launchApp({isPremium: true, ...options});

describe('opening premium content', () => {
  test('a category downloads all its media on the first open only', async () => {
    const {files} = await launchPremiumApp();
    await pressControls('Travel', 'Back', 'Travel');
    expect(listRequestedKeys(files).sort()).toEqual(
      travelItems.flatMap(getItemMediaKeys).sort(),
    );
  });

  test('the open item downloads before the rest of its category', async () => {
    const word = getItem('word_food_drink_15');
    const wordKeys = getItemMediaKeys(word);
    const {files} = await launchPremiumApp({settings: {lastItemId: word.id}});
    await pressControls(/^Continue/);
    expect(listRequestedKeys(files).slice(0, wordKeys.length).sort()).toEqual(
      wordKeys.sort(),
    );
  });

  test('rows download from top to bottom', async () => {
    const items = travelItems.slice(0, 8);
    const {files} = await launchPremiumApp({favorites: createFavorites(items)});
    await pressControls('Favorites');
    const newestFirstKeys = items.map(item => item.audioKey).reverse();
    expect(listRequestedKeys(files)).toEqual(newestFirstKeys);
  });

  test('a row is busy while its audio downloads', async () => {
    const {files} = await launchPremiumApp();
    jest.spyOn(files, 'downloadFile').mockImplementation(() => delay(5000));
    await pressControls('Travel');
    expect(getControl(playLabel)).toBeBusy();
    expect(screen.queryByText(CONNECTION_NOTE)).toBeNull();
  });

  test('an offline list shows the note and recovers on reconnect', async () => {
    const {network} = await launchPremiumApp({isOnline: false});
    await pressControls('Travel');
    expect(getControl(playLabel)).toBeDisabled();
    expect(screen.getByText(CONNECTION_NOTE)).toBeOnTheScreen();

    await performAction(() => network.setOnline(true));
    expect(getControl(playLabel)).toBeEnabled();
    expect(screen.queryByText(CONNECTION_NOTE)).toBeNull();
  });

  test('a picture appears on reconnect', async () => {
    const {network} = await launchPremiumApp({
      isOnline: false,
      settings: {lastItemId: 'word_food_drink_01'},
    });
    await pressControls(/^Continue/);
    expect(queryControl(/^Picture: /)).toBeNull();

    await performAction(() => network.setOnline(true));
    expect(getControl(/^Picture: /)).toBeOnTheScreen();
  });
});

describe('"Download all audio"', () => {
  test('opens the Paywall for a free learner', async () => {
    await launchApp();
    await pressControls('Settings', 'Download all audio');
    expect(getControl(/^Buy for/)).toBeOnTheScreen();
  });

  test('shows the size, then progress, then completion', async () => {
    const totalBytes = sumBy(
      getPremiumMediaKeys(),
      key => getMediaInfo(key).bytes,
    );
    await launchPremiumApp();
    await pressControls(
      'Settings',
      `Download all audio, ${formatFileSize(totalBytes)}`,
    );
    expect(getControl('Download progress')).not.toHaveAccessibilityValue({
      now: 0,
    });

    await advanceTime(10000);
    expect(screen.getByText('All audio is downloaded')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    const {files} = await launchPremiumApp();
    await pressControls('Settings', 'Download all audio', 'Cancel');
    const requestCount = files.requestedUrls.length;
    await advanceTime(1000);
    expect(files.requestedUrls).toHaveLength(requestCount);
    expect(getControl('Download all audio')).toBeEnabled();
  });

  test('reports a full disk and continues on Retry', async () => {
    const {files} = await launchPremiumApp();
    files.availableBytes = 0;
    await pressControls('Settings', 'Download all audio');
    expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();

    files.availableBytes = 1e9;
    await pressControls('Retry');
    expect(queryControl('Retry')).toBeNull();
    expect(files.entries.size).toBeGreaterThan(0);
  });

  test('reports a missing connection', async () => {
    await launchPremiumApp({isOnline: false});
    await pressControls('Settings', 'Download all audio');
    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });
});

test('"Remove downloads" deletes the files after a confirmation', async () => {
  const {files} = await launchPremiumApp();
  await pressControls('Travel', 'Back', 'Settings', 'Remove downloads');
  expect(files.entries.size).toBeGreaterThan(0);

  await pressControls('Remove');
  expect(files.entries.size).toBe(0);
  expect(queryControl('Remove downloads')).toBeNull();
});
