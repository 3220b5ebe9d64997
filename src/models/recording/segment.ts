import type { KeptFix, UsableFix } from './fix';
import { getDistanceToLineM, getHaversineDistanceM } from '../geometry';

/**
 * A route segment in progress. GPS drift adds distance at every kept point, so a straight stretch keeps few
 * points; a long step cuts corners, so each turn keeps one.
 */
export interface Segment {
  /** The last kept fix or, until `hasMoved`, the provisional first one. */
  anchor: UsableFix;
  hasMoved: boolean;
  /** Fixes since `anchor` that may prove to be a turn. */
  turnCandidates: readonly UsableFix[];
  lastFix: UsableFix;
}

/** A distance that is `accuracyFactor` times the accuracy, within bounds. */
interface Threshold {
  accuracyFactor: number;
  minM: number;
  maxM: number;
}

/** A fix nearer to the anchor than this may be drift. */
const NOISE_RADIUS: Threshold = { accuracyFactor: 3.5, minM: 10, maxM: 100 };
/** A fix farther than this from the line between the anchor and the current fix is a turn. */
const TURN_DEVIATION: Threshold = { accuracyFactor: 1.75, minM: 4, maxM: 100 };
/** The distance between kept points on a straight stretch. */
const STEP_LENGTH: Threshold = { accuracyFactor: 20, minM: 40, maxM: 200 };
const CANDIDATE_SPACING: Threshold = { accuracyFactor: 0.5, minM: 1, maxM: 10 };
const MAX_CANDIDATE_COUNT = 100;

/** Uses the worst accuracy among `fixes`. */
function getThresholdM({ accuracyFactor, minM, maxM }: Threshold, ...fixes: UsableFix[]): number {
  const accuracyM = Math.max(...fixes.map((fix) => fix.accuracyM));
  return Math.min(maxM, Math.max(minM, accuracyFactor * accuracyM));
}

function areApart(threshold: Threshold, from: UsableFix, to: UsableFix): boolean {
  return getHaversineDistanceM(from, to) >= getThresholdM(threshold, from, to);
}

/** Returns the candidate that deviates most from the line between `anchor` and `fix`, if any is a turn. */
function findTurn({ anchor, turnCandidates }: Segment, fix: UsableFix): UsableFix | null {
  let turn: UsableFix | null = null;
  let maxExcessM = 0;
  for (const candidate of turnCandidates) {
    const excessM =
      getDistanceToLineM(candidate, anchor, fix) - getThresholdM(TURN_DEVIATION, anchor, candidate, fix);
    if (excessM > maxExcessM && areApart(NOISE_RADIUS, anchor, candidate)) {
      turn = candidate;
      maxExcessM = excessM;
    }
  }
  return turn;
}

function startSegment(fix: UsableFix): Segment {
  return { anchor: fix, hasMoved: false, turnCandidates: [], lastFix: fix };
}

function moveAnchor(segment: Segment, anchor: UsableFix): Segment {
  const turnCandidates = segment.turnCandidates.filter(({ timestamp }) => timestamp > anchor.timestamp);
  return { ...segment, anchor, turnCandidates };
}

function addCandidate(segment: Segment, fix: UsableFix): Segment {
  const { anchor, turnCandidates } = segment;
  if (!areApart(CANDIDATE_SPACING, turnCandidates[turnCandidates.length - 1] ?? anchor, fix)) return segment;
  return { ...segment, turnCandidates: [...turnCandidates, fix].slice(-MAX_CANDIDATE_COUNT) };
}

/** Adds `fix` to `previous`, or starts a segment if that is null. Returns the fixes that are now kept. */
export function extendSegment(
  previous: Segment | null,
  fix: UsableFix,
): { segment: Segment; keptFixes: KeptFix[] } {
  if (previous === null) return { segment: startSegment(fix), keptFixes: [] };
  if (!previous.hasMoved && !areApart(NOISE_RADIUS, previous.anchor, fix)) {
    // A receiver's first fixes are coarse, and their convergence is not movement.
    const hasConverged = fix.accuracyM <= previous.anchor.accuracyM / 2;
    return { segment: hasConverged ? startSegment(fix) : { ...previous, lastFix: fix }, keptFixes: [] };
  }

  const keptFixes = previous.hasMoved ? [] : [{ ...previous.anchor, startsSegment: true }];
  let segment: Segment = { ...previous, hasMoved: true, lastFix: fix };
  const turn = findTurn(segment, fix);
  if (turn !== null) {
    keptFixes.push({ ...turn, startsSegment: false });
    segment = moveAnchor(segment, turn);
  }
  if (!areApart(STEP_LENGTH, segment.anchor, fix)) return { segment: addCandidate(segment, fix), keptFixes };
  return { segment: moveAnchor(segment, fix), keptFixes: [...keptFixes, { ...fix, startsSegment: false }] };
}

/** Returns what to keep if the segment ends now: its last stretch, or its only position. */
export function getClosingFixes(segment: Segment | null): KeptFix[] {
  if (segment === null) return [];
  const { anchor, hasMoved, lastFix } = segment;
  if (!hasMoved) return [{ ...anchor, startsSegment: true }];
  return lastFix === anchor ? [] : [{ ...lastFix, startsSegment: false }];
}
