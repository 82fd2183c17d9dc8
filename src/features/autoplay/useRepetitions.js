import {useEffect, useState} from 'react';
import {useControllers} from '../../hooks/appContext';

/**
 * Plays the repetitions of `form`, then calls `onFinish`. `phase` is 'listening',
 * 'repeating' or 'paused'. An interruption or a failure pauses it.
 */
export const useRepetitions = (form, onFinish) => {
  const {autoplay} = useControllers();
  const [isPaused, setIsPaused] = useState(false);
  const [phase, setPhase] = useState('listening');

  useEffect(() => {
    if (!isPaused) {
      return autoplay.startRepetitions(form, {
        onPhaseChange: setPhase,
        onFinish,
        onInterrupt: () => setIsPaused(true),
      });
    }
  }, [autoplay, form, isPaused, onFinish]);

  return {
    phase: isPaused ? 'paused' : phase,
    togglePause: () => setIsPaused(!isPaused),
  };
};
