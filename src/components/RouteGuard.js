import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {useControllers} from '../hooks/appContext';
import {useIsLocked} from '../hooks/useAccess';
import LockedScreen from './LockedScreen';

/**
 * Wraps every screen. It replaces a screen that becomes locked while it is
 * open, and stops a screen's audio when it is locked, covered or closed.
 */
const RouteGuard = ({route, children}) => {
  const {stopAudio} = useControllers();
  // A quiz that has started may finish.
  const isLocked = useIsLocked(route.params ?? {}) && route.name !== 'Quiz';
  const isActive = useIsFocused() && !isLocked;

  // A layout effect's cleanup runs before the next screen's effects start their own audio.
  useLayoutEffect(() => {
    if (isActive) {
      return stopAudio;
    }
  }, [isActive, stopAudio]);

  return isLocked ? <LockedScreen /> : children;
};

export default RouteGuard;
