import {
  DOWNLOAD_LATENCY_MS,
  listRequestedKeys,
} from '../../../test/standIns/files';
import {getPremiumMediaKeys} from '../../catalog/media';
import {getStorageKey} from '../../store/storageFormat';
import {
  advanceTime,
  listCachedKeys,
  restartApp,
  stallDownloads,
  startPremiumApp,
} from './controllerDriver';

const ALL_KEYS = getPremiumMediaKeys();

const finishDownloads = () => advanceTime(60000);

let app;

beforeEach(async () => {
  app = await startPremiumApp();
  app.downloads.startBulkDownload();
  // Leaves 8 files complete and 4 active.
  await advanceTime(2.5 * DOWNLOAD_LATENCY_MS);
});

test('every premium file is fetched once, even when the download is started twice', async () => {
  app.downloads.startBulkDownload();
  await finishDownloads();
  expect(listRequestedKeys(app.services.files)).toEqual(ALL_KEYS);
  expect(listCachedKeys(app)).toEqual(ALL_KEYS);
});

test('completion clears the stored request', async () => {
  await finishDownloads();
  expect(app.getState().settings.isBulkDownloadRequested).toBe(false);
});

test('cache entries are written to storage in batches', async () => {
  const writeSpy = jest.spyOn(app.services.storage, 'writeValue');
  await finishDownloads();
  const writtenCaches = writeSpy.mock.calls
    .filter(([key]) => key === getStorageKey('mediaCache'))
    .map(([, text]) => JSON.parse(text).data);
  expect(writtenCaches.length).toBeLessThan(10);
  expect(Object.keys(writtenCaches.at(-1))).toEqual(ALL_KEYS);
});

test('Cancel keeps the complete files and fetches no more', async () => {
  app.downloads.cancelBulkDownload();
  await finishDownloads();
  expect(listCachedKeys(app)).toEqual(ALL_KEYS.slice(0, 8));
  expect(app.services.files.entries.size).toBe(8);
  expect(listRequestedKeys(app.services.files)).toHaveLength(12);
});

test('Cancel does not affect a file that a screen requested', async () => {
  app.downloads.requestMedia([ALL_KEYS.at(-1)]);
  app.downloads.cancelBulkDownload();
  await finishDownloads();
  expect(listCachedKeys(app)).toContain(ALL_KEYS.at(-1));
});

test('a cancelled download does not resume after a restart', async () => {
  app.downloads.cancelBulkDownload();
  await advanceTime(0);
  app = await restartApp(app);
  await finishDownloads();
  expect(listCachedKeys(app)).toHaveLength(8);
});

test('a download started immediately after Cancel completes', async () => {
  app.downloads.cancelBulkDownload();
  app.downloads.startBulkDownload();
  await finishDownloads();
  expect(listCachedKeys(app)).toEqual(ALL_KEYS);
  expect(app.getState().bulkDownloadError).toBeNull();
});

test('a restart resumes without fetching the complete files again', async () => {
  app.services.files.requestedUrls = [];
  app = await restartApp(app);
  await finishDownloads();
  expect(listRequestedKeys(app.services.files)).toEqual(ALL_KEYS.slice(8));
  expect(listCachedKeys(app)).toEqual(ALL_KEYS);
});

test('a lost connection stops the download without trying every file', async () => {
  app.services.network.setOnline(false);
  await finishDownloads();
  expect(app.getState().bulkDownloadError).toBe('failed');
  expect(listRequestedKeys(app.services.files)).toHaveLength(12);
});

test('a failing host stops the download without trying every file', async () => {
  const downloadSpy = jest
    .spyOn(app.services.files, 'downloadFile')
    .mockRejectedValue(new Error('HTTP 500'));
  await finishDownloads();
  expect(app.getState().bulkDownloadError).toBe('failed');
  expect(downloadSpy.mock.calls.length).toBeLessThan(ALL_KEYS.length / 10);
});

test('a reconnect resumes the download', async () => {
  app.services.network.setOnline(false);
  await finishDownloads();
  app.services.network.setOnline(true);
  await finishDownloads();
  expect(listCachedKeys(app)).toEqual(ALL_KEYS);
});

// iOS suspends the app, so its transfers time out after the foreground event.
test('the download continues after its transfers stall in the background', async () => {
  const downloadSpy = stallDownloads(app);
  app.services.appState.setForeground(false);
  await advanceTime(1000);
  downloadSpy.mockRestore();
  app.services.appState.setForeground(true);
  await finishDownloads();
  expect(app.getState().bulkDownloadError).toBeNull();
  expect(listCachedKeys(app)).toEqual(ALL_KEYS);
});

test('removing downloads in mid-download leaves no file and no entry', async () => {
  app.mediaCache.removeDownloads();
  await finishDownloads();
  expect(listCachedKeys(app)).toEqual([]);
  expect(app.services.files.entries.size).toBe(0);
});
