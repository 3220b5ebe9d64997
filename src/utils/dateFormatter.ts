import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { DeviceLocale } from '../models/locale';

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `today` is any timestamp on the current day. A formatter keeps the time zone of its first use. */
export function createDateFormatter(locale: DeviceLocale, today: number) {
  function createFormat(options: Intl.DateTimeFormatOptions): (timestamp: number) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (timestamp) => {
      format ??= new Intl.DateTimeFormat(locale.languageTag, options);
      return format.format(timestamp);
    };
  }

  function createTimeFormat() {
    if (locale.uses24HourClock === null) return createFormat({ timeStyle: 'short' });
    if (locale.uses24HourClock) return createFormat({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
    return createFormat({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
  }

  const formatTime = createTimeFormat();
  const formatDayMonth = createFormat({ day: 'numeric', month: 'short' });
  const formatDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatWeekdayDate = createFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatFullDate = createFormat({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });

  function getRelativeDayLabel(timestamp: number): string | undefined {
    return RELATIVE_DAY_LABELS[differenceInCalendarDays(timestamp, today)];
  }

  /** "Today", "14 Jan" or "14 Jan 2025". */
  function formatDay(timestamp: number): string {
    const formatAbsoluteDay = isSameYear(timestamp, today) ? formatDayMonth : formatDate;
    return getRelativeDayLabel(timestamp) ?? formatAbsoluteDay(timestamp);
  }

  /** "Thursday 14 January", with the year unless it is the current one. */
  function formatLongDate(timestamp: number): string {
    return isSameYear(timestamp, today) ? formatWeekdayDate(timestamp) : formatFullDate(timestamp);
  }

  return {
    formatTime,
    formatDayMonth,
    formatDate,
    formatDay,
    formatLongDate,
    formatMonthYear: createFormat({ month: 'long', year: 'numeric' }),
    formatShortMonth: createFormat({ month: 'short' }),
    formatShortMonthYear: createFormat({ month: 'short', year: 'numeric' }),
    formatWeekdayInitial: createFormat({ weekday: 'narrow' }),
    formatDayHeading: (timestamp: number) => getRelativeDayLabel(timestamp) ?? formatLongDate(timestamp),
    formatDayAndTime: (timestamp: number) => `${formatDay(timestamp)}, ${formatTime(timestamp)}`,
  };
}
