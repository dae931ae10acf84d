import type { ExpoConfig } from 'expo/config';
import { dirname, join } from 'node:path';

import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.commissiontracker';
const BRAND = '#2563eb';

// Libraries and the app template ask for these, and the app uses none of them.
const NEEDLESS_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
];

const notifeeRepository = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android',
  'libs',
);

const config: ExpoConfig = {
  name: 'Commission Tracker',
  slug: 'commission-tracker',
  version,
  scheme: 'commissiontracker',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
    // A restored backup would send a months-old queue again, and it holds clients' addresses.
    allowBackup: false,
    blockedPermissions: NEEDLESS_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon-192.png' },
  plugins: [
    './plugins/storage-limit',
    './plugins/notification-icon',
    [
      'expo-build-properties',
      // Built with Xcode 27, an app without scenes stops at launch.
      { android: { extraMavenRepos: [notifeeRepository] }, ios: { enableSceneSupport: true } },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
