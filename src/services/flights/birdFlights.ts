import type { SqlExecutor } from '../../database/connection';
import { listLatestFlights, listQuarryTotals, type QuarryTotals } from '../../database/flightQueries';
import { type FlightPeriod, getPeriodRange, getSeasonYear } from '../../models/flights/season';

const RECENT_FLIGHT_COUNT = 10;

/** Returns the seasons in which the bird flew, newest first. Reads one flight per season. */
async function listSeasonYears(executor: SqlExecutor, birdId: string): Promise<number[]> {
  const seasonYears: number[] = [];
  let range = getPeriodRange('allTime');
  for (;;) {
    const [flight] = await listLatestFlights(executor, birdId, range, 1);
    if (flight === undefined) return seasonYears;
    const seasonYear = getSeasonYear(flight.startedAt);
    seasonYears.push(seasonYear);
    range = { ...range, until: getPeriodRange(seasonYear).since };
  }
}

function addTotals(quarryTotals: readonly QuarryTotals[]) {
  const sumField = (field: Exclude<keyof QuarryTotals, 'quarryType'>) =>
    quarryTotals.reduce((sum, totals) => sum + totals[field], 0);
  return {
    flightCount: sumField('flightCount'),
    outcomeCount: sumField('outcomeCount'),
    killCount: sumField('killCount'),
    durationSec: sumField('durationSec'),
    distanceM: sumField('distanceM'),
  };
}

/** Falls back to the bird's latest season if `requestedPeriod` is null or has no flights. */
export async function loadBirdFlights(
  executor: SqlExecutor,
  birdId: string,
  requestedPeriod: FlightPeriod | null,
) {
  const seasonYears = await listSeasonYears(executor, birdId);
  const periods: FlightPeriod[] = ['allTime', ...seasonYears];
  const period = periods.find((candidate) => candidate === requestedPeriod) ?? seasonYears[0] ?? 'allTime';
  const range = getPeriodRange(period);
  const quarryTotals = await listQuarryTotals(executor, birdId, range);
  return {
    periods,
    period,
    totals: addTotals(quarryTotals),
    headCounts: quarryTotals.filter(({ killCount }) => killCount > 0),
    recentFlights: await listLatestFlights(executor, birdId, range, RECENT_FLIGHT_COUNT),
  };
}

export type BirdFlights = Awaited<ReturnType<typeof loadBirdFlights>>;
