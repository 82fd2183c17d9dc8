import {useAppStore, useControllers} from '../../hooks/appContext';
import {useGuideAudio} from '../../hooks/useGuideAudio';
import AudioControl from './AudioControl';

const CompareControl = ({form, itemId}) => {
  const {playback} = useControllers();
  const {isDisabled} = useGuideAudio(form);
  const hasRecording = useAppStore(state => itemId in state.recordings);
  const isComparing = useAppStore(state => state.playback?.mode === 'compare');

  return (
    <AudioControl
      label="Compare"
      icon="swap-horizontal"
      variant="secondary"
      disabled={isDisabled || !hasRecording}
      isActive={isComparing}
      onPress={() => playback.playComparison(form, itemId)}
    />
  );
};

export default CompareControl;
