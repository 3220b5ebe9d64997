import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.tiercel.log';
const SLATE = '#1F282D';
const CREAM = '#F7F2E7';
const ACCENT = '#F5B942';

const config: ExpoConfig = {
  name: 'Tiercel',
  slug: 'tiercel',
  scheme: 'tiercel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // The default uploads the database, routes included, to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: SLATE,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-sqlite',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: CREAM,
        dark: { image: './assets/splash-dark.png', backgroundColor: SLATE },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tiercel uses the camera to take a reference photo of your bird.',
        photosPermission: 'Tiercel uses the photo that you choose as your bird’s reference photo.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
  ],
};

export default config;
