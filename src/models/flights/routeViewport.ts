import { applyOffset, type Coordinate, getOffset } from '../geometry';
import type { DistanceUnit } from '../settings';
import { METRES_PER_MILE } from '../units';

export interface RouteViewport {
  center: Coordinate;
  widthM: number;
  heightM: number;
}

/** Keeps a route of one point, or a straight one, at a useful scale. */
const MIN_SPAN_M = 120;

/** Returns the smallest area that holds `points`, or null if there are none. */
export function getRouteViewport(points: readonly Coordinate[]): RouteViewport | null {
  const [origin] = points;
  if (origin === undefined) return null;
  let [westM, eastM, southM, northM] = [0, 0, 0, 0];
  for (const point of points) {
    const offset = getOffset(origin, point);
    westM = Math.min(westM, offset.eastM);
    eastM = Math.max(eastM, offset.eastM);
    southM = Math.min(southM, offset.northM);
    northM = Math.max(northM, offset.northM);
  }
  return {
    center: applyOffset(origin, { eastM: (westM + eastM) / 2, northM: (southM + northM) / 2 }),
    widthM: Math.max(MIN_SPAN_M, eastM - westM),
    heightM: Math.max(MIN_SPAN_M, northM - southM),
  };
}

const SCALE_UNITS = {
  km: { short: { symbol: 'm', lengthM: 1 }, long: { symbol: 'km', lengthM: 1000 } },
  mi: { short: { symbol: 'yd', lengthM: 0.9144 }, long: { symbol: 'mi', lengthM: METRES_PER_MILE } },
};

/** Returns the longest bar of 1, 2 or 5 times a power of ten units that is at most `maxLengthM`. */
export function getScaleBar(maxLengthM: number, distanceUnit: DistanceUnit) {
  const { short, long } = SCALE_UNITS[distanceUnit];
  const unit = maxLengthM >= long.lengthM ? long : short;
  const maxCount = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const count = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxCount) ?? 1);
  return { lengthM: count * unit.lengthM, label: `${count} ${unit.symbol}` };
}
