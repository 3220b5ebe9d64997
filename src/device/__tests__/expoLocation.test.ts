import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { defineLocationTask, expoLocation } from '../expoLocation';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 51, longitude: -1, accuracy: 5 }, timestamp: 1000 };
const FIX = { lat: 51, lon: -1, accuracyM: 5, timestamp: 1000 };

const onFixes = jest.fn(async () => undefined);

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
});

it.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'deniedOnce'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', granted: true, android: { accuracy: 'fine' } }, 'precise'],
])('reads the permission %j as "%s"', async (response, expectedPermission) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);
  expect(await expoLocation.getPermission()).toBe(expectedPermission);
});

it('starts the task as a foreground service that never pauses', async () => {
  await expoLocation.startUpdates(onFixes);
  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording a flight' },
  });
});

it("passes the task's locations to its listener", async () => {
  defineLocationTask(onFixes);
  const executionInfo = { eventId: '1', taskName: 'record-flight' };
  await jest
    .mocked(defineTask)
    .mock.lastCall?.[1]({ data: { locations: [LOCATION] }, error: null, executionInfo });
  expect(onFixes).toHaveBeenCalledWith([FIX]);
});

it.each([
  [true, 1],
  [false, 0],
])('when the task being registered is %s, stops it %d times', async (isRegistered, expectedCallCount) => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(isRegistered);
  await expoLocation.stopUpdates();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
});

describe('in Expo Go', () => {
  const watchPosition = jest.mocked(Location.watchPositionAsync);
  const failWatch = () => watchPosition.mock.lastCall?.[2]?.('Location is unavailable');

  beforeEach(async () => {
    jest.useFakeTimers();
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);
    watchPosition.mockResolvedValue({ remove: jest.fn() });
    await expoLocation.startUpdates(onFixes);
  });
  afterEach(() => expoLocation.stopUpdates());

  it('watches the position instead', () => {
    watchPosition.mock.lastCall?.[1](LOCATION as Location.LocationObject);
    expect(onFixes).toHaveBeenCalledWith([FIX]);
  });

  it('watches again after an error', async () => {
    failWatch();
    await jest.runOnlyPendingTimersAsync();
    expect(watchPosition).toHaveBeenCalledTimes(2);
  });

  it('does not watch again once stopped', async () => {
    failWatch();
    await expoLocation.stopUpdates();
    await jest.runOnlyPendingTimersAsync();
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });
});
