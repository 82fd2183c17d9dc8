import {useAppStore, useControllers} from '../hooks/appContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {
  isErrorStatus,
  selectAudioStatus,
  selectHasMediaErrors,
  selectMediaStatus,
} from '../store/mediaSlice';
import Banner from './Banner';
import {getMediaErrorMessage} from './mediaErrorMessage';

const selectMessage = (state, audioKeys, imageKeys) => {
  // Avoids a scan of a long list on every store update.
  if (!selectHasMediaErrors(state)) {
    return undefined;
  }
  const audioError = audioKeys
    .map(key => selectAudioStatus(state, key))
    .find(isErrorStatus);
  const imageError = imageKeys
    .map(key => selectMediaStatus(state, key))
    .find(isErrorStatus);
  if (audioError) {
    return getMediaErrorMessage(audioError, 'audio');
  }
  return imageError && getMediaErrorMessage(imageError, 'image');
};

/** Explains why any of the given media is unavailable, and offers Retry. */
const MediaNotice = ({audioKeys, imageKeys = []}) => {
  const {downloads} = useControllers();
  const message = useAppStore(state =>
    selectMessage(state, audioKeys, imageKeys),
  );
  useAnnouncement(message);

  const handleRetry = () =>
    downloads.requestMedia([...audioKeys, ...imageKeys]);

  return message ? (
    <Banner
      icon="cloud-offline-outline"
      message={message}
      action={{label: 'Retry', onPress: handleRetry}}
    />
  ) : null;
};

export default MediaNotice;
