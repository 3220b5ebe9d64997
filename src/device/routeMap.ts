import type { Coordinate } from '../models/geometry';

export interface RouteMapProps {
  /** Holds at least one point. */
  segments: readonly (readonly Coordinate[])[];
  /** A live map marks the last point as the current position; a static one marks it as the end. */
  isLive: boolean;
}
