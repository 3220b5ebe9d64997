import type { FixListener, LocationPermission, LocationSource } from '../../src/device/location';
import type { LocationFix } from '../../src/models/recording/fix';
import { createSimulatedWalk } from '../simulatedWalk';

import { createFakeControl } from './fakeControl';

const SPEEDS_MPS = { walking: 1.25, driving: 8, standing: 0 };

/** Delivers what `emitFixes` is given, and each second a simulated fix unless the walk is in "no signal". */
export function createFakeLocation() {
  const control = createFakeControl('Location', [
    'precise',
    'approximate',
    'ask, then allow',
    'ask, then deny',
    'denied once',
    'denied',
    'services off',
  ]);
  const walkControl = createFakeControl('Simulated walk', ['no signal', 'walking', 'driving', 'standing']);
  const walk = createSimulatedWalk({ seed: 7, accuracyM: 4, turnIntervalM: 150 });
  let listener: FixListener | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  const emitFixes = async (fixes: LocationFix[]) => listener?.(fixes);

  function emitSimulatedFix() {
    if (walkControl.mode === 'no signal' || control.mode !== 'precise') return;
    void emitFixes([walk.getNextFix(SPEEDS_MPS[walkControl.mode], Date.now())]);
  }

  async function getPermission(): Promise<LocationPermission> {
    if (control.mode === 'ask, then allow' || control.mode === 'ask, then deny') return 'undetermined';
    if (control.mode === 'denied once') return 'deniedOnce';
    return control.mode === 'services off' ? 'precise' : control.mode;
  }

  const source: LocationSource = {
    getPermission,
    requestPermission() {
      if (control.mode === 'ask, then allow' || control.mode === 'denied once') control.mode = 'precise';
      if (control.mode === 'ask, then deny') control.mode = 'denied';
      return getPermission();
    },
    hasServicesEnabled: async () => control.mode !== 'services off',
    // Acts as the user who turns the switch on.
    openServicesSettings: async () => void (control.mode = 'precise'),
    async startUpdates(onFixes) {
      const permission = await getPermission();
      if (permission !== 'precise' && permission !== 'approximate') {
        throw new Error(`Fake location permission is ${permission}`);
      }
      listener = onFixes;
      timer ??= setInterval(emitSimulatedFix, 1000);
    },
    async stopUpdates() {
      clearInterval(timer);
      timer = undefined;
      listener = null;
    },
  };
  return { ...source, control, walkControl, emitFixes, isUpdating: () => listener !== null };
}
