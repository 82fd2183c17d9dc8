import {keyBy, omit} from 'es-toolkit';
import {getMediaInfo, isMediaBundled} from '../catalog/media';
import {selectUsesDeviceVoice} from './playbackSlice';

export const createMediaSlice = set => ({
  // MediaCache records, keyed by media key.
  mediaCache: {},
  // 'failed' or 'diskFull', keyed by media key.
  downloadErrors: {},
  // The error that stopped "Download all audio", or null.
  bulkDownloadError: null,
  isDownloadOfferVisible: false,

  addCacheEntries: entries =>
    set(state => ({
      mediaCache: {...state.mediaCache, ...keyBy(entries, entry => entry.key)},
    })),

  removeCacheEntries: mediaKeys =>
    set(state => ({mediaCache: omit(state.mediaCache, mediaKeys)})),

  addDownloadErrors: errorsByKey =>
    set(state => ({downloadErrors: {...state.downloadErrors, ...errorsByKey}})),

  // Every row that mounts calls this. Returning `state` notifies no subscriber.
  clearDownloadErrors: mediaKeys =>
    set(state =>
      mediaKeys.some(key => key in state.downloadErrors)
        ? {downloadErrors: omit(state.downloadErrors, mediaKeys)}
        : state,
    ),

  setBulkDownloadError: bulkDownloadError => set({bulkDownloadError}),

  setIsDownloadOfferVisible: isDownloadOfferVisible =>
    set({isDownloadOfferVisible}),
});

// An app update can replace a file, so a cache entry counts only if its md5 is current.
export const selectIsMediaReady = (state, mediaKey) =>
  isMediaBundled(mediaKey) ||
  state.mediaCache[mediaKey]?.md5 === getMediaInfo(mediaKey).md5;

/** Returns 'ready', 'downloading', 'offline', 'failed' or 'diskFull'. */
export const selectMediaStatus = (state, mediaKey) => {
  if (selectIsMediaReady(state, mediaKey)) {
    return 'ready';
  }
  return state.isOnline
    ? (state.downloadErrors[mediaKey] ?? 'downloading')
    : 'offline';
};

/** Like selectMediaStatus, except that the device voice needs no file. */
export const selectAudioStatus = (state, audioKey) =>
  selectUsesDeviceVoice(state) ? 'ready' : selectMediaStatus(state, audioKey);

/** When this is false, no media key has an error status. */
export const selectHasMediaErrors = state =>
  !state.isOnline || Object.keys(state.downloadErrors).length > 0;

export const isErrorStatus = status =>
  status !== 'ready' && status !== 'downloading';
