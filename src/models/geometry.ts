export interface Coordinate {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getHaversineDistanceM(from: Coordinate, to: Coordinate): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Sums the distances between consecutive points of the same segment. */
export function getRouteDistanceM(points: readonly (Coordinate & { segmentIndex: number })[]): number {
  return points.reduce((distanceM, point, index) => {
    const previous = points[index - 1];
    if (previous?.segmentIndex !== point.segmentIndex) return distanceM;
    return distanceM + getHaversineDistanceM(previous, point);
  }, 0);
}

interface Offset {
  eastM: number;
  northM: number;
}

const METRES_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_M;

/** Maps any longitude, or difference of longitudes, into -180 to 180. */
function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** An equirectangular projection, which is accurate over the few kilometres of a route. */
export function getOffset(origin: Coordinate, point: Coordinate): Offset {
  return {
    eastM: wrapLongitude(point.lon - origin.lon) * METRES_PER_DEGREE * Math.cos(convertToRadians(origin.lat)),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `getOffset`. */
export function applyOffset(origin: Coordinate, { eastM, northM }: Offset): Coordinate {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: wrapLongitude(origin.lon + eastM / (METRES_PER_DEGREE * Math.cos(convertToRadians(origin.lat)))),
  };
}

/** Returns the distance from `point` to the nearest point of the line segment between `start` and `end`. */
export function getDistanceToLineM(point: Coordinate, start: Coordinate, end: Coordinate): number {
  const target = getOffset(start, point);
  const line = getOffset(start, end);
  const squaredLength = line.eastM ** 2 + line.northM ** 2;
  const dotProduct = target.eastM * line.eastM + target.northM * line.northM;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return Math.hypot(target.eastM - fraction * line.eastM, target.northM - fraction * line.northM);
}
