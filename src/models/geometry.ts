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
