import {nanoid} from 'nanoid';
import pTimeout, {TimeoutError} from 'p-timeout';
import {getMediaFileName, getMediaInfo} from '../catalog/media';

export const MEDIA_DIRECTORY = 'media';
export const TEMPORARY_DIRECTORY = 'downloads';

const DOWNLOAD_TIMEOUT_MS = 20000;

// Leaves room for AsyncStorage writes and a recording.
const RESERVED_DISK_BYTES = 2e6;

const matchesManifest = (fileInfo, mediaKey) => {
  const {bytes, md5} = getMediaInfo(mediaKey);
  return fileInfo?.bytes === bytes && fileInfo.md5 === md5;
};

// expo-file-system has no distinct disk-full error.
const isDiskFull = async files =>
  ((await files.getAvailableBytes()) ?? Infinity) < RESERVED_DISK_BYTES;

const getMediaPath = mediaKey =>
  `${MEDIA_DIRECTORY}/${getMediaFileName(mediaKey)}`;

export const createCacheEntry = mediaKey => ({
  key: mediaKey,
  localPath: getMediaPath(mediaKey),
  bytes: getMediaInfo(mediaKey).bytes,
  md5: getMediaInfo(mediaKey).md5,
  downloadedAt: new Date().toISOString(),
});

const transferFile = async ({
  files,
  mediaBaseUrl,
  mediaKey,
  abortController,
}) => {
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${nanoid()}`;
  const url = `${mediaBaseUrl}/${getMediaFileName(mediaKey)}`;
  try {
    await pTimeout(
      files.downloadFile({
        url,
        path: temporaryPath,
        signal: abortController.signal,
      }),
      {
        milliseconds: DOWNLOAD_TIMEOUT_MS,
      },
    );
    if (!matchesManifest(await files.getInfo(temporaryPath), mediaKey)) {
      throw new Error(`The bytes or md5 of ${url} differ from the manifest.`);
    }
    await files.moveFile(temporaryPath, getMediaPath(mediaKey));
  } catch (error) {
    abortController.abort();
    await files.deleteFile(temporaryPath);
    throw error;
  }
};

/**
 * Puts a verified copy of `mediaKey` in the media directory.
 * Resolves to 'ready', 'diskFull', 'timeout' or 'failed'.
 */
export const downloadMediaFile = async request => {
  const {files, mediaBaseUrl, mediaKey} = request;
  try {
    // A restart can lose the batched cache entry of a complete file.
    if (
      matchesManifest(await files.getInfo(getMediaPath(mediaKey)), mediaKey)
    ) {
      return 'ready';
    }
    if (await isDiskFull(files)) {
      return 'diskFull';
    }
    if (mediaBaseUrl === null) {
      return 'failed';
    }
    await transferFile(request);
    return 'ready';
  } catch (error) {
    return error instanceof TimeoutError ? 'timeout' : 'failed';
  }
};
