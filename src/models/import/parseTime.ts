import { type Cell, normalizeCell } from './sheet';

export const SECONDS_PER_DAY = 86_400;

const CLOCK_PATTERN =
  /^(\d{1,2})(?:(?:[:.]| ?h)? ?(\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|(h|hrs?|hours|uhr))?$/;
/** Two decimals or fewer would be a clock time: "0.30". */
const DAY_FRACTION_PATTERN = /^0[.,](?:\d{3,}|5|75)$/;
const NAMED_TIMES = new Map([
  ['noon', SECONDS_PER_DAY / 2],
  ['midday', SECONDS_PER_DAY / 2],
  ['midnight', 0],
]);

/** Converts a spreadsheet time, which is a fraction of a day, to seconds since midnight. */
export function convertDayFraction(fraction: number): number {
  return Math.min(Math.round(fraction * SECONDS_PER_DAY), SECONDS_PER_DAY - 1);
}

function parseClockTime(text: string): number | null {
  const [, hourText, minuteText, secondText = 0, meridiem, hourSuffix] = CLOCK_PATTERN.exec(text) ?? [];
  if ((minuteText ?? meridiem ?? hourSuffix) === undefined) return null;

  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText);
  const contradictsMeridiem = (meridiem === 'a' && hour > 12) || (meridiem === 'p' && hour === 0);
  if (hour > 23 || minute > 59 || second > 59 || contradictsMeridiem) return null;

  const hourOfDay = meridiem === undefined ? hour : (hour % 12) + (meridiem === 'p' ? 12 : 0);
  return hourOfDay * 3600 + minute * 60 + second;
}

/** Returns seconds since midnight for "14:10", "14.10", "14h10", "1410", "2:10 pm", "2pm" or a day fraction. */
export function parseTime(cell: Cell): number | null {
  if (typeof cell === 'number' && cell >= 0 && cell < 1) return convertDayFraction(cell);
  const text = normalizeCell(cell);
  if (DAY_FRACTION_PATTERN.test(text)) return convertDayFraction(Number(text.replace(',', '.')));
  return NAMED_TIMES.get(text) ?? parseClockTime(text);
}
