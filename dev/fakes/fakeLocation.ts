import { createFakeControl } from './fakeControl';
import type { LocationFix, LocationSource } from '../../src/device/location';

export function createFakeLocation() {
  const control = createFakeControl('Location', ['precise', 'approximate', 'denied', 'services off']);
  let listener: ((fixes: LocationFix[]) => Promise<void>) | null = null;
  const getPermission = async () => (control.mode === 'services off' ? 'precise' : control.mode);

  const source: LocationSource = {
    getPermission,
    requestPermission: getPermission,
    hasServicesEnabled: async () => control.mode !== 'services off',
    startUpdates: async (onFixes) => void (listener = onFixes),
    stopUpdates: async () => void (listener = null),
  };
  return { ...source, control, emitFixes: async (fixes: LocationFix[]) => listener?.(fixes) };
}
