import {uniq} from 'es-toolkit';
import {getPremiumMediaKeys} from '../catalog/media';
import {selectIsPremium} from '../store/entitlementSlice';
import {selectIsMediaReady} from '../store/mediaSlice';
import {createResultBuffer} from './downloadResults';

const BULK_PRIORITY = 0;

export const createDownloadController = ({queue, store}) => {
  let lastPriority = BULK_PRIORITY + 1;
  let bulkRunId = 0;
  const {addResult, flushResults} = createResultBuffer(store);

  const isMissing = mediaKey => !selectIsMediaReady(store.getState(), mediaKey);

  const downloadVisibleFile = async (mediaKey, priority) => {
    const result = await queue.enqueueDownload(mediaKey, priority);
    if (isMissing(mediaKey)) {
      addResult(mediaKey, result);
    }
  };

  const downloadMissingFiles = async (mediaKeys, priority) => {
    flushResults();
    const missingKeys = uniq(mediaKeys).filter(isMissing);
    if (missingKeys.length === 0 || !selectIsPremium(store.getState())) {
      return;
    }
    store.getState().clearDownloadErrors(missingKeys);
    await Promise.all(
      missingKeys.map(mediaKey => downloadVisibleFile(mediaKey, priority)),
    );
    flushResults();
  };

  /** Downloads the missing `mediaKeys` in order, ahead of every earlier request. */
  const requestMedia = mediaKeys =>
    downloadMissingFiles(mediaKeys, ++lastPriority);

  /** Adds `mediaKey` to the end of the latest request, so that rows download in mount order. */
  const appendMedia = mediaKey =>
    downloadMissingFiles([mediaKey], lastPriority);

  const downloadBulkFile = async mediaKey => {
    const result = await queue.enqueueDownload(mediaKey, BULK_PRIORITY);
    if (result === 'ready') {
      addResult(mediaKey, result);
    }
    return result;
  };

  const setBulkState = (isBulkDownloadRequested, error = null) => {
    flushResults();
    store.getState().setBulkDownloadError(error);
    store.getState().updateSettings({isBulkDownloadRequested});
  };

  const startBulkDownload = async () => {
    if (!selectIsPremium(store.getState())) {
      return;
    }
    const runId = ++bulkRunId;
    setBulkState(true);
    const results = await Promise.all(
      getPremiumMediaKeys().filter(isMissing).map(downloadBulkFile),
    );
    if (runId === bulkRunId) {
      const error = results.findLast(result => result !== 'ready');
      setBulkState(error !== undefined, error);
    }
  };

  const cancelBulkDownload = () => {
    bulkRunId += 1;
    queue.cancelDownloads(BULK_PRIORITY);
    setBulkState(false);
  };

  /** Stops all transfers. A requested bulk download continues at the next resumeDownloads. */
  const suspendDownloads = () => {
    bulkRunId += 1;
    queue.cancelDownloads();
    flushResults();
  };

  const resumeDownloads = () => {
    flushResults();
    const {downloadErrors, settings} = store.getState();
    // A transfer that outlived a suspension or a lost connection may have a closed socket.
    queue.allowRetry();
    return Promise.all([
      requestMedia(Object.keys(downloadErrors)),
      settings.isBulkDownloadRequested && startBulkDownload(),
    ]);
  };

  return {
    requestMedia,
    appendMedia,
    startBulkDownload,
    cancelBulkDownload,
    suspendDownloads,
    resumeDownloads,
  };
};
