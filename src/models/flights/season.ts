/** From `since`, inclusive, to `until`, exclusive. */
export interface TimeRange {
  since: number;
  until: number;
}

/** A season, named by the year in which it starts, or all time. */
export type FlightPeriod = number | 'allTime';

/** July, in the molt, so that a northern hunting season is never split. */
const SEASON_START_MONTH_INDEX = 6;

export function getSeasonYear(timestamp: number): number {
  const date = new Date(timestamp);
  return date.getFullYear() - (date.getMonth() < SEASON_START_MONTH_INDEX ? 1 : 0);
}

export function getPeriodRange(period: FlightPeriod): TimeRange {
  if (period === 'allTime') return { since: Number.MIN_SAFE_INTEGER, until: Number.MAX_SAFE_INTEGER };
  return {
    since: new Date(period, SEASON_START_MONTH_INDEX).getTime(),
    until: new Date(period + 1, SEASON_START_MONTH_INDEX).getTime(),
  };
}

/** "2026–27". */
export function formatSeason(seasonYear: number): string {
  return `${seasonYear}–${String(seasonYear + 1).slice(-2)}`;
}
