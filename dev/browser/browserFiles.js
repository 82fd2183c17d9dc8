import * as keyval from 'idb-keyval';
import {md5} from 'js-md5';

const fetchBlob = async (url, signal) => {
  const response = await fetch(url, {cache: 'no-store', signal});
  if (!response.ok) {
    throw new Error(`GET ${url} returned HTTP ${response.status}.`);
  }
  return response.blob();
};

/** The files service over IndexedDB: one Blob per path, kept across reloads. */
export const createBrowserFiles = () => {
  const store = keyval.createStore('boliye-dev', 'files');
  const objectUrlsByPath = new Map();

  const readBlob = path => keyval.get(path, store);

  const revokeObjectUrl = path => {
    URL.revokeObjectURL(objectUrlsByPath.get(path));
    objectUrlsByPath.delete(path);
  };

  const writeBlob = async (path, blob) => {
    await keyval.set(path, blob, store);
    revokeObjectUrl(path);
  };

  const deleteFile = async path => {
    await keyval.del(path, store);
    revokeObjectUrl(path);
  };

  const listDescendantPaths = async directory =>
    (await keyval.keys(store)).filter(path => path.startsWith(`${directory}/`));

  const listFileNames = async directory =>
    (await listDescendantPaths(directory))
      .map(path => path.slice(directory.length + 1))
      .filter(name => !name.includes('/'));

  return {
    deleteFile,
    listFileNames,

    findUri: async path => {
      const blob = await readBlob(path);
      if (!blob) {
        return null;
      }
      if (!objectUrlsByPath.has(path)) {
        objectUrlsByPath.set(path, URL.createObjectURL(blob));
      }
      return objectUrlsByPath.get(path);
    },

    getInfo: async path => {
      const blob = await readBlob(path);
      return blob
        ? {bytes: blob.size, md5: md5(await blob.arrayBuffer())}
        : null;
    },

    importFile: async (sourceUri, path) => {
      try {
        const blob = await fetchBlob(sourceUri);
        await writeBlob(path, blob);
        return blob.size;
      } finally {
        URL.revokeObjectURL(sourceUri);
      }
    },

    moveFile: async (fromPath, toPath) => {
      const blob = await readBlob(fromPath);
      if (!blob) {
        throw new Error(`fromPath "${fromPath}" does not exist.`);
      }
      await writeBlob(toPath, blob);
      await deleteFile(fromPath);
    },

    deleteDirectory: async directory => {
      const paths = await listDescendantPaths(directory);
      await keyval.delMany(paths, store);
      paths.forEach(revokeObjectUrl);
    },

    getAvailableBytes: async () => {
      const {quota, usage} = await navigator.storage.estimate();
      return quota - usage;
    },

    downloadFile: async ({url, path, signal}) =>
      writeBlob(path, await fetchBlob(url, signal)),
  };
};
