import {parse} from 'node:path';
import {delay} from 'es-toolkit';
import {getMediaInfo} from '../../src/catalog/media';

export const DOWNLOAD_LATENCY_MS = 10;

/** An in-memory documents directory. Downloads succeed while `network.isOnline`. */
export const createFakeFiles = ({network}) => {
  const listPaths = directory =>
    [...files.entries.keys()].filter(path => path.startsWith(`${directory}/`));

  const files = {
    // `{bytes, md5}` by relative path, or by URI for a file in the recorder's cache.
    entries: new Map(),
    requestedUrls: [],
    availableBytes: 1e9,

    findUri: async path =>
      files.entries.has(path) ? `file:///documents/${path}` : null,
    getInfo: async path => files.entries.get(path) ?? null,
    getAvailableBytes: async () => files.availableBytes,
    listFileNames: async directory =>
      listPaths(directory).map(path => path.slice(directory.length + 1)),
    deleteFile: async path => files.entries.delete(path),
    deleteDirectory: async directory =>
      listPaths(directory).forEach(path => files.entries.delete(path)),

    moveFile: async (fromPath, toPath) => {
      if (!files.entries.has(fromPath)) {
        throw new Error(`Cannot move missing file ${fromPath}.`);
      }
      files.entries.set(toPath, files.entries.get(fromPath));
      files.entries.delete(fromPath);
    },

    importFile: async (sourceUri, path) => {
      await files.moveFile(sourceUri, path);
      return files.entries.get(path).bytes;
    },

    downloadFile: async ({url, path, signal}) => {
      files.requestedUrls.push(url);
      await delay(DOWNLOAD_LATENCY_MS, {signal});
      if (!network.isOnline) {
        throw new Error(`Cannot reach ${url} while offline.`);
      }
      const {bytes, md5} = getMediaInfo(parse(url).name);
      files.entries.set(path, {bytes, md5});
    },
  };
  return files;
};

export const listRequestedKeys = files =>
  files.requestedUrls.map(url => parse(url).name);
