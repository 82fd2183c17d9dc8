import {execFileSync} from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const readExpoConfig = (type, environment) =>
  JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', type, '--json'], {
      cwd: PROJECT_ROOT,
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        ...environment,
      },
      stdio: 'pipe',
    }),
  );

describe('the generated native projects', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const {android, ios} = readExpoConfig('introspect')._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  const listPermissions = ({isBlocked}) =>
    manifest['uses-permission']
      .filter(({$}) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({$}) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('iOS has no background audio', () => {
    expect(infoPlist.UIBackgroundModes ?? []).not.toContain('audio');
  });

  test('iOS explains the microphone request', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/^Boliye records/);
  });

  test('iOS forbids arbitrary HTTP loads', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('Android disables cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('Android blocks the storage and overlay permissions', () => {
    expect(listPermissions({isBlocked: true})).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android declares only network, audio and vibration permissions', () => {
    expect(listPermissions({isBlocked: false})).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });
});

describe('a store build', () => {
  const readStoreConfig = mediaBaseUrl =>
    readExpoConfig('public', {
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_MEDIA_BASE_URL: mediaBaseUrl,
    });

  test('accepts an HTTPS media host', () => {
    expect(readStoreConfig('https://media.example.com').name).toBe('Boliye');
  });

  test.each(['', 'http://media.example.com'])(
    'fails with media host %p',
    url => {
      expect(() => readStoreConfig(url)).toThrow('EXPO_PUBLIC_MEDIA_BASE_URL');
    },
  );
});
