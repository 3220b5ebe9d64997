import { defineLocationTask, expoLocation } from '../src/device/expoLocation';
import type { LocationSource } from '../src/device/location';
import type { Dependencies } from '../src/services/dependencies';
import { deviceDependencies } from '../src/services/deviceDependencies';
import { createLocationTaskListener } from '../src/services/flights/sharedRecorder';

import { createFakeWeather } from './fakeWeather';
import { createFakeControl } from './fakes/fakeControl';
import { createFakeLocation } from './fakes/fakeLocation';

const weatherProvider = createFakeWeather();
const fakeLocation = createFakeLocation();
fakeLocation.walkControl.mode = 'walking';

/** A change applies from the next Start or Resume. */
const sourceControl = createFakeControl('Location source', ['device GPS', 'simulated walk']);
const getSource = () => (sourceControl.mode === 'device GPS' ? expoLocation : fakeLocation);

const location: LocationSource = {
  getPermission: () => getSource().getPermission(),
  requestPermission: () => getSource().requestPermission(),
  hasServicesEnabled: () => getSource().hasServicesEnabled(),
  openServicesSettings: () => getSource().openServicesSettings(),
  startUpdates: (onFixes) => getSource().startUpdates(onFixes),
  async stopUpdates() {
    await Promise.all([expoLocation.stopUpdates(), fakeLocation.stopUpdates()]);
  },
};

export const dependencies: Dependencies = { ...deviceDependencies, location, weatherProvider };
export const controls = [sourceControl, fakeLocation.walkControl, weatherProvider.control];

defineLocationTask(createLocationTaskListener(dependencies));
