import {pick} from 'es-toolkit';
import {
  COLLECTION_NAMES,
  getStorageKey,
  parseCollection,
  serializeCollection,
} from './storageFormat';

// The delay for both a batched mediaCache write and the retry of a failed write.
const DEFERRED_WRITE_DELAY_MS = 2000;

/** Loads the persisted collections into `store` and writes back every change. */
export const createPersistence = ({storage, store}) => {
  // The last value written for each collection. Null until the load succeeds,
  // so that defaults can never overwrite stored data.
  let savedCollections = null;
  let lastWrite = Promise.resolve(true);
  let deferredWriteTimer = null;

  const readCollection = async name => {
    const text = await storage.readValue(getStorageKey(name));
    return {name, text, ...parseCollection(name, text)};
  };

  const writeCollection = async name => {
    const data = store.getState()[name];
    await storage.writeValue(getStorageKey(name), serializeCollection(data));
    return data;
  };

  const resetCorruptCollection = async ({name, text}) => {
    await storage.writeValue(
      `${getStorageKey(name)}/backup/${Date.now()}`,
      text,
    );
    await writeCollection(name);
    store
      .getState()
      .showToast('Some saved data was damaged and has been set aside.');
  };

  const loadCollections = async () => {
    const collections = await Promise.all(COLLECTION_NAMES.map(readCollection));
    if (collections.some(({status}) => status === 'unsupportedVersion')) {
      return 'unsupportedVersion';
    }
    await Promise.all(
      collections
        .filter(({status}) => status === 'corrupt')
        .map(resetCorruptCollection),
    );
    const loaded = Object.fromEntries(
      collections
        .filter(({status}) => status === 'valid')
        .map(({name, data}) => [name, data]),
    );
    store.setState(state => ({
      ...loaded,
      settings: {...state.settings, ...loaded.settings},
    }));
    savedCollections = pick(store.getState(), COLLECTION_NAMES);
    return 'ready';
  };

  /** Resolves to the resulting `loadStatus`. */
  const loadState = () => loadCollections().catch(() => 'failed');

  const writeChangedCollections = async () => {
    const saved = savedCollections;
    if (saved === null) {
      return false;
    }
    const results = await Promise.allSettled(
      COLLECTION_NAMES.filter(
        name => store.getState()[name] !== saved[name],
      ).map(async name => {
        saved[name] = await writeCollection(name);
      }),
    );
    const isSaved = results.every(({status}) => status === 'fulfilled');
    store.getState().setHasWriteError(!isSaved);
    if (!isSaved) {
      deferWrite();
    }
    return isSaved;
  };

  /** Writes unsaved changes after any write in progress. Resolves to whether all are saved. */
  const saveChanges = () => {
    lastWrite = lastWrite.then(writeChangedCollections);
    return lastWrite;
  };

  const deferWrite = () => {
    deferredWriteTimer ??= setTimeout(() => {
      deferredWriteTimer = null;
      saveChanges();
    }, DEFERRED_WRITE_DELAY_MS);
  };

  const handleStateChange = (state, previousState) => {
    const changedNames = COLLECTION_NAMES.filter(
      name => state[name] !== previousState[name],
    );
    if (changedNames.some(name => name !== 'mediaCache')) {
      saveChanges();
    } else if (changedNames.length > 0) {
      deferWrite();
    }
  };

  /** Saves changes until the returned function is called. */
  const startAutosave = () => {
    const unsubscribe = store.subscribe(handleStateChange);
    return () => {
      unsubscribe();
      clearTimeout(deferredWriteTimer);
      deferredWriteTimer = null;
      savedCollections = null;
    };
  };

  return {loadState, saveChanges, startAutosave};
};
