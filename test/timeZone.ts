declare const setProcessTimeZone: (timeZone: string) => void;

export const DEFAULT_TIME_ZONE = 'Europe/London';

/** Sets the IANA time zone until the current test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
