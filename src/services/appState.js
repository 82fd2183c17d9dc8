import {AppState} from 'react-native';

// iOS reports 'inactive' under a permission dialog or a payment sheet, while
// the app is still visible and its audio still runs.
const isForegroundState = state => state !== 'background';

export const appState = {
  /** Calls `listener(isForeground)` on each change. Returns `unsubscribe`. */
  subscribe: listener => {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },

  subscribeToBackground: listener =>
    appState.subscribe(isForeground => {
      if (!isForeground) {
        listener();
      }
    }),
};
