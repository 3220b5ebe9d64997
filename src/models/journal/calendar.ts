import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { DeviceLocale } from '../locale';

const DAYS_PER_WEEK = 7;
const GRID_WEEK_COUNT = 6;

export function getStartOfNextDay(time: number): number {
  return startOfDay(addDays(time, 1)).getTime();
}

/** Returns the local days of the month that contains `time`. A day excludes its `end`. */
export function listMonthDays(time: number): { start: number; end: number }[] {
  return eachDayOfInterval({ start: startOfMonth(time), end: endOfMonth(time) }).map((day) => ({
    start: day.getTime(),
    end: getStartOfNextDay(day.getTime()),
  }));
}

/** Returns six weeks of days, which cover any month, from the week in which `month` starts. */
export function listGridWeeks(month: number, weekStartsOn: DeviceLocale['weekStartsOn']): number[][] {
  const firstDay = startOfWeek(startOfMonth(month), { weekStartsOn });
  return Array.from({ length: GRID_WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(firstDay, weekIndex * DAYS_PER_WEEK + dayIndex).getTime(),
    ),
  );
}
