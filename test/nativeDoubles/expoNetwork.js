// jest.mock('expo-network', () => require('.../test/nativeDoubles/expoNetwork'));
import {delay} from 'es-toolkit';

import {NativeEmitter} from './NativeEmitter';

const STATE_QUERY_DURATION_MS = 100;

export const NetworkStateType = {
  NONE: 'NONE',
  UNKNOWN: 'UNKNOWN',
  WIFI: 'WIFI',
};

export const ONLINE_STATE = {isConnected: true, type: NetworkStateType.WIFI};
export const OFFLINE_STATE = {isConnected: false, type: NetworkStateType.NONE};
/** Android's result for an unreadable state or an unlisted transport. */
export const UNKNOWN_STATE = {
  isConnected: false,
  type: NetworkStateType.UNKNOWN,
};

let emitter;
let currentState;

export const resetNetwork = state => {
  emitter = new NativeEmitter();
  currentState = state;
};

resetNetwork(ONLINE_STATE);

/** Android emits no event when it lifts a background network block. */
export const unblockNetwork = () => {
  currentState = ONLINE_STATE;
};

export const setNetworkState = state => {
  currentState = state;
  emitter.emit('change', state);
};

export const addNetworkStateListener = listener =>
  emitter.addListener('change', listener);

export const getNetworkStateAsync = async () => {
  const state = currentState;
  await delay(STATE_QUERY_DURATION_MS);
  return state;
};
