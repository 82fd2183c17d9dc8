import {delay, range} from 'es-toolkit';
import {readCollection} from '../../../test/fixtures/storedData';
import {allItems, getItem} from '../../catalog';
import {getStorageKey} from '../storageFormat';
import {getFixtureData, setUpPersistence} from './setUpPersistence';

const ANDROID_READ_LIMIT_BYTES = 2e6;

const word = getItem('word_family_01');

const loadFixture = async () => {
  const context = setUpPersistence();
  await context.persistence.loadState();
  return {...context, actions: context.store.getState()};
};

const flushWrites = () => jest.advanceTimersByTimeAsync(0);

const listWrittenKeys = storage =>
  storage.writeValue.mock.calls.map(([key]) => key);

const saveAttempts = async (actions, attemptCount) => {
  range(attemptCount).forEach(index =>
    actions.saveQuizAttempt({
      categoryId: `category_${index}`,
      quizType: 'listenPickMeaning',
      total: 10,
      correct: 0,
      missedItemIds: allItems.slice(0, 10).map(item => item.id),
    }),
  );
  await flushWrites();
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a favorite is written at once, beside the stored ones', async () => {
  const {actions, storage} = await loadFixture();
  actions.toggleFavorite(word);
  await flushWrites();

  expect(readCollection({storage}, 'favorites')).toEqual({
    ...getFixtureData('favorites'),
    [word.id]: {
      id: expect.any(String),
      itemKind: 'word',
      itemId: word.id,
      createdAt: new Date().toISOString(),
    },
  });
});

test('a change writes only the key of its collection', async () => {
  const {actions, storage} = await loadFixture();
  actions.toggleFavorite(word);
  await jest.runOnlyPendingTimersAsync();

  expect(listWrittenKeys(storage)).toEqual(['boliye/favorites']);
});

test('metering and playback position are not written', async () => {
  const {actions, storage} = await loadFixture();
  actions.setMeter({durationMs: 50, peaks: [10]});
  actions.setPlaybackProgress(0.5);
  await jest.runOnlyPendingTimersAsync();

  expect(listWrittenKeys(storage)).toEqual([]);
});

test('a slow write does not overwrite a later change', async () => {
  const {actions, storage} = await loadFixture();
  storage.writeValue.mockImplementationOnce(async (key, text) => {
    await delay(500);
    storage.values.set(key, text);
  });
  actions.updateSettings({lastItemId: 'word_family_01'});
  await flushWrites();
  actions.updateSettings({lastItemId: 'word_family_02'});
  await jest.runOnlyPendingTimersAsync();

  expect(readCollection({storage}, 'settings').lastItemId).toBe(
    'word_family_02',
  );
});

test('a failed write is retried until it succeeds', async () => {
  const {actions, storage} = await loadFixture();
  storage.shouldFailWrites = true;
  actions.toggleFavorite(word);
  await jest.advanceTimersByTimeAsync(60000);
  storage.shouldFailWrites = false;
  await jest.runOnlyPendingTimersAsync();

  expect(readCollection({storage}, 'favorites')).toHaveProperty(word.id);
});

test('a failed write of one collection does not block another', async () => {
  const {actions, storage} = await loadFixture();
  storage.writeValue.mockImplementation(async (key, text) => {
    if (key === getStorageKey('settings')) {
      throw new Error(`Simulated write failure for key ${key}.`);
    }
    storage.values.set(key, text);
  });
  actions.updateSettings({showRoman: true});
  actions.toggleFavorite(word);
  await flushWrites();

  expect(readCollection({storage}, 'favorites')).toHaveProperty(word.id);
});

test('100 mediaCache changes within a second are batched into one write', async () => {
  const {actions, storage, store} = await loadFixture();
  await jest.runOnlyPendingTimersAsync();
  for (const index of range(100)) {
    actions.addCacheEntries([
      {key: `clip_${index}`, localPath: `media/clip_${index}.mp3`},
    ]);
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.runOnlyPendingTimersAsync();

  expect(listWrittenKeys(storage)).toEqual(['boliye/mediaCache']);
  expect(readCollection({storage}, 'mediaCache')).toEqual(
    store.getState().mediaCache,
  );
});

test('only the latest 1,000 quiz attempts are kept', async () => {
  const {actions, storage} = await loadFixture();
  await saveAttempts(actions, 1005);

  expect(
    readCollection({storage}, 'quizAttempts').map(({categoryId}) => categoryId),
  ).toEqual(range(5, 1005).map(index => `category_${index}`));
});

test('1,000 quiz attempts stay under the Android read limit', async () => {
  const {actions, storage} = await loadFixture();
  await saveAttempts(actions, 1000);

  expect(
    Buffer.byteLength(storage.values.get(getStorageKey('quizAttempts'))),
  ).toBeLessThan(ANDROID_READ_LIMIT_BYTES);
});
