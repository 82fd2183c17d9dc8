import {createTestServices} from '../../../test/standIns';
import {listRequestedKeys} from '../../../test/standIns/files';
import {getMediaInfo} from '../../catalog/media';
import {createCacheEntry} from '../mediaFiles';
import {
  advanceTime,
  listCachedKeys,
  restartApp,
  startControllers,
  startPremiumApp,
} from './controllerDriver';

const MEDIA_KEY = 'phrase_travel_01';
const MEDIA_PATH = `media/${MEDIA_KEY}.mp3`;
const STALE_MD5 = 'md5 of an earlier release';

const startWithCachedFile = entryOverrides => {
  const entry = {...createCacheEntry(MEDIA_KEY), ...entryOverrides};
  const services = createTestServices({
    isPremium: true,
    mediaCache: {[entry.key]: entry},
  });
  services.files.entries.set(entry.localPath, {
    bytes: entry.bytes,
    md5: entry.md5,
  });
  return startControllers(services);
};

const resolveSource = async app => {
  const source = app.mediaCache.resolveSource(MEDIA_KEY);
  await advanceTime(1000);
  return source;
};

test('a cached file resolves offline with no request', async () => {
  const app = await startWithCachedFile();
  app.services.network.setOnline(false);
  expect(await resolveSource(app)).toEqual({
    uri: `file:///documents/${MEDIA_PATH}`,
  });
  expect(listRequestedKeys(app.services.files)).toEqual([]);
});

test('a file whose md5 changed in an app update is replaced', async () => {
  const app = await startWithCachedFile({md5: STALE_MD5});
  await resolveSource(app);
  const {md5} = getMediaInfo(MEDIA_KEY);
  expect(app.services.files.entries.get(MEDIA_PATH).md5).toBe(md5);
  expect(app.getState().mediaCache[MEDIA_KEY].md5).toBe(md5);
});

test('a file whose md5 changed in an app update is not used offline', async () => {
  const app = await startWithCachedFile({md5: STALE_MD5});
  app.services.network.setOnline(false);
  expect(await resolveSource(app)).toBeNull();
});

test('a launch drops the entry of a deleted file', async () => {
  const app = await startWithCachedFile();
  app.services.files.entries.clear();
  expect(listCachedKeys(await restartApp(app))).toEqual([]);
});

test('downloads are kept when premium lapses', async () => {
  const app = await startWithCachedFile();
  app.services.billing.setState({entitlement: 'expired'});
  expect(listCachedKeys(await restartApp(app))).toEqual([MEDIA_KEY]);
  expect(app.services.files.entries.has(MEDIA_PATH)).toBe(true);
});

test('a failed removal keeps the entries and is reported', async () => {
  const app = await startWithCachedFile();
  jest
    .spyOn(app.services.files, 'deleteDirectory')
    .mockRejectedValue(new Error('Simulated I/O error.'));
  await app.mediaCache.removeDownloads();
  expect(listCachedKeys(app)).toEqual([MEDIA_KEY]);
  expect(app.getState().toast.message).toMatch(/couldn’t be removed/);
});

test('a reconnect after a removal does not retry earlier failures', async () => {
  const app = await startPremiumApp({isOnline: false});
  await resolveSource(app);
  await app.mediaCache.removeDownloads();
  app.services.network.setOnline(true);
  await advanceTime(1000);
  expect(listCachedKeys(app)).toEqual([]);
});
