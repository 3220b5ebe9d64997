import * as Location from 'expo-location';

import type { LocationPermission, LocationSource } from './location';

function convertPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';
  return response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced'
    ? 'approximate'
    : 'precise';
}

let subscription: Location.LocationSubscription | null = null;

export const expoLocation: LocationSource = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  async startUpdates(onFixes) {
    subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
      ({ coords, timestamp }) =>
        onFixes([{ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, timestamp }]),
    );
  },
  async stopUpdates() {
    subscription?.remove();
    subscription = null;
  },
};
