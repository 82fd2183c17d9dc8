import {getCategoryItems} from '../../../src/catalog';
import {pressControls, typeText} from '../../appDriver';
import {createDueReviewCards, createFavorites} from '../../fixtures/storedData';
import {
  DOCUMENTS_URI,
  listDiskFiles,
  resetDisk,
} from '../../nativeDoubles/disk';
import {File} from '../../nativeDoubles/expoFileSystem';
import {launchWithServer, startMediaServer, waitUntil} from './mediaServer';

jest.mock('expo-file-system', () =>
  require('../../nativeDoubles/expoFileSystem'),
);

const words = getCategoryItems('word_colors');

const networkApiMock = jest.fn();
Object.assign(globalThis, {
  fetch: networkApiMock,
  WebSocket: networkApiMock,
  XMLHttpRequest: networkApiMock,
});

const downloadSpy = jest.spyOn(File, 'createDownloadTask');

const studyFreeContent = async () => {
  await pressControls('Vocabulary', 'Family', 'Mother', 'Play', 'Back', 'Back');
  await pressControls('Settings', 'Restore purchases', 'Back');
};

let server;

beforeEach(async () => {
  networkApiMock.mockClear();
  downloadSpy.mockClear();
  resetDisk();
  server = await startMediaServer();
});

afterEach(() => server.close());

test('a free learner makes no request, even with data from a lapsed subscription', async () => {
  await launchWithServer(server, {
    favorites: createFavorites(words),
    reviewCards: createDueReviewCards(words),
    settings: {isBulkDownloadRequested: true, lastItemId: words[0].id},
  });
  await studyFreeContent();
  await pressControls('Favorites', 'Back', 'Colors', 'Close', /^Search/);
  await typeText('Search English or Hindi', words[0].english);

  expect(downloadSpy).not.toHaveBeenCalled();
  expect(networkApiMock).not.toHaveBeenCalled();
});

test('a premium learner makes no request except media GETs to the base URL', async () => {
  const fileNames = words
    .flatMap(word => [
      `${word.imageKey}.webp`,
      ...[word, ...word.examples].map(({audioKey}) => `${audioKey}.mp3`),
    ])
    .sort();
  await launchWithServer(server, {isPremium: true});
  await studyFreeContent();
  await pressControls('Colors');
  await waitUntil(
    () => listDiskFiles(`${DOCUMENTS_URI}/media`).length === fileNames.length,
  );

  expect(
    server.requests.map(({method, url}) => `${method} ${url}`).sort(),
  ).toEqual(fileNames.map(fileName => `GET /v1/${fileName}`));
  expect(downloadSpy).toHaveBeenCalledTimes(fileNames.length);
  expect(networkApiMock).not.toHaveBeenCalled();
});
