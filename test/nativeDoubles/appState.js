import {AppState} from 'react-native';

import {NativeEmitter} from './NativeEmitter';

let emitter;

/** Makes React Native's inert AppState mock deliver `setAppState` calls. */
export const resetAppState = () => {
  emitter = new NativeEmitter();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) =>
    emitter.addListener(eventName, listener),
  );
};

export const setAppState = state => {
  AppState.currentState = state;
  emitter.emit('change', state);
};
