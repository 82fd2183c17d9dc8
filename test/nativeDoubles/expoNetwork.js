// jest.mock('expo-network', () => require('.../test/nativeDoubles/expoNetwork'));
import {delay} from 'es-toolkit';

import {NativeEmitter} from './NativeEmitter';

const STATE_QUERY_DURATION_MS = 100;

let emitter;
let currentState;

/** A `state` of null makes `getNetworkStateAsync` reject. */
export const resetNetwork = state => {
  emitter = new NativeEmitter();
  currentState = state;
};

resetNetwork({isConnected: true});

export const setNetworkState = state => {
  currentState = state;
  emitter.emit('change', state);
};

export const addNetworkStateListener = listener =>
  emitter.addListener('change', listener);

export const getNetworkStateAsync = async () => {
  const state = currentState;
  await delay(STATE_QUERY_DURATION_MS);
  if (!state) {
    throw new Error('Unable to read the network state.');
  }
  return state;
};
