import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
} from 'expo-network';

import {appState} from './appState';

export const network = {
  /**
   * Calls `listener(isOnline)` with the current state, on each event and on each
   * return to the foreground. Returns `unsubscribe`.
   */
  subscribe: listener => {
    // An event is newer than the result of a query that began before it.
    let isQueryCurrent = false;

    const reportState = ({type}) => {
      isQueryCurrent = false;
      // Android sets `isConnected` to false for an unreadable or unlisted transport.
      listener(type !== NetworkStateType.NONE);
    };

    const queryState = async () => {
      isQueryCurrent = true;
      const state = await getNetworkStateAsync();
      if (isQueryCurrent) {
        reportState(state);
      }
    };

    const subscription = addNetworkStateListener(reportState);
    // Android can block a background app's network, and unblocking emits no event.
    const unsubscribeAppState = appState.subscribe(isForeground => {
      if (isForeground) {
        queryState();
      }
    });
    queryState();

    return () => {
      isQueryCurrent = false;
      subscription.remove();
      unsubscribeAppState();
    };
  },
};
