import {getMediaInfo} from '../catalog/media';

const REPETITION_COUNT = 2;

// A learner needs time to start, and speaks more slowly than the guide.
const getRepeatPauseMs = form =>
  1000 + 1.5 * getMediaInfo(form.audioKey).durationMs;

export const createAutoplayController = ({playback, store}) => {
  /** Plays `form` twice, each time followed by a pause. Returns a function that stops it. */
  const startRepetitions = (form, {onPhaseChange, onFinish, onInterrupt}) => {
    let isStopped = false;
    let pauseTimer;

    const playRepetition = async repetition => {
      onPhaseChange('listening');
      const outcome = await playback.playGuide(form);
      if (isStopped) {
        return;
      }
      if (outcome !== 'finished') {
        onInterrupt();
        return;
      }
      onPhaseChange('repeating');
      const handlePauseEnd =
        repetition < REPETITION_COUNT
          ? () => playRepetition(repetition + 1)
          : onFinish;
      pauseTimer = setTimeout(handlePauseEnd, getRepeatPauseMs(form));
    };

    const unsubscribe = store.subscribe(
      state => state.isForeground,
      onInterrupt,
    );
    playRepetition(1);

    return () => {
      isStopped = true;
      unsubscribe();
      clearTimeout(pauseTimer);
      playback.stopPlayback();
    };
  };

  return {startRepetitions};
};
