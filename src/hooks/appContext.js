import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

/** Provides `{store, controllers}`. */
export const AppContext = createContext(null);

export const useAppStore = selector =>
  useStore(useContext(AppContext).store, selector);

/** Returns a function that reads the current state without subscribing to it. */
export const useGetState = () => useContext(AppContext).store.getState;

export const useControllers = () => useContext(AppContext).controllers;
