const {version} = require('./package.json');
const {parseMediaBaseUrl} = require('./src/config/mediaBaseUrl');

const APPLICATION_ID = 'app.boliye';

const mediaBaseUrl = parseMediaBaseUrl(process.env.EXPO_PUBLIC_MEDIA_BASE_URL);
if (process.env.EAS_BUILD_PROFILE === 'production' && !mediaBaseUrl) {
  throw new Error('A store build requires EXPO_PUBLIC_MEDIA_BASE_URL.');
}

module.exports = {
  name: 'Boliye',
  slug: 'boliye',
  scheme: 'boliye',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: {usesNonExemptEncryption: false},
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // A development build loads its bundle and media from the dev server.
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: '#39B8FF',
    },
    // Recordings stay on the device.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        enableBackgroundPlayback: false,
        microphonePermission:
          'Boliye records your voice so you can compare it with the guide. Recordings stay on this phone.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#EAF7FF',
        dark: {backgroundColor: '#0B1F2E'},
      },
    ],
    './plugins/withBackupExclusion',
  ],
};
