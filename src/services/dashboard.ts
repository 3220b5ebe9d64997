import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';

import { countArchivedBirds } from '../database/birdRepository';
import type { SqlExecutor } from '../database/connection';
import { type BirdWithLastWeight, listBirdsWithLastWeight } from '../database/dashboardQueries';
import { listWeightLogsSince } from '../database/weightLogRepository';
import type { DeviceLocale } from '../models/locale';

export interface WeekDay {
  /** Local midnight. */
  start: number;
  weighedBirdIds: string[];
  /** True when every bird that was in the log on that day was weighed. */
  isComplete: boolean;
}

export interface Dashboard {
  birds: BirdWithLastWeight[];
  archivedBirdCount: number;
  week: WeekDay[];
  weighedTodayBirdIds: string[];
}

/** `today` is local midnight. */
export async function loadDashboard(
  executor: SqlExecutor,
  today: number,
  weekStartsOn: DeviceLocale['weekStartsOn'],
): Promise<Dashboard> {
  const weekStart = startOfWeek(today, { weekStartsOn }).getTime();
  const birds = await listBirdsWithLastWeight(executor);
  const weighIns = await listWeightLogsSince(executor, weekStart);

  const week = Array.from({ length: 7 }, (_, dayIndex): WeekDay => {
    const start = addDays(weekStart, dayIndex).getTime();
    const end = addDays(weekStart, dayIndex + 1).getTime();
    const dayWeighIns = weighIns.filter(({ loggedAt }) => loggedAt >= start && loggedAt < end);
    const weighedBirdIds = birds
      .map(({ id }) => id)
      .filter((id) => dayWeighIns.some(({ birdId }) => birdId === id));
    const isComplete =
      weighedBirdIds.length > 0 &&
      birds.every(({ id, createdAt }) => createdAt >= end || weighedBirdIds.includes(id));
    return { start, weighedBirdIds, isComplete };
  });

  return {
    birds,
    archivedBirdCount: await countArchivedBirds(executor),
    week,
    weighedTodayBirdIds: week.find(({ start }) => start === today)?.weighedBirdIds ?? [],
  };
}
