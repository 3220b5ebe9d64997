import type { Flight, RoutePoint } from '../flight';
import { EMPTY_OUTLINE, extendOutline, type OutlinePoint, type RouteOutline } from '../flights/routeOutline';
import { getRouteDistanceM } from '../geometry';

import type { KeptFix, LocationFix } from './fix';
import { createRouteFilter, filterFix, MAX_CLOCK_SKEW_MS, type RouteFilter } from './routeFilter';
import { getClosingFixes, type Segment } from './segment';

/** A flight in progress. Every function here returns a new value and performs no I/O. */
export interface Recording {
  /** Its `distanceM` covers the kept points, and its `durationSec` and `endedAt` run to `lastActiveAt`. */
  flight: Flight;
  activeDurationMs: number;
  lastActiveAt: number;
  /** Null while paused. */
  filter: RouteFilter | null;
  lastPoint: RoutePoint | null;
  outline: RouteOutline;
  /** Kept points that are not in the database yet. */
  uncommittedPoints: readonly RoutePoint[];
}

/** What survives the process, besides the flight and its route. */
interface RecordingCheckpoint {
  activeDurationMs: number;
  lastActiveAt: number;
  pendingPoints: RoutePoint[];
}

function createRoutePoints({ flight, lastPoint }: Recording, fixes: readonly KeptFix[]): RoutePoint[] {
  let { seq, segmentIndex } = lastPoint ?? { seq: -1, segmentIndex: -1 };
  return fixes.map(({ lat, lon, accuracyM, timestamp, startsSegment }) => {
    seq += 1;
    if (startsSegment) segmentIndex += 1;
    // iOS timestamps have a fraction of a millisecond, and the column is an integer.
    return { flightId: flight.id, seq, segmentIndex, lat, lon, accuracyM, recordedAt: Math.round(timestamp) };
  });
}

/** Returns the points that end the current segment if nothing more is recorded. */
export function getPendingPoints(recording: Recording): RoutePoint[] {
  return createRoutePoints(recording, getClosingFixes(recording.filter?.segment ?? null));
}

function getExtendedDistanceM({ flight, lastPoint }: Recording, points: readonly RoutePoint[]): number {
  return flight.distanceM + getRouteDistanceM(lastPoint ? [lastPoint, ...points] : points);
}

export function getCurrentDistanceM(recording: Recording): number {
  return getExtendedDistanceM(recording, getPendingPoints(recording));
}

export function getElapsedMs({ flight, activeDurationMs, lastActiveAt }: Recording, now: number): number {
  return activeDurationMs + (flight.state === 'Recording' ? Math.max(0, now - lastActiveAt) : 0);
}

function keepPoints(recording: Recording, points: readonly RoutePoint[]): Recording {
  const lastPoint = points[points.length - 1];
  if (lastPoint === undefined) return recording;
  return {
    ...recording,
    flight: { ...recording.flight, distanceM: getExtendedDistanceM(recording, points) },
    lastPoint,
    outline: extendOutline(recording.outline, points),
    uncommittedPoints: [...recording.uncommittedPoints, ...points],
  };
}

function advanceTime(recording: Recording, now: number): Recording {
  const activeDurationMs = getElapsedMs(recording, now);
  const flight = {
    ...recording.flight,
    durationSec: Math.floor(activeDurationMs / 1000),
    // The device clock may have been set back since the start.
    endedAt: Math.max(now, recording.flight.startedAt + activeDurationMs),
    updatedAt: now,
  };
  return { ...recording, flight, activeDurationMs, lastActiveAt: now };
}

/** Rebuilds a recording as if it had been paused at `lastActiveAt`. */
export function restoreRecording(
  flight: Flight,
  points: readonly RoutePoint[],
  { activeDurationMs, lastActiveAt, pendingPoints }: RecordingCheckpoint,
): Recording {
  const recording: Recording = {
    flight: { ...flight, state: 'Paused' },
    activeDurationMs,
    lastActiveAt,
    filter: null,
    lastPoint: points[points.length - 1] ?? null,
    outline: extendOutline(EMPTY_OUTLINE, points),
    uncommittedPoints: [],
  };
  return keepPoints(recording, pendingPoints);
}

export function startRecording(flight: Flight): Recording {
  const checkpoint = { activeDurationMs: 0, lastActiveAt: flight.startedAt, pendingPoints: [] };
  return resumeRecording(restoreRecording(flight, [], checkpoint), flight.startedAt);
}

export function pauseRecording(recording: Recording, now: number): Recording {
  if (recording.flight.state === 'Paused') return recording;
  const closed = advanceTime(keepPoints(recording, getPendingPoints(recording)), now);
  return { ...closed, flight: { ...closed.flight, state: 'Paused' }, filter: null };
}

export function resumeRecording(recording: Recording, now: number): Recording {
  if (recording.flight.state === 'Recording') return recording;
  const flight: Flight = { ...recording.flight, state: 'Recording' };
  return { ...recording, flight, lastActiveAt: now, filter: createRouteFilter(now) };
}

function addFix(recording: Recording, fix: LocationFix, now: number): Recording {
  if (recording.filter === null) return recording;
  const { filter, keptFixes } = filterFix(recording.filter, fix, now);
  return keepPoints({ ...recording, filter }, createRoutePoints(recording, keptFixes));
}

/** Adds the time up to `now`, and whichever of `fixes` pass the filter. */
export function extendRecording(recording: Recording, fixes: readonly LocationFix[], now: number): Recording {
  if (recording.flight.state === 'Paused') return recording;
  // After the clock is set back, only a new filter accepts the earlier timestamps.
  const wasClockSetBack = now < recording.lastActiveAt - MAX_CLOCK_SKEW_MS;
  const advanced = wasClockSetBack
    ? resumeRecording(pauseRecording(recording, now), now)
    : advanceTime(recording, now);
  return [...fixes]
    .sort((first, second) => first.timestamp - second.timestamp)
    .reduce((current, fix) => addFix(current, fix, now), advanced);
}

/** Returns the points of `outline`, followed by the unfinished end of `segment`. */
export function getLivePoints({ points }: RouteOutline, segment: Segment | null): OutlinePoint[] {
  const lastSegmentIndex = points[points.length - 1]?.segmentIndex ?? -1;
  const closingPoints = getClosingFixes(segment).map(({ lat, lon, startsSegment }) => ({
    lat,
    lon,
    segmentIndex: lastSegmentIndex + (startsSegment ? 1 : 0),
  }));
  return [...points, ...closingPoints];
}
