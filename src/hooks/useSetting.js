import {useAppStore} from './appContext';

/** Returns `[value, setValue]` for the setting `name`. */
export const useSetting = name => {
  const value = useAppStore(state => state.settings[name]);
  const updateSettings = useAppStore(state => state.updateSettings);
  return [value, nextValue => updateSettings({[name]: nextValue})];
};
