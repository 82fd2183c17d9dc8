// Shared by rendering.test.js and the benchmark. Each function launches the app.
import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList, ScrollView} from 'react-native';
import {allItems} from '../../../src/catalog';
import Waveform from '../../../src/components/Waveform';
import {METERING_INTERVAL_MS} from '../../../src/config/recording';
import * as searchIndex from '../../../src/domain/searchIndex';
import {
  advanceTime,
  launchApp,
  performAction,
  pressControls,
  queryControl,
  renderApp,
  typeText,
} from '../../appDriver';
import {createFavorites} from '../../fixtures/storedData';
import {createTestServices} from '../../standIns';
import {CLIP_DURATION_MS} from '../../standIns/audio';
import {
  countContainers,
  countElementsOutside,
  findUpdatedElements,
  ROW_TYPE,
} from './renderTracker';

const SEARCH_LABEL = 'Search English or Hindi';

const VIEWPORT = {width: 390, height: 700};
const ROW_HEIGHT = 100;
const LAYOUT_PASS_COUNT = 8;

/** Counts the builds of the search index after launch, and after a search. */
export const countIndexBuilds = async () => {
  const spy = jest.spyOn(searchIndex, 'createSearchIndex');
  await launchApp();
  await advanceTime(5000);
  const launchCount = spy.mock.calls.length;
  await pressControls(SEARCH_LABEL);
  await typeText(SEARCH_LABEL, 'water');
  const searchCount = spy.mock.calls.length;
  spy.mockRestore();
  return {launchCount, searchCount};
};

/** Returns whether Home renders while billing, the network monitor and downloads never respond. */
export const checkHomeWithStalledServices = async () => {
  const services = createTestServices({
    isPremium: true,
    settings: {isBulkDownloadRequested: true},
  });
  const stallRequest = () => new Promise(() => {});
  services.billing.getEntitlement = stallRequest;
  services.billing.getPlans = stallRequest;
  services.files.downloadFile = stallRequest;
  services.network.subscribe = () => () => {};
  await renderApp(services);
  return queryControl('Greetings') !== null;
};

/** Counts the rows of Greetings that re-render when `label` is pressed. */
export const countRowsUpdatedByTap = async label => {
  await launchApp();
  await pressControls('Greetings');
  const elements = await findUpdatedElements(() => pressControls(label));
  return countContainers(elements, ROW_TYPE);
};

const countAudioUpdates = async (label, durationMs) => {
  await launchApp();
  await pressControls('Greetings', 'Hello', label);
  const elements = await findUpdatedElements(() => advanceTime(durationMs));
  return {
    waveformCount: countContainers(elements, Waveform),
    otherElementCount: countElementsOutside(elements, Waveform),
  };
};

export const countMeteringUpdates = () =>
  countAudioUpdates('Record', 5 * METERING_INTERVAL_MS);

export const countPlaybackUpdates = () =>
  countAudioUpdates('Play', CLIP_DURATION_MS / 2);

/** Counts the lists that re-render during one second of "Download all audio". */
export const countDownloadUpdates = async () => {
  const {files} = await launchApp({isPremium: true});
  await pressControls('Settings', 'Download all audio', 'Back', 'Travel');
  // The rows' own clips arrive first, and each enables its Play button.
  await advanceTime(500);
  const initialFileCount = files.requestedUrls.length;
  const elements = await findUpdatedElements(() => advanceTime(1000));
  return {
    fileCount: files.requestedUrls.length - initialFileCount,
    listCount: countContainers(elements, FlatList),
  };
};

// The test renderer has no layout, without which a list mounts only its first batch.
const simulateListLayout = itemCount => {
  const list = screen.UNSAFE_getByType(FlatList);
  const scrollView = list.findByType(ScrollView);
  const createEvent = (y, height) => ({
    nativeEvent: {layout: {x: 0, y, width: VIEWPORT.width, height}},
  });
  scrollView.props.onLayout(createEvent(0, VIEWPORT.height));
  scrollView.props.onContentSizeChange(VIEWPORT.width, itemCount * ROW_HEIGHT);
  list
    .findAllByType(ROW_TYPE)
    .forEach((row, index) =>
      fireEvent(row, 'layout', createEvent(index * ROW_HEIGHT, ROW_HEIGHT)),
    );
};

/** Counts the rows that Favorites mounts once it has filled its render window. */
export const countMountedFavorites = async favoriteCount => {
  await launchApp({
    isPremium: true,
    favorites: createFavorites(allItems.slice(0, favoriteCount)),
  });
  await pressControls('Favorites');
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass += 1) {
    await performAction(() => simulateListLayout(favoriteCount));
  }
  const rowCount = screen.UNSAFE_getAllByType(ROW_TYPE).length;
  screen.unmount();
  return rowCount;
};
