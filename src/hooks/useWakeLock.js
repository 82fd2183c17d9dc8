import {useKeepAwake} from 'expo-keep-awake';

// Releasing the lock rejects on Android when the activity has been destroyed.
export const useWakeLock = () =>
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
