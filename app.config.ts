import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APP_ID = 'app.tiercel.log';
const SLATE = '#1F282D';
const CREAM = '#F7F2E7';
const ACCENT = '#F5B942';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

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
    // expo-task-manager schedules persisted jobs, which crash the process without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      // The system pickers need none. WRITE_EXTERNAL_STORAGE stays: the camera needs it before Android 10.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tiercel records your route while you log a flight. The route is stored on this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but App Store Connect rejects a binary that links Core Motion without it.
        motionUsagePermission: 'Tiercel does not use motion data.',
        // These let a recording that began in the foreground continue with the screen locked.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

/** expo-notifications adds the push entitlement, and every reminder is a local notification. */
function removePushEntitlement(baseConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager adds the background mode "fetch", which the location task does not use. */
function removeBackgroundFetch(baseConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(baseConfig, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

// Mods run in reverse order of registration, so these two run after those of `plugins`.
export default removePushEntitlement(removeBackgroundFetch(config));
