import {useGuideAudio} from '../../hooks/useGuideAudio';
import {SLOW_SPEED} from '../../config/settings';
import AudioControl from './AudioControl';

const NORMAL_PROPS = {label: 'Play', icon: 'play', variant: 'primary'};
const SLOW_PROPS = {
  label: 'Slow play',
  text: `${SLOW_SPEED}×`,
  variant: 'secondary',
};

const GuideControl = ({form, isSlow = false}) => {
  const {status, isPlaying, isDisabled, playAudio} = useGuideAudio(form, {
    isSlow,
  });

  return (
    <AudioControl
      {...(isSlow ? SLOW_PROPS : NORMAL_PROPS)}
      disabled={isDisabled}
      isActive={isPlaying}
      isBusy={status === 'downloading' && !isSlow}
      onPress={playAudio}
    />
  );
};

export default GuideControl;
