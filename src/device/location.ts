export interface LocationFix {
  lat: number;
  lon: number;
  /** Passed through from the device: may be null or negative. */
  accuracyM: number | null;
  timestamp: number;
}

export type LocationPermission = 'precise' | 'approximate' | 'denied' | 'undetermined';

export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  /** Asks for when-in-use permission. */
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  startUpdates(onFixes: (fixes: LocationFix[]) => Promise<void>): Promise<void>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
}
