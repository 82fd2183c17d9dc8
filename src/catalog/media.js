import {once} from 'es-toolkit';
import bundledMedia from './bundledMedia';
import mediaManifest from './data/mediaManifest.json';

/** Returns `{bytes, md5}`, plus `{durationMs, peaks, isSynthesized}` for a clip. */
export const getMediaInfo = mediaKey => mediaManifest[mediaKey];

export const isMediaBundled = mediaKey => mediaKey in bundledMedia;

export const getBundledSource = mediaKey => bundledMedia[mediaKey];

export const getMediaFileName = mediaKey =>
  `${mediaKey}.${'durationMs' in getMediaInfo(mediaKey) ? 'mp3' : 'webp'}`;

export const getPremiumMediaKeys = once(() =>
  Object.keys(mediaManifest).filter(mediaKey => !isMediaBundled(mediaKey)),
);
