import {PEAK_COUNT} from '../../domain/peaks';
import {useAppStore} from '../../hooks/appContext';
import {selectIsPlaying} from '../../store/playbackSlice';
import Waveform from '../Waveform';

/** A waveform that fills while `sourceId` plays. */
const PlaybackWaveform = ({sourceId, peaks, color}) => {
  const playedCount = useAppStore(state =>
    selectIsPlaying(state, sourceId)
      ? Math.ceil(state.playbackProgress * PEAK_COUNT)
      : PEAK_COUNT,
  );

  return <Waveform peaks={peaks} color={color} playedCount={playedCount} />;
};

export default PlaybackWaveform;
