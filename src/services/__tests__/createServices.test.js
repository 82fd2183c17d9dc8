import {Linking} from 'react-native';

import {createServices} from '..';

jest.mock('expo-audio', () => require('../../../test/nativeDoubles/expoAudio'));
jest.mock('expo-file-system', () =>
  require('../../../test/nativeDoubles/expoFileSystem'),
);
jest.mock('expo-network', () =>
  require('../../../test/nativeDoubles/expoNetwork'),
);
jest.mock('expo-speech', () =>
  require('../../../test/nativeDoubles/expoSpeech'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => {
  delete process.env.EXPO_PUBLIC_MEDIA_BASE_URL;
});

test('storage returns a written value', async () => {
  const {storage} = createServices();
  await storage.writeValue('key', 'text');
  expect(await storage.readValue('key')).toBe('text');
});

test('storage returns null for a missing key', async () => {
  expect(await createServices().storage.readValue('missing')).toBeNull();
});

test('systemSettings opens the settings page of the app', async () => {
  await createServices().systemSettings.open();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('mediaBaseUrl comes from EXPO_PUBLIC_MEDIA_BASE_URL', () => {
  process.env.EXPO_PUBLIC_MEDIA_BASE_URL = 'https://media.example.com/';
  expect(createServices().mediaBaseUrl).toBe('https://media.example.com');
});
