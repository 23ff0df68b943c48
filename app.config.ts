import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.deckle.reader';
const BRAND_COLOR = '#2f55c8';

const config: ExpoConfig = {
  name: 'Deckle',
  slug: 'deckle',
  scheme: 'deckle',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    deploymentTarget: '17.2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The user's own server can have any name, and on a home network often has no certificate.
      // iOS ignores NSAllowsArbitraryLoads if NSAllowsLocalNetworking is also present.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription:
        'Deckle shares books with nearby phones and connects to the servers that you set up.',
      NSBonjourServices: ['_deckle._tcp'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries and Expo's template request these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    './plugins/withAndroidPrivacy',
    './plugins/withBookFileTypes',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    'expo-font',
    ['expo-media-control', { notificationIcon: './assets/mark.png' }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks Deckle.' }],
    'expo-sqlite',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
