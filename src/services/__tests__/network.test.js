import {
  resetNetwork,
  setNetworkState,
} from '../../../test/nativeDoubles/expoNetwork';
import {network} from '../network';

jest.mock('expo-network', () =>
  require('../../../test/nativeDoubles/expoNetwork'),
);
jest.useFakeTimers();

const subscribeFromState = initialState => {
  resetNetwork(initialState);
  const values = [];
  const unsubscribe = network.subscribe(isOnline => values.push(isOnline));
  return {unsubscribe, values};
};

test('reports the current state, then each change', async () => {
  const {values} = subscribeFromState({isConnected: false});
  await jest.runAllTimersAsync();
  setNetworkState({isConnected: true});
  expect(values).toEqual([false, true]);
});

test('discards an initial state that arrives after a change', async () => {
  const {values} = subscribeFromState({isConnected: false});
  setNetworkState({isConnected: true});
  await jest.runAllTimersAsync();
  expect(values).toEqual([true]);
});

test('treats an unreadable state as online', async () => {
  const {values} = subscribeFromState(null);
  await jest.runAllTimersAsync();
  expect(values).toEqual([true]);
});

test('reports nothing after unsubscribe', async () => {
  const {unsubscribe, values} = subscribeFromState({isConnected: true});
  unsubscribe();
  await jest.runAllTimersAsync();
  setNetworkState({isConnected: false});
  expect(values).toEqual([]);
});
