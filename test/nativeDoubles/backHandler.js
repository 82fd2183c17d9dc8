import {BackHandler} from 'react-native';

/** Collects the app's BackHandler listeners. Returns a function that simulates Android back. */
export const mockBackHandler = () => {
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  // Android calls the newest listener first, and stops at the first that returns true.
  return () => [...listeners].reverse().some(listener => listener());
};
