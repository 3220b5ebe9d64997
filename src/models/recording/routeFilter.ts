import { getHaversineDistanceM } from '../geometry';

import { isUsableFix, type KeptFix, type LocationFix, type UsableFix } from './fix';
import { extendSegment, getClosingFixes, type Segment } from './segment';

/** Turns the fixes of one stretch of recording, from Start or Resume to Pause or Stop, into kept fixes. */
export interface RouteFilter {
  /** A fix with an earlier timestamp is cached or repeated. */
  minTimestamp: number;
  segment: Segment | null;
  /** The speed between the segment's last two fixes. */
  speedMps: number;
  /** Consecutive fixes that agree with each other but not with the segment. */
  outliers: readonly UsableFix[];
}

interface FilterResult {
  filter: RouteFilter;
  keptFixes: KeptFix[];
}

/** Allows for following a falcon by car. */
const MAX_SPEED_MPS = 50;
const MAX_ACCELERATION_MPS2 = 5;
/** One fix from the future would otherwise make every later fix look repeated. */
export const MAX_CLOCK_SKEW_MS = 60_000;
/** This many outliers replace the segment. One that has not moved may be a bad first fix, and needs fewer. */
const RELOCATION_FIX_COUNTS = { beforeMoving: 2, afterMoving: 10 };

export function createRouteFilter(startedAt: number): RouteFilter {
  return { minTimestamp: startedAt, segment: null, speedMps: MAX_SPEED_MPS, outliers: [] };
}

function getElapsedSec(from: UsableFix, to: UsableFix): number {
  return (to.timestamp - from.timestamp) / 1000;
}

function isReachable(from: UsableFix, to: UsableFix, initialSpeedMps: number): boolean {
  const elapsedSec = getElapsedSec(from, to);
  const speedMps = Math.min(MAX_SPEED_MPS, initialSpeedMps + MAX_ACCELERATION_MPS2 * elapsedSec);
  return getHaversineDistanceM(from, to) <= speedMps * elapsedSec + from.accuracyM + to.accuracyM;
}

/** Returns the run of outliers that ends with `fix`, which is empty if `fix` continues the segment. */
function getOutliers({ segment, speedMps, outliers }: RouteFilter, fix: UsableFix): UsableFix[] {
  if (segment === null) return [];
  const lastOutlier = outliers[outliers.length - 1];
  const continuesOutliers =
    lastOutlier !== undefined &&
    isReachable(lastOutlier, fix, MAX_SPEED_MPS) &&
    getHaversineDistanceM(lastOutlier, fix) < getHaversineDistanceM(segment.lastFix, fix) / 2;
  if (continuesOutliers) return [...outliers, fix];
  return isReachable(segment.lastFix, fix, speedMps) ? [] : [fix];
}

function acceptFix({ filter, keptFixes }: FilterResult, fix: UsableFix): FilterResult {
  const lastFix = filter.segment?.lastFix;
  const speedMps = lastFix
    ? getHaversineDistanceM(lastFix, fix) / getElapsedSec(lastFix, fix)
    : MAX_SPEED_MPS;
  const extension = extendSegment(filter.segment, fix);
  return {
    filter: { ...filter, segment: extension.segment, speedMps, outliers: [] },
    keptFixes: [...keptFixes, ...extension.keptFixes],
  };
}

export function filterFix(previous: RouteFilter, fix: LocationFix, now: number): FilterResult {
  const isCurrent = fix.timestamp >= previous.minTimestamp && fix.timestamp <= now + MAX_CLOCK_SKEW_MS;
  if (!isCurrent || !isUsableFix(fix)) return { filter: previous, keptFixes: [] };

  const outliers = getOutliers(previous, fix);
  const filter = { ...previous, minTimestamp: fix.timestamp + 1, outliers };
  if (outliers.length === 0) return acceptFix({ filter, keptFixes: [] }, fix);

  const hasMoved = filter.segment?.hasMoved === true;
  if (outliers.length < RELOCATION_FIX_COUNTS[hasMoved ? 'afterMoving' : 'beforeMoving']) {
    return { filter, keptFixes: [] };
  }
  const closingFixes = hasMoved ? getClosingFixes(filter.segment) : [];
  return outliers.reduce(acceptFix, { filter: { ...filter, segment: null }, keptFixes: closingFixes });
}
