import type { Recording } from './recording';

export type SignalStatus = 'searching' | 'good' | 'weak' | 'lost';

const SIGNAL_TIMEOUT_MS = 15_000;
const MAX_GOOD_ACCURACY_M = 15;

/** Returns null while paused. Only fixes that are accurate enough for the route count as a signal. */
export function getSignalStatus({ filter }: Recording, now: number): SignalStatus | null {
  if (filter === null) return null;
  if (now - filter.minTimestamp > SIGNAL_TIMEOUT_MS) return 'lost';
  if (filter.segment === null) return 'searching';
  return filter.segment.lastFix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'weak';
}
