import { SECONDS_PER_DAY } from './parseTime';
import type { TimePrecision, WeightRow } from './weightRow';

export interface StoredWeight {
  loggedAt: number;
  weightG: number;
}

/** Finest first, so that a row without a time cannot claim the log of a row with one. */
const INTERVALS_MS: [TimePrecision, number][] = [
  ['second', 1000],
  ['minute', 60_000],
  ['day', SECONDS_PER_DAY * 1000],
];

const FLOAT_TOLERANCE_G = 1e-6;

/** Uses the local clock, because a file cannot tell the two passes of a repeated DST hour apart. */
function getIntervalIndex(timestamp: number, intervalMs: number): number {
  return Math.floor((timestamp - new Date(timestamp).getTimezoneOffset() * 60_000) / intervalMs);
}

function groupByInterval(logs: readonly StoredWeight[], intervalMs: number): Map<number, StoredWeight[]> {
  const groups = new Map<number, StoredWeight[]>();
  for (const log of logs) {
    const intervalIndex = getIntervalIndex(log.loggedAt, intervalMs);
    const group = groups.get(intervalIndex);
    if (group) group.push(log);
    else groups.set(intervalIndex, [log]);
  }
  return groups;
}

/**
 * Returns the rows of one bird that `storedLogs` already holds: the same time at the row's precision, and the
 * same weight at `resolutionG`. Each stored log accounts for one row only.
 */
export function findDuplicates(
  rows: readonly WeightRow[],
  storedLogs: readonly StoredWeight[],
  resolutionG: number,
): WeightRow[] {
  const toleranceG = resolutionG / 2 + FLOAT_TOLERANCE_G;
  const duplicates: WeightRow[] = [];
  const claimedLogs = new Set<StoredWeight>();

  for (const [precision, intervalMs] of INTERVALS_MS) {
    const rowsAtPrecision = rows.filter((row) => row.timePrecision === precision);
    if (rowsAtPrecision.length === 0 || storedLogs.length === 0) continue;
    const logsByInterval = groupByInterval(storedLogs, intervalMs);
    for (const row of rowsAtPrecision) {
      const match = logsByInterval
        .get(getIntervalIndex(row.loggedAt, intervalMs))
        ?.find((log) => Math.abs(log.weightG - row.weightG) <= toleranceG && !claimedLogs.has(log));
      if (match === undefined) continue;
      claimedLogs.add(match);
      duplicates.push(row);
    }
  }
  return duplicates;
}
