import {pick, without} from 'es-toolkit';
import storageFormat1 from '../../../test/fixtures/storageFormat1.json';
import {getItem} from '../../catalog';
import {createAppStore} from '../createAppStore';
import {COLLECTION_NAMES, getStorageKey} from '../storageFormat';
import {getFixtureData, setUpPersistence} from './setUpPersistence';

const defaultState = createAppStore().getState();

const getFixtureState = names =>
  Object.fromEntries(names.map(name => [name, getFixtureData(name)]));

const listBackups = (storage, name) =>
  [...storage.values]
    .filter(([key]) => key.startsWith(`${getStorageKey(name)}/backup`))
    .map(([, text]) => text);

const addFavorite = async store => {
  store.getState().toggleFavorite(getItem('word_family_01'));
  await jest.runOnlyPendingTimersAsync();
};

beforeEach(() => jest.useFakeTimers());

describe('the format 1 fixture', () => {
  test('covers every collection', () => {
    expect(Object.keys(storageFormat1).sort()).toEqual(
      COLLECTION_NAMES.map(getStorageKey).sort(),
    );
  });

  test('opens whole', async () => {
    const {persistence, store} = setUpPersistence();

    expect(await persistence.loadState()).toBe('ready');
    expect(pick(store.getState(), COLLECTION_NAMES)).toEqual(
      getFixtureState(COLLECTION_NAMES),
    );
  });

  test('is not rewritten by a load', async () => {
    const {persistence, storage} = setUpPersistence();
    await persistence.loadState();
    await jest.runOnlyPendingTimersAsync();

    expect(storage.writeValue).not.toHaveBeenCalled();
  });
});

test('a setting missing from storage gets its default', async () => {
  const {persistence, store} = setUpPersistence({
    settings: '{"version":1,"data":{"onboarded":true}}',
  });
  await persistence.loadState();

  expect(store.getState().settings).toMatchObject({
    onboarded: true,
    showRoman: true,
    defaultSpeed: 1,
  });
});

test('nothing is written before the load', async () => {
  const {storage, store} = setUpPersistence();
  await addFavorite(store);

  expect(storage.writeValue).not.toHaveBeenCalled();
});

test('nothing is written after a failed read', async () => {
  const {persistence, storage, store} = setUpPersistence();
  storage.shouldFailReads = true;

  expect(await persistence.loadState()).toBe('failed');
  await addFavorite(store);
  expect(storage.writeValue).not.toHaveBeenCalled();
});

test('a newer version is never overwritten', async () => {
  const {persistence, storage, store} = setUpPersistence({
    favorites: '{"version":2,"data":[]}',
  });

  expect(await persistence.loadState()).toBe('unsupportedVersion');
  await addFavorite(store);
  expect(storage.writeValue).not.toHaveBeenCalled();
});

describe('a corrupt value', () => {
  test.each([
    '',
    'null',
    '{"version":1,"data":{"phrase_gre',
    '{"data":{}}',
    '{"version":1,"data":[]}',
    '{"version":1,"data":{"phrase_greetings_01":null}}',
  ])('is copied to a backup key: %j', async text => {
    const {persistence, storage} = setUpPersistence({favorites: text});
    await persistence.loadState();

    expect(listBackups(storage, 'favorites')).toEqual([text]);
  });

  test.each(COLLECTION_NAMES)(
    'in %s affects only that collection',
    async name => {
      const {persistence, store} = setUpPersistence({
        [name]: '{"version":1,"data":null}',
      });

      expect(await persistence.loadState()).toBe('ready');
      expect(pick(store.getState(), COLLECTION_NAMES)).toEqual({
        ...getFixtureState(without(COLLECTION_NAMES, name)),
        [name]: defaultState[name],
      });
    },
  );

  test('is backed up only once', async () => {
    const {persistence, storage} = setUpPersistence({favorites: '{'});
    await persistence.loadState();
    await jest.advanceTimersByTimeAsync(1000);
    await persistence.loadState();

    expect(listBackups(storage, 'favorites')).toEqual(['{']);
  });

  test('does not replace an earlier backup', async () => {
    const {persistence, storage} = setUpPersistence({favorites: '{'});
    await persistence.loadState();
    await jest.advanceTimersByTimeAsync(1000);
    storage.values.set(getStorageKey('favorites'), '[');
    await persistence.loadState();

    expect(listBackups(storage, 'favorites')).toEqual(['{', '[']);
  });

  test('is not overwritten when its backup fails', async () => {
    const {persistence, storage, store} = setUpPersistence({favorites: '{'});
    storage.writeValue.mockRejectedValueOnce(new Error('Simulated full disk.'));
    await persistence.loadState();
    await addFavorite(store);

    expect(storage.values.get(getStorageKey('favorites'))).toBe('{');
  });
});
