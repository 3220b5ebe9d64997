import type { DistanceUnit } from '../settings';
import { METRES_PER_MILE } from '../units';

/** The stored value is `displayed number * scale + offset`. */
export interface DisplayUnit {
  symbol: string;
  scale: number;
  offset: number;
}

/** Stored in degrees Celsius. */
export const TEMPERATURE_UNITS: Record<DistanceUnit, DisplayUnit> = {
  km: { symbol: '°C', scale: 1, offset: 0 },
  mi: { symbol: '°F', scale: 5 / 9, offset: (-32 * 5) / 9 },
};

/** Stored in kilometres per hour. */
export const SPEED_UNITS: Record<DistanceUnit, DisplayUnit> = {
  km: { symbol: 'km/h', scale: 1, offset: 0 },
  mi: { symbol: 'mph', scale: METRES_PER_MILE / 1000, offset: 0 },
};

export function convertToDisplayUnit(storedValue: number, { scale, offset }: DisplayUnit): number {
  return (storedValue - offset) / scale;
}
