export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
  /** Null follows `languageTag`. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  weekStartsOn: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}
