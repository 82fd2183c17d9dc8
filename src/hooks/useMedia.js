import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {getBundledSource, isMediaBundled} from '../catalog/media';
import {getItemMediaKeys} from '../catalog/mediaKeys';
import {selectIsPremium} from '../store/entitlementSlice';
import {
  selectAudioStatus,
  selectIsMediaReady,
  selectMediaStatus,
} from '../store/mediaSlice';
import {useAppStore, useControllers} from './appContext';

const useMediaDownload = mediaKey => {
  const {downloads} = useControllers();
  const shouldDownload = useAppStore(
    state => !selectIsMediaReady(state, mediaKey) && selectIsPremium(state),
  );

  useEffect(() => {
    if (shouldDownload) {
      downloads.appendMedia(mediaKey);
    }
  }, [downloads, mediaKey, shouldDownload]);
};

/** Downloads all media of `items`, in order, whenever the screen gains focus. */
export const useItemPrefetch = items => {
  const {downloads} = useControllers();

  useFocusEffect(
    useCallback(() => {
      downloads.requestMedia(items.flatMap(getItemMediaKeys));
    }, [downloads, items]),
  );
};

/** Returns the clip's status, and downloads the clip if it is missing. */
export const useAudioStatus = audioKey => {
  useMediaDownload(audioKey);
  return useAppStore(state => selectAudioStatus(state, audioKey));
};

/** Returns `{source, status}`, and downloads the image if it is missing. */
export const useImageSource = imageKey => {
  useMediaDownload(imageKey);
  const {mediaCache} = useControllers();
  const status = useAppStore(state => selectMediaStatus(state, imageKey));
  const [sourcesByKey, setSourcesByKey] = useState({});
  const isCached = status === 'ready' && !isMediaBundled(imageKey);

  useEffect(() => {
    if (isCached) {
      mediaCache
        .resolveSource(imageKey)
        .then(source =>
          setSourcesByKey(sources => ({...sources, [imageKey]: source})),
        );
    }
  }, [imageKey, isCached, mediaCache]);

  return {
    source: isCached ? sourcesByKey[imageKey] : getBundledSource(imageKey),
    status,
  };
};
