import {getBundledSource, isMediaBundled} from '../catalog/media';
import {selectIsMediaReady} from '../store/mediaSlice';
import {MEDIA_DIRECTORY, TEMPORARY_DIRECTORY} from './mediaFiles';

export const createMediaCacheController = ({
  downloads,
  files,
  queue,
  store,
}) => {
  const findCachedSource = async mediaKey => {
    const state = store.getState();
    if (!selectIsMediaReady(state, mediaKey)) {
      return null;
    }
    const uri = await files.findUri(state.mediaCache[mediaKey].localPath);
    if (uri === null) {
      state.removeCacheEntries([mediaKey]);
      return null;
    }
    return {uri};
  };

  /** Resolves to a player or image source, after a download if needed, or to null. */
  const resolveSource = async mediaKey => {
    if (isMediaBundled(mediaKey)) {
      return getBundledSource(mediaKey);
    }
    const cachedSource = await findCachedSource(mediaKey);
    if (cachedSource) {
      return cachedSource;
    }
    await downloads.requestMedia([mediaKey]);
    return findCachedSource(mediaKey);
  };

  /** Deletes partial downloads, and the cache entries whose file no longer exists. */
  const reconcileCache = async () => {
    const entries = Object.values(store.getState().mediaCache);
    await files.deleteDirectory(TEMPORARY_DIRECTORY);
    const fileNames = await files.listFileNames(MEDIA_DIRECTORY);
    const paths = new Set(fileNames.map(name => `${MEDIA_DIRECTORY}/${name}`));
    const missingKeys = entries
      .filter(entry => !paths.has(entry.localPath))
      .map(entry => entry.key);
    if (missingKeys.length > 0) {
      store.getState().removeCacheEntries(missingKeys);
    }
  };

  const removeDownloads = async () => {
    downloads.cancelBulkDownload();
    downloads.suspendDownloads();
    await queue.waitUntilIdle();
    const {clearDownloadErrors, downloadErrors, removeCacheEntries, showToast} =
      store.getState();
    // Otherwise the next resumeDownloads would fetch the failed keys again.
    clearDownloadErrors(Object.keys(downloadErrors));
    try {
      await files.deleteDirectory(MEDIA_DIRECTORY);
      removeCacheEntries(Object.keys(store.getState().mediaCache));
      showToast('Downloads removed.');
    } catch {
      showToast('The downloads couldn’t be removed. Try again.');
    }
  };

  return {resolveSource, reconcileCache, removeDownloads};
};
