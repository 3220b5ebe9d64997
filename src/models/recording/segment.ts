import { applyOffset, getDistanceToLineM, getHaversineDistanceM, getOffset } from '../geometry';

import type { KeptFix, UsableFix } from './fix';

/**
 * A route segment in progress. GPS drift adds distance at every kept point, so a straight stretch keeps few
 * points; a long step cuts corners, so each turn keeps one.
 */
export interface Segment {
  /** The last kept fix or, until `hasMoved`, the provisional first one. */
  anchor: UsableFix;
  hasMoved: boolean;
  /** Averaged fixes since `anchor`, outside its noise radius, that may yet be kept. */
  candidates: readonly UsableFix[];
  /** The fixes of the averaging window, which ends with `lastFix`. */
  recentFixes: readonly UsableFix[];
  lastFix: UsableFix;
}

/** A distance that is `accuracyFactor` times the accuracy, within bounds. */
interface Threshold {
  accuracyFactor: number;
  minM: number;
  maxM: number;
}

/** A fix nearer to the anchor than this may be drift. */
const NOISE_RADIUS: Threshold = { accuracyFactor: 3.75, minM: 10, maxM: 100 };
/** A fix farther than this from the line between the anchor and the current fix is a turn. */
const TURN_DEVIATION: Threshold = { accuracyFactor: 2, minM: 4, maxM: 100 };
/** On a straight stretch, a point is kept once the current fix is this far from the anchor. */
const STEP_LENGTH: Threshold = { accuracyFactor: 20, minM: 40, maxM: 200 };
/** That point trails the current fix by this much, so that a turn just ahead is outside its noise radius. */
const STEP_SETBACK: Threshold = { accuracyFactor: 7, minM: 15, maxM: 100 };
const CANDIDATE_SPACING: Threshold = { accuracyFactor: 0.3, minM: 1, maxM: 10 };
const MAX_CANDIDATE_COUNT = 100;
/** Four fixes at 1 Hz. Averaging keeps jitter from being taken for turns; a longer window cuts corners. */
const AVERAGING_WINDOW_MS = 3500;
/** Shortens the window at driving speed. */
const AVERAGING_RADIUS: Threshold = { accuracyFactor: 3, minM: 3, maxM: 100 };

function getThresholdM({ accuracyFactor, minM, maxM }: Threshold, accuracyM: number): number {
  return Math.min(maxM, Math.max(minM, accuracyFactor * accuracyM));
}

function areApart(threshold: Threshold, from: UsableFix, to: UsableFix): boolean {
  return getHaversineDistanceM(from, to) >= getThresholdM(threshold, Math.max(from.accuracyM, to.accuracyM));
}

/** Returns the candidate that deviates most from the line between `anchor` and `fix`, if any is a turn. */
function findTurn({ anchor, candidates }: Segment, fix: UsableFix): UsableFix | null {
  let turn: UsableFix | null = null;
  let maxExcessM = 0;
  for (const candidate of candidates) {
    const accuracyM = Math.max(anchor.accuracyM, candidate.accuracyM, fix.accuracyM);
    const excessM = getDistanceToLineM(candidate, anchor, fix) - getThresholdM(TURN_DEVIATION, accuracyM);
    if (excessM > maxExcessM) {
      turn = candidate;
      maxExcessM = excessM;
    }
  }
  return turn;
}

/** Returns the point to keep on a straight stretch, if one is due. */
function findStep({ anchor, candidates }: Segment, fix: UsableFix): UsableFix | null {
  if (!areApart(STEP_LENGTH, anchor, fix)) return null;
  return candidates.filter((candidate) => areApart(STEP_SETBACK, candidate, fix)).pop() ?? fix;
}

function startSegment(fix: UsableFix): Segment {
  return { anchor: fix, hasMoved: false, candidates: [], recentFixes: [fix], lastFix: fix };
}

function addRecentFix(segment: Segment, fix: UsableFix): Segment {
  const earlierFixes = segment.recentFixes.filter(
    (earlier) =>
      fix.timestamp - earlier.timestamp < AVERAGING_WINDOW_MS && !areApart(AVERAGING_RADIUS, earlier, fix),
  );
  return { ...segment, recentFixes: [...earlierFixes, fix], lastFix: fix };
}

/** Returns the mean position and time of `recentFixes`, with the accuracy of `lastFix`. */
function getAveragedFix({ recentFixes, lastFix }: Segment): UsableFix {
  const getMean = (getValue: (fix: UsableFix) => number) =>
    recentFixes.reduce((sum, fix) => sum + getValue(fix), 0) / recentFixes.length;
  const position = applyOffset(lastFix, {
    eastM: getMean((fix) => getOffset(lastFix, fix).eastM),
    northM: getMean((fix) => getOffset(lastFix, fix).northM),
  });
  return { ...position, accuracyM: lastFix.accuracyM, timestamp: getMean((fix) => fix.timestamp) };
}

function moveAnchor(segment: Segment, anchor: UsableFix): Segment {
  const candidates = segment.candidates.filter(
    (candidate) => candidate.timestamp > anchor.timestamp && areApart(NOISE_RADIUS, anchor, candidate),
  );
  return { ...segment, anchor, candidates };
}

function addCandidate(segment: Segment, fix: UsableFix): Segment {
  const { anchor, candidates } = segment;
  const lastCandidate = candidates[candidates.length - 1] ?? anchor;
  if (!areApart(NOISE_RADIUS, anchor, fix) || !areApart(CANDIDATE_SPACING, lastCandidate, fix))
    return segment;
  return { ...segment, candidates: [...candidates, fix].slice(-MAX_CANDIDATE_COUNT) };
}

/** Adds `fix` to `previous`, or starts a segment if that is null. Returns the fixes that are now kept. */
export function extendSegment(
  previous: Segment | null,
  fix: UsableFix,
): { segment: Segment; keptFixes: KeptFix[] } {
  if (previous === null) return { segment: startSegment(fix), keptFixes: [] };
  let segment = addRecentFix(previous, fix);
  const averagedFix = getAveragedFix(segment);
  if (!previous.hasMoved && !areApart(NOISE_RADIUS, previous.anchor, averagedFix)) {
    // A receiver's first fixes are coarse, and their convergence is not movement.
    const hasConverged = fix.accuracyM <= previous.anchor.accuracyM / 2;
    return { segment: hasConverged ? startSegment(fix) : segment, keptFixes: [] };
  }

  const keptFixes = previous.hasMoved ? [] : [{ ...previous.anchor, startsSegment: true }];
  const nextAnchor = findTurn(segment, averagedFix) ?? findStep(segment, averagedFix);
  if (nextAnchor !== null) {
    keptFixes.push({ ...nextAnchor, startsSegment: false });
    segment = moveAnchor(segment, nextAnchor);
  }
  return { segment: addCandidate({ ...segment, hasMoved: true }, averagedFix), keptFixes };
}

/** Returns what to keep if the segment ends now: its last stretch, or its only position. */
export function getClosingFixes(segment: Segment | null): KeptFix[] {
  if (segment === null) return [];
  const { anchor, hasMoved, lastFix } = segment;
  if (!hasMoved) return [{ ...anchor, startsSegment: true }];
  return lastFix.timestamp === anchor.timestamp ? [] : [{ ...lastFix, startsSegment: false }];
}
