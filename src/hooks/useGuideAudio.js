import {selectIsPlaying} from '../store/playbackSlice';
import {useAppStore, useControllers} from './appContext';
import {useAudioStatus} from './useMedia';

/** The state and action of any control that plays `form`, a `{hindi, audioKey}`. */
export const useGuideAudio = (form, {isSlow = false} = {}) => {
  const {playback} = useControllers();
  const status = useAudioStatus(form.audioKey);
  const isRecording = useAppStore(state => state.isRecording);
  const isPlaying = useAppStore(
    state =>
      selectIsPlaying(state, form.audioKey) &&
      state.playback.mode === (isSlow ? 'slow' : 'normal'),
  );

  return {
    status,
    isPlaying,
    isDisabled: status !== 'ready' || isRecording,
    playAudio: () => playback.playGuide(form, {isSlow}),
  };
};
