import {throttle} from 'es-toolkit';
import {createCacheEntry} from './mediaFiles';

const COMMIT_INTERVAL_MS = 200;

/**
 * Commits download results to `store` in batches. A store update copies a whole
 * collection, so one update per file would take quadratic time.
 */
export const createResultBuffer = store => {
  const readyKeys = [];
  const errorEntries = [];

  const commitResults = () => {
    const {addCacheEntries, addDownloadErrors} = store.getState();
    if (readyKeys.length > 0) {
      addCacheEntries(readyKeys.splice(0).map(createCacheEntry));
    }
    if (errorEntries.length > 0) {
      addDownloadErrors(Object.fromEntries(errorEntries.splice(0)));
    }
  };

  const scheduleCommit = throttle(commitResults, COMMIT_INTERVAL_MS);

  const addResult = (mediaKey, result) => {
    if (result === 'cancelled') {
      return;
    }
    if (result === 'ready') {
      readyKeys.push(mediaKey);
    } else {
      errorEntries.push([mediaKey, result]);
    }
    scheduleCommit();
  };

  const flushResults = () => {
    scheduleCommit.cancel();
    commitResults();
  };

  return {addResult, flushResults};
};
