import type { Coordinate } from '../models/geometry';

export interface RouteMapProps {
  segments: readonly (readonly Coordinate[])[];
  /** A live map follows the last point; a static one fits the route and marks both ends. */
  isLive: boolean;
}
