import fs from 'node:fs';
import path from 'node:path';

// Every path is relative to the project root.
const DATA_DIRECTORY = 'src/catalog/data';
export const CATEGORIES_PATH = `${DATA_DIRECTORY}/categories.json`;
export const SOUNDS_PATH = `${DATA_DIRECTORY}/sounds.json`;
export const MANIFEST_PATH = `${DATA_DIRECTORY}/mediaManifest.json`;
export const BUNDLED_MEDIA_MODULE_PATH = 'src/catalog/bundledMedia.js';
export const SOURCE_HASHES_PATH = 'scripts/media/sourceHashes.json';
export const RECORDINGS_DIRECTORY = 'recordings';
export const MEDIA_DIRECTORY_BY_TIER = {free: 'assets/media', premium: 'media'};

export const getItemsPath = ({id, kind}) =>
  `${DATA_DIRECTORY}/${kind}s/${id.replace(`${kind}_`, '')}.json`;

/** Returns `undefined` if the file does not exist. */
export const readTextFile = (rootDirectory, relativePath) => {
  const filePath = path.join(rootDirectory, relativePath);
  return fs.existsSync(filePath)
    ? fs.readFileSync(filePath, 'utf8')
    : undefined;
};

/** Returns `undefined` if the file does not exist. A syntax error names the file. */
export const readJsonFile = (rootDirectory, relativePath) => {
  const text = readTextFile(rootDirectory, relativePath);
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch (error) {
    throw new Error(`${relativePath}: ${error.message}`, {cause: error});
  }
};

export const writeProjectFile = (rootDirectory, relativePath, content) => {
  const filePath = path.join(rootDirectory, relativePath);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, content);
};

/** Lists the root-relative paths in `directory`, which may not exist. Dotfiles are skipped. */
export const listProjectFiles = (rootDirectory, directory) => {
  const directoryPath = path.join(rootDirectory, directory);
  if (!fs.existsSync(directoryPath)) {
    return [];
  }
  return fs
    .readdirSync(directoryPath)
    .filter(fileName => !fileName.startsWith('.'))
    .map(fileName => `${directory}/${fileName}`);
};
