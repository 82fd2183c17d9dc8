import storageFormat1 from '../../../test/fixtures/storageFormat1.json';
import {createFakeStorage} from '../../../test/standIns/storage';
import {createAppStore} from '../createAppStore';
import {createPersistence} from '../persistence';
import {getStorageKey} from '../storageFormat';

export const getFixtureData = name => storageFormat1[getStorageKey(name)].data;

/**
 * Returns an unloaded, autosaving persistence over the format 1 fixture.
 * `textByName` replaces the stored text of the named collections.
 */
export const setUpPersistence = (textByName = {}) => {
  const storage = createFakeStorage();
  storage.values = new Map([
    ...Object.entries(storageFormat1).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
    ...Object.entries(textByName).map(([name, text]) => [
      getStorageKey(name),
      text,
    ]),
  ]);
  jest.spyOn(storage, 'writeValue');
  const store = createAppStore();
  const persistence = createPersistence({storage, store});
  persistence.startAutosave();
  return {persistence, storage, store};
};
