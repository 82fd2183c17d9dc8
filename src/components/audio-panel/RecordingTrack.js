import {MAX_RECORDING_MS} from '../../config/recording';
import {useAppStore, useControllers} from '../../hooks/appContext';
import AppText from '../AppText';
import Waveform from '../Waveform';
import PlaybackWaveform from './PlaybackWaveform';
import Track from './Track';

const MeterWaveform = () => {
  const peaks = useAppStore(state => state.meter.peaks);
  return <Waveform peaks={peaks} color="red" />;
};

const ElapsedTime = () => {
  const seconds = useAppStore(state =>
    Math.floor(state.meter.durationMs / 1000),
  );
  return `${seconds} / ${MAX_RECORDING_MS / 1000} s`;
};

const RecordingTrack = ({itemId, isRecordingHidden = false}) => {
  const {playback} = useControllers();
  const isRecording = useAppStore(state => state.isRecording);
  const recording = useAppStore(state => state.recordings[itemId]);

  if (isRecording) {
    return (
      <Track
        color="redTint"
        icon="ellipse"
        title="Recording"
        detail={<ElapsedTime />}
        detailColor="text">
        <MeterWaveform />
      </Track>
    );
  }

  if (!recording || isRecordingHidden) {
    return (
      <Track title="You">
        <AppText isCompact variant="caption" color="textSecondary">
          Tap Record and say it out loud.
        </AppText>
      </Track>
    );
  }

  return (
    <Track
      aria-label="Play my recording"
      icon="play"
      title="Play my recording"
      onPress={() => playback.playRecording(itemId)}>
      <PlaybackWaveform
        sourceId={recording.id}
        peaks={recording.peaks}
        color="red"
      />
    </Track>
  );
};

export default RecordingTrack;
