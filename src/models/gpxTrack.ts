import type { RoutePoint } from './flight';
import { getRouteDistanceM } from './geometry';

export const MAX_GPX_MEGABYTES = 20;
export const MAX_GPX_POINT_COUNT = 100_000;

export type TrackPoint = Pick<RoutePoint, 'segmentIndex' | 'lat' | 'lon' | 'recordedAt'>;

interface TimeSpan {
  startedAt: number;
  endedAt: number;
}

export interface GpxTrack {
  /** The points of every track, in file order. */
  points: TrackPoint[];
  /** Excludes empty segments. */
  segmentCount: number;
  distanceM: number;
  /** Excludes the gaps between segments. 0 when `timeSpan` is null. */
  durationSec: number;
  /** Null when the points have no usable times. */
  timeSpan: TimeSpan | null;
}

/** A receiver whose clock is unset writes a time before GPS existed, such as 1901 or 1970. */
const GPS_EPOCH = Date.UTC(1980, 0, 6);
const MAX_RECORDED_AT = Date.UTC(2100, 0, 1);
const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.(\d+))?(?:Z|([+-]\d\d):?(\d\d)?)?$/i;
const COORDINATE_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Returns null for a malformed or implausible time. GPX defines a time without an offset as UTC. */
export function parseGpxTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (match === null) return null;
  const [, date, time, fraction = '', offsetHours = '+00', offsetMinutes = '00'] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const timestamp = Date.parse(`${date}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
  return timestamp > GPS_EPOCH && timestamp < MAX_RECORDED_AT ? timestamp : null;
}

/** Returns null unless `text` is a number from `-maxDegrees` to `maxDegrees`. */
export function parseGpxCoordinate(text: string | undefined, maxDegrees: number): number | null {
  if (text === undefined || !COORDINATE_PATTERN.test(text.trim())) return null;
  const degrees = Number(text);
  return Math.abs(degrees) <= maxDegrees ? degrees : null;
}

function extendTimeSpan(timeSpan: TimeSpan | null | undefined, timestamp: number): TimeSpan {
  return {
    startedAt: Math.min(timeSpan?.startedAt ?? timestamp, timestamp),
    endedAt: Math.max(timeSpan?.endedAt ?? timestamp, timestamp),
  };
}

function getTiming(points: readonly TrackPoint[]): Pick<GpxTrack, 'durationSec' | 'timeSpan'> {
  const segmentSpans = new Map<number, TimeSpan>();
  let timeSpan: TimeSpan | null = null;
  for (const { segmentIndex, recordedAt } of points) {
    if (recordedAt === null) continue;
    segmentSpans.set(segmentIndex, extendTimeSpan(segmentSpans.get(segmentIndex), recordedAt));
    timeSpan = extendTimeSpan(timeSpan, recordedAt);
  }
  if (timeSpan === null) return { durationSec: 0, timeSpan };

  let segmentTotalMs = 0;
  for (const { startedAt, endedAt } of segmentSpans.values()) segmentTotalMs += endedAt - startedAt;
  // The total exceeds the span when tracks overlap, as those of two transmitters do.
  const durationSec = Math.round(Math.min(segmentTotalMs, timeSpan.endedAt - timeSpan.startedAt) / 1000);
  return { durationSec, timeSpan: durationSec === 0 ? null : timeSpan };
}

/** `points` has consecutive segment indexes from 0. */
export function createGpxTrack(points: TrackPoint[]): GpxTrack {
  return {
    points,
    segmentCount: (points.at(-1)?.segmentIndex ?? -1) + 1,
    distanceM: getRouteDistanceM(points),
    ...getTiming(points),
  };
}
