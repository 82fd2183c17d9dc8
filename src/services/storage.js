import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  readValue: key => AsyncStorage.getItem(key),
  writeValue: (key, text) => AsyncStorage.setItem(key, text),
};
