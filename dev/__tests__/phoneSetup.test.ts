import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { controls, dependencies } from '../phoneSetup';

// jest-expo reports that it is Expo Go, which is where `npm run dev` loads this setup.
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  watchPositionAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function selectLocationSource(mode: string): void {
  for (const control of controls) if (control.label === 'Location source') control.mode = mode;
}

afterEach(() => dependencies.location.stopUpdates());

it('defines the location task when it loads', () => {
  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
});

it('records from the device GPS', async () => {
  selectLocationSource('device GPS');
  await dependencies.location.startUpdates(jest.fn());
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
});

it('delivers a fix a second from the simulated walk', async () => {
  jest.useFakeTimers();
  const onFixes = jest.fn();
  selectLocationSource('simulated walk');
  await dependencies.location.startUpdates(onFixes);
  jest.advanceTimersByTime(3000);
  expect(onFixes).toHaveBeenCalledTimes(3);
});
