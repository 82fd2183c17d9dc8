import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';

// The state is only a hint, so an unreadable one must not block downloads.
const readInitialState = () =>
  getNetworkStateAsync().catch(() => ({isConnected: true}));

export const network = {
  /**
   * Calls `listener(isOnline)` with the current state and on each event.
   * Returns `unsubscribe`.
   */
  subscribe: listener => {
    let needsInitialState = true;
    const reportState = ({isConnected}) => {
      needsInitialState = false;
      listener(isConnected);
    };

    const subscription = addNetworkStateListener(reportState);
    readInitialState().then(state => {
      if (needsInitialState) {
        reportState(state);
      }
    });

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
