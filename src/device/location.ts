import type { LocationFix } from '../models/recording/fix';

/** After "deniedOnce" the system prompt can be shown again; after "denied" only device settings help. */
export type LocationPermission = 'precise' | 'approximate' | 'undetermined' | 'deniedOnce' | 'denied';

export type FixListener = (fixes: LocationFix[]) => Promise<void>;

export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  /** Asks for when-in-use permission. */
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Opens the device settings as near to the location services switch as the platform allows. */
  openServicesSettings(): Promise<void>;
  /** Call while the app is in the foreground. Updates then continue with the screen locked. */
  startUpdates(onFixes: FixListener): Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
}
