import {
  DOWNLOAD_LATENCY_MS,
  listRequestedKeys,
} from '../../../test/standIns/files';
import {getCategoryItems} from '../../catalog';
import {selectMediaStatus} from '../../store/mediaSlice';
import {
  advanceTime,
  listCachedKeys,
  stallDownloads,
  startPremiumApp,
} from './controllerDriver';

const TIMEOUT_MS = 20000;
const TRAVEL_KEYS = getCategoryItems('phrase_travel').map(
  item => item.audioKey,
);
const HEALTH_KEY = 'phrase_health_01';

const getStatuses = app =>
  new Set(TRAVEL_KEYS.map(key => selectMediaStatus(app.getState(), key)));

let app;

beforeEach(async () => {
  app = await startPremiumApp();
});

test('files download in the requested order', async () => {
  app.downloads.requestMedia(TRAVEL_KEYS);
  await advanceTime(1000);
  expect(listRequestedKeys(app.services.files)).toEqual(TRAVEL_KEYS);
  expect(getStatuses(app)).toEqual(new Set(['ready']));
});

test('4 files download at a time across all requests', async () => {
  app.downloads.startBulkDownload();
  app.downloads.requestMedia(TRAVEL_KEYS);
  await advanceTime(DOWNLOAD_LATENCY_MS - 1);
  expect(listRequestedKeys(app.services.files)).toHaveLength(4);
  await advanceTime(DOWNLOAD_LATENCY_MS);
  expect(listRequestedKeys(app.services.files)).toHaveLength(8);
});

test.each([
  ['a new key', HEALTH_KEY],
  ['a queued key', TRAVEL_KEYS.at(-1)],
])('a later request for %s downloads next', async (_, mediaKey) => {
  app.downloads.requestMedia(TRAVEL_KEYS);
  app.downloads.requestMedia([mediaKey]);
  await advanceTime(1000);
  expect(listRequestedKeys(app.services.files)[4]).toBe(mediaKey);
});

test('a cached, active or queued key is not fetched twice', async () => {
  app.downloads.requestMedia(TRAVEL_KEYS);
  await advanceTime(DOWNLOAD_LATENCY_MS);
  app.downloads.requestMedia([...TRAVEL_KEYS, ...TRAVEL_KEYS]);
  await advanceTime(1000);
  expect(listRequestedKeys(app.services.files)).toEqual(TRAVEL_KEYS);
});

test('bundled media is never fetched', async () => {
  await app.downloads.requestMedia(['phrase_greetings_01']);
  expect(listRequestedKeys(app.services.files)).toEqual([]);
});

test('a lapse of premium stops the queue', async () => {
  app.downloads.requestMedia(TRAVEL_KEYS);
  await advanceTime(0);
  app.services.billing.setState({entitlement: 'expired'});
  app.entitlement.checkEntitlement();
  await advanceTime(1000);
  expect(listRequestedKeys(app.services.files)).toHaveLength(4);
  expect(app.services.files.entries.size).toBe(0);
});

test('one stalled file does not fail the others', async () => {
  jest
    .spyOn(app.services.files, 'downloadFile')
    .mockReturnValueOnce(new Promise(() => {}));
  app.downloads.requestMedia(TRAVEL_KEYS);
  await advanceTime(TIMEOUT_MS);
  expect(listCachedKeys(app)).toEqual(TRAVEL_KEYS.slice(1));
});

test('a stalled host fails every queued file after one timeout', async () => {
  stallDownloads(app);
  app.downloads.requestMedia(TRAVEL_KEYS);
  await advanceTime(TIMEOUT_MS);
  expect(getStatuses(app)).toEqual(new Set(['failed']));
});

test('transfers that stalled before a reconnect recover without Retry', async () => {
  const downloadSpy = stallDownloads(app);
  app.downloads.requestMedia(TRAVEL_KEYS);
  await advanceTime(1000);
  app.services.network.setOnline(false);
  downloadSpy.mockRestore();
  app.services.network.setOnline(true);
  await advanceTime(TIMEOUT_MS);
  expect(getStatuses(app)).toEqual(new Set(['ready']));
});

test('a transfer is repeated only once after a return to the foreground', async () => {
  stallDownloads(app);
  app.downloads.requestMedia(TRAVEL_KEYS);
  app.services.appState.setForeground(true);
  await advanceTime(2 * TIMEOUT_MS);
  expect(getStatuses(app)).toEqual(new Set(['failed']));
});
