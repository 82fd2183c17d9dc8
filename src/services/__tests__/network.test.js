import {resetAppState, setAppState} from '../../../test/nativeDoubles/appState';
import {
  OFFLINE_STATE,
  ONLINE_STATE,
  resetNetwork,
  setNetworkState,
  unblockNetwork,
  UNKNOWN_STATE,
} from '../../../test/nativeDoubles/expoNetwork';
import {network} from '../network';

jest.mock('expo-network', () =>
  require('../../../test/nativeDoubles/expoNetwork'),
);
jest.useFakeTimers();

const subscribeFromState = initialState => {
  resetAppState();
  resetNetwork(initialState);
  const values = [];
  const unsubscribe = network.subscribe(isOnline => values.push(isOnline));
  return {unsubscribe, values};
};

test('reports the current state, then each change', async () => {
  const {values} = subscribeFromState(OFFLINE_STATE);
  await jest.runAllTimersAsync();
  setNetworkState(ONLINE_STATE);
  expect(values).toEqual([false, true]);
});

test('discards an initial state that arrives after a change', async () => {
  const {values} = subscribeFromState(OFFLINE_STATE);
  setNetworkState(ONLINE_STATE);
  await jest.runAllTimersAsync();
  expect(values).toEqual([true]);
});

test('treats an unreadable state as online', async () => {
  const {values} = subscribeFromState(UNKNOWN_STATE);
  await jest.runAllTimersAsync();
  expect(values).toEqual([true]);
});

test('reads the state again on return to the foreground', async () => {
  const {values} = subscribeFromState(ONLINE_STATE);
  setAppState('background');
  setNetworkState(OFFLINE_STATE);
  await jest.runAllTimersAsync();
  unblockNetwork();
  setAppState('active');
  await jest.runAllTimersAsync();
  expect(values).toEqual([false, true]);
});

test('reports nothing after unsubscribe', async () => {
  const {unsubscribe, values} = subscribeFromState(ONLINE_STATE);
  unsubscribe();
  await jest.runAllTimersAsync();
  setNetworkState(OFFLINE_STATE);
  expect(values).toEqual([]);
});
