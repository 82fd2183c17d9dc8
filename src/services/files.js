import {Directory, File, Paths} from 'expo-file-system';

// Paths are relative because the iOS container moves on each app update.
const resolveFile = path => new File(Paths.document, path);
const resolveDirectory = path => new Directory(Paths.document, path);

const prepareDestination = path => {
  const file = resolveFile(path);
  file.parentDirectory.create({idempotent: true, intermediates: true});
  return file;
};

const deleteIfExists = entry => {
  if (entry.exists) {
    entry.delete();
  }
};

export const deleteFileAtUri = uri => deleteIfExists(new File(uri));

// One Android cancel path never settles the task, so an abort rejects directly.
const runDownloadTask = ({url, destination, signal}) =>
  new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error(`Download aborted: ${url}`));
    signal?.addEventListener('abort', handleAbort);
    // The default iOS session waits for a connection instead of failing.
    File.createDownloadTask(url, destination, {
      sessionType: 'foreground',
      signal,
    })
      .downloadAsync()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });

/** Every `path` and `directory` is relative to the documents directory. */
export const files = {
  findUri: async path => {
    const file = resolveFile(path);
    return file.exists ? file.uri : null;
  },

  getInfo: async path => {
    const {exists, md5, size} = resolveFile(path).info({md5: true});
    return exists ? {bytes: size, md5} : null;
  },

  // info() is one native call, whereas list() creates a native object per file.
  listFileNames: async directory =>
    resolveDirectory(directory).info().files ?? [],

  /** Moves `sourceUri` to `path` and returns its size. Always removes the source. */
  importFile: async (sourceUri, path) => {
    try {
      const destination = prepareDestination(path);
      await new File(sourceUri).move(destination, {overwrite: true});
      return destination.size;
    } catch (error) {
      deleteFileAtUri(sourceUri);
      throw error;
    }
  },

  moveFile: async (fromPath, toPath) =>
    resolveFile(fromPath).move(prepareDestination(toPath), {overwrite: true}),

  deleteFile: async path => deleteIfExists(resolveFile(path)),

  deleteDirectory: async directory =>
    deleteIfExists(resolveDirectory(directory)),

  getAvailableBytes: async () => Paths.availableDiskSpace ?? null,

  /** Saves any 2xx body, so the caller verifies the file with `getInfo`. */
  downloadFile: async ({url, path, signal}) => {
    const destination = prepareDestination(path);
    try {
      await runDownloadTask({url, destination, signal});
    } catch (error) {
      // Android leaves a partial file.
      deleteIfExists(destination);
      throw error;
    }
  },
};
