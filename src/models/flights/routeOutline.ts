import { type Coordinate, getHaversineDistanceM } from '../geometry';

export interface OutlinePoint extends Coordinate {
  segmentIndex: number;
}

/** A route reduced for drawing, so that the cost of a frame does not grow with the route. */
export interface RouteOutline {
  /** Includes the route's first and last points. */
  points: readonly OutlinePoint[];
  /** The minimum distance between `points`, the last one excepted. */
  spacingM: number;
}

export const MAX_OUTLINE_POINT_COUNT = 800;
export const EMPTY_OUTLINE: RouteOutline = { points: [], spacingM: 0 };

const FIRST_SPACING_M = 5;
const SPACING_GROWTH_FACTOR = 1.5;

/** Replaces the last of `points` if that one is within `spacingM` of its predecessor. */
function appendPoint(points: OutlinePoint[], point: OutlinePoint, spacingM: number): void {
  const previous = points[points.length - 2];
  const last = points[points.length - 1];
  if (previous && last && getHaversineDistanceM(previous, last) < spacingM) points.pop();
  points.push(point);
}

/** Appends `newPoints`, and widens the spacing whenever there are more than MAX_OUTLINE_POINT_COUNT. */
export function extendOutline(outline: RouteOutline, newPoints: readonly OutlinePoint[]): RouteOutline {
  if (newPoints.length === 0) return outline;
  let points = [...outline.points];
  let { spacingM } = outline;
  for (const newPoint of newPoints) {
    appendPoint(points, newPoint, spacingM);
    while (points.length > MAX_OUTLINE_POINT_COUNT) {
      const densePoints = points;
      spacingM = Math.max(FIRST_SPACING_M, spacingM * SPACING_GROWTH_FACTOR);
      points = [];
      for (const point of densePoints) appendPoint(points, point, spacingM);
    }
  }
  return { points, spacingM };
}

export function splitSegments(points: readonly OutlinePoint[]): OutlinePoint[][] {
  const segments: OutlinePoint[][] = [];
  for (const point of points) {
    const segment = segments[segments.length - 1];
    if (segment?.[0]?.segmentIndex === point.segmentIndex) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}
