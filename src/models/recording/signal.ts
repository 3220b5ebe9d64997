import type { Recording } from './recording';

type SignalStatus = 'searching' | 'good' | 'weak' | 'lost';

const SIGNAL_TIMEOUT_MS = 15_000;
const MAX_GOOD_ACCURACY_M = 15;

/** Returns the status at `lastActiveAt`, or null while paused. A fix that is too coarse to use is no signal. */
export function getSignalStatus({ filter, lastActiveAt }: Recording): SignalStatus | null {
  if (filter === null) return null;
  if (lastActiveAt - filter.minTimestamp > SIGNAL_TIMEOUT_MS) return 'lost';
  if (filter.segment === null) return 'searching';
  return filter.segment.lastFix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'weak';
}
