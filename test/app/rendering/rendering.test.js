import {
  checkHomeWithStalledServices,
  countDownloadUpdates,
  countIndexBuilds,
  countMeteringUpdates,
  countMountedFavorites,
  countPlaybackUpdates,
  countRowsUpdatedByTap,
} from './measurements';

const ONLY_THE_WAVEFORM = {waveformCount: 1, otherElementCount: 0};

test('the search index is built for the first search, not at launch', async () => {
  expect(await countIndexBuilds()).toEqual({launchCount: 0, searchCount: 1});
});

test('Home renders without waiting for billing or the network', async () => {
  expect(await checkHomeWithStalledServices()).toBe(true);
});

test('a star tap re-renders one row', async () => {
  expect(await countRowsUpdatedByTap('Add to favorites: Hello')).toBe(1);
});

test('a play tap re-renders one row', async () => {
  expect(await countRowsUpdatedByTap('Play: Hello')).toBe(1);
});

test('metering re-renders only the waveform', async () => {
  expect(await countMeteringUpdates()).toEqual(ONLY_THE_WAVEFORM);
});

test('playback progress re-renders only the waveform', async () => {
  expect(await countPlaybackUpdates()).toEqual(ONLY_THE_WAVEFORM);
});

test('download progress does not re-render a list', async () => {
  const {fileCount, listCount} = await countDownloadUpdates();
  expect(fileCount).toBeGreaterThan(0);
  expect(listCount).toBe(0);
});

test('1,300 favorites mount no more rows than 100', async () => {
  const expectedCount = await countMountedFavorites(100);
  expect(await countMountedFavorites(1300)).toBe(expectedCount);
});
