import {
  CATEGORIES_PATH,
  SOUNDS_PATH,
  getItemsPath,
  readJsonFile,
} from './projectFiles';

/** Reads the catalog as `{categories, sounds}`. Each category gains an `items` array, empty if it has no file. */
export const loadCatalog = rootDirectory => ({
  categories: readJsonFile(rootDirectory, CATEGORIES_PATH).map(category => ({
    ...category,
    items: readJsonFile(rootDirectory, getItemsPath(category)) ?? [],
  })),
  sounds: readJsonFile(rootDirectory, SOUNDS_PATH),
});
