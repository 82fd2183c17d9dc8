import {once, sumBy} from 'es-toolkit';
import {useMemo} from 'react';
import {getMediaInfo, getPremiumMediaKeys} from '../catalog/media';
import {selectIsMediaReady} from '../store/mediaSlice';
import {useAppStore} from './appContext';

const sumBytes = mediaKeys => sumBy(mediaKeys, key => getMediaInfo(key).bytes);

const getTotalBytes = once(() => sumBytes(getPremiumMediaKeys()));

/** Returns the size of all premium media, and of the part that is on the device. */
export const useDownloadSize = () => {
  const mediaCache = useAppStore(state => state.mediaCache);
  const cachedBytes = useMemo(
    () =>
      sumBytes(
        getPremiumMediaKeys().filter(key =>
          selectIsMediaReady({mediaCache}, key),
        ),
      ),
    [mediaCache],
  );
  return {cachedBytes, totalBytes: getTotalBytes()};
};
