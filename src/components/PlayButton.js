import {useGuideAudio} from '../hooks/useGuideAudio';
import {isErrorStatus} from '../store/mediaSlice';
import IconButton from './IconButton';

const getAppearance = ({status, isPlaying, isDisabled}, idleColor) => {
  if (isDisabled) {
    const icon = isErrorStatus(status) ? 'cloud-offline-outline' : 'play';
    return {icon, color: 'surfaceVariant', iconColor: 'textSecondary'};
  }
  return isPlaying
    ? {icon: 'volume-high', color: 'primary', iconColor: 'onPrimary'}
    : {icon: 'play', color: idleColor, iconColor: 'primary'};
};

const PlayButton = ({form, label, size, color = 'blueTint'}) => {
  const audio = useGuideAudio(form);

  return (
    <IconButton
      label={label}
      size={size}
      disabled={audio.isDisabled}
      isBusy={audio.status === 'downloading'}
      onPress={audio.playAudio}
      {...getAppearance(audio, color)}
    />
  );
};

export default PlayButton;
