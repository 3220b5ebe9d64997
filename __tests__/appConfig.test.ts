import { execFileSync } from 'node:child_process';

interface ManifestEntry {
  $: Record<string, string>;
}

/** Runs the config plugins, as a native build does. */
function introspectConfig(environment: Record<string, string>) {
  const commandArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, commandArguments, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
    encoding: 'utf8',
  });
  const { extra, _internal } = JSON.parse(output);
  const { android, ios } = _internal.modResults;
  return {
    extra,
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

let config: ReturnType<typeof introspectConfig>;

beforeAll(() => {
  config = introspectConfig({ GOOGLE_MAPS_ANDROID_API_KEY: 'android-key', GOOGLE_MAPS_IOS_API_KEY: '' });
});

function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
  const entries: ManifestEntry[] = config.manifest['uses-permission'];
  return entries
    .filter((entry) => (entry.$['tools:node'] === 'remove') === isRemoved)
    .map((entry) => String(entry.$['android:name']).replace('android.permission.', ''))
    .sort();
}

it('declares exactly these Android permissions, without background location', () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it("removes the background location, storage reading, microphone and overlay permissions from libraries' manifests", () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

it('declares exactly these iOS usage descriptions, without "always" location or the microphone', () => {
  const usageKeys = Object.keys(config.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('declares location as the only iOS background mode', () => {
  expect(config.infoPlist.UIBackgroundModes).toEqual(['location']);
});

it('declares no iOS entitlement', () => {
  expect(config.entitlements).toEqual({});
});

it('turns Android cloud backup off', () => {
  expect(config.manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('passes a map key from the environment to the manifest', () => {
  expect(config.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});

it('tells the app which platforms have a map key', () => {
  expect(config.extra.hasMapKey).toEqual({ android: true, ios: false });
});
