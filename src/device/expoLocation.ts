import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { LocationFix } from '../models/recording/fix';
import { darkPalette } from '../theme/palettes';

import type { FixListener, LocationPermission, LocationSource } from './location';

const TASK_NAME = 'record-flight';
const WATCH_RETRY_DELAY_MS = 2000;

// The default accuracy is 100 m on iOS, which the route filter would drop.
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

// With a foreground service, Android needs no background location permission.
const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording a flight',
    notificationBody: 'Open Tiercel to pause or stop.',
    notificationColor: darkPalette.accent,
  },
};

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return response.canAskAgain ? 'deniedOnce' : 'denied';
  return response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced'
    ? 'approximate'
    : 'precise';
}

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, timestamp };
}

/** Call at the entry module's scope: the system can start the process for the task alone, with no UI. */
export function defineLocationTask(onFixes: FixListener): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // The task outlives an error, such as a lost position; the screen reports the missing signal.
    if (error) console.warn(`Location task error: ${error.message}`);
    else await onFixes(data.locations.map(convertLocation));
  });
}

/** Watches the position while the app is in the foreground. Returns a function that ends the watch. */
async function startWatch(onFixes: FixListener): Promise<() => void> {
  let subscription: Location.LocationSubscription | undefined;
  let isStopped = false;

  async function subscribe() {
    if (isStopped) return;
    subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => void onFixes([convertLocation(location)]).catch(console.warn),
      resubscribe,
    );
    if (isStopped) subscription.remove();
  }

  // An iOS watch ends on most errors.
  function resubscribe() {
    subscription?.remove();
    setTimeout(() => subscribe().catch(resubscribe), WATCH_RETRY_DELAY_MS);
  }

  await subscribe();
  return () => {
    isStopped = true;
    subscription?.remove();
  };
}

let stopWatch: (() => void) | null = null;

export const expoLocation: LocationSource = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  openServicesSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
  async startUpdates(onFixes) {
    // Expo Go has no background location. The task delivers to the listener of defineLocationTask.
    if (isRunningInExpoGo()) stopWatch ??= await startWatch(onFixes);
    else await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  },
  async stopUpdates() {
    stopWatch?.();
    stopWatch = null;
    // Stopping a task that is not registered throws.
    if (!isRunningInExpoGo() && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
