import { SERIAL_EPOCH } from '../serialDate';

import { convertDayFraction, parseTime, SECONDS_PER_DAY } from './parseTime';
import { type Cell, normalizeCell } from './sheet';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
/** 'ymd' is for a two-digit year: "26-10-13". */
export type DateOrder = (typeof DATE_ORDERS)[number] | 'ymd';

export interface ParsedDate {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
  /** Null when the cell has no time. */
  secondOfDay: number | null;
  /** Null is the local time zone. */
  utcOffsetMinutes: number | null;
}

/** English, French, German, Spanish, Italian and Dutch, without accents. */
const MONTH_NAMES = [
  'january janvier januar enero gennaio januari',
  'february fevrier februar febrero febbraio februari',
  'march mars marz mrz marzo maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio mei',
  'june juin juni junio giugno',
  'july juillet juli julio luglio',
  'august aout agosto augustus',
  'september septembre septiembre settembre',
  'october octobre oktober octubre ottobre',
  'november novembre noviembre',
  'december decembre dezember diciembre dicembre',
].map((names) => names.split(' '));

const WEEKDAY_PATTERN = /\(?\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\b\)?[.,]*/;
const FILLER_PATTERN = /(\d)(?:st|nd|rd|th|er)\b|\b(?:of|de|at|um|le)\b|\ba (?=\d)/g;
/** German and French. "mar" is also a month. */
const LEADING_WEEKDAY_PATTERN =
  /^(?:mo|di|mi|do|fr|sa|so|\w+tag|mittwoch|lun|mar|mer|jeu|ven|sam|dim|\w+di|dimanche)[., ]+/;
/** Three numbers or words, then the rest of the cell. */
const DATE_PATTERN =
  /^(\d{1,4}(?!\d)|[a-z]{3,})[-/.,年 ]*(\d{1,2}(?!\d)|[a-z]{3,})[-/.,月'’ ]*(\d{1,4})(?![\d:])[.日]?(?:(?:t|[-,@ ]+)(.+))?$/;
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[.,]0+|[t ](.+))?$/;
/** Spreadsheet serial numbers from 1954 to 2091, which no valid weight resembles. */
const SERIAL_PATTERN = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const ZONE_PATTERN = /^(.*:.*?) ?(?:z|utc|gmt|(?:utc|gmt)?([+-])(1[0-4]|0?\d):?([0-5]\d)?)$/;

const CENTURY_PIVOT_YEAR = 50;

/** Accepts a number, or any prefix of a name that fits one month only. Returns NaN otherwise. */
function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(text)) ? [index + 1] : [],
  );
  return months.length === 1 ? Number(months[0]) : NaN;
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 2) return year + (year < CENTURY_PIVOT_YEAR ? 2000 : 1900);
  return text.length === 4 ? year : NaN;
}

function createDate(yearText: string, monthText: string, dayText: string, timeText = ''): ParsedDate | null {
  const year = parseYear(yearText);
  const month = parseMonth(monthText);
  const day = Number(dayText);
  const calendarDate = new Date(Date.UTC(year, month - 1, day));
  if (calendarDate.getUTCFullYear() !== year || calendarDate.getUTCMonth() !== month - 1) return null;
  if (timeText === '') return { year, month, day, secondOfDay: null, utcOffsetMinutes: null };

  const [zone, clockText = timeText, sign, hours = 0, minutes = 0] = ZONE_PATTERN.exec(timeText) ?? [];
  const secondOfDay = parseTime(clockText);
  if (secondOfDay === null) return null;
  const offsetMinutes = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return { year, month, day, secondOfDay, utcOffsetMinutes: zone === undefined ? null : offsetMinutes };
}

function convertSerialDate(serial: number): ParsedDate {
  const date = new Date(SERIAL_EPOCH + Math.floor(serial) * SECONDS_PER_DAY * 1000);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    secondOfDay: Number.isInteger(serial) ? null : convertDayFraction(serial % 1),
    utcOffsetMinutes: null,
  };
}

function parseDateText(text: string, order: DateOrder): ParsedDate | null {
  if (SERIAL_PATTERN.test(text)) return convertSerialDate(Number(text.replace(',', '.')));

  const [, first, second, third, timeText] = COMPACT_PATTERN.exec(text) ?? DATE_PATTERN.exec(text) ?? [];
  if (first === undefined || second === undefined || third === undefined) return null;
  if (order === 'ymd' || /^\d{4}$/.test(first)) return createDate(first, second, third, timeText);

  const isMonthFirst = /^[a-z]/.test(first) || (order === 'mdy' && /^\d/.test(second));
  return isMonthFirst
    ? createDate(third, first, second, timeText)
    : createDate(third, second, first, timeText);
}

/** Parses a date with an optional time. `order` applies only to a date such as "03/04/2026". */
export function parseDate(cell: Cell, order: DateOrder): ParsedDate | null {
  const text = normalizeCell(cell).replace(WEEKDAY_PATTERN, '').replace(FILLER_PATTERN, '$1').trim();
  const dateText = text.replace(LEADING_WEEKDAY_PATTERN, '');
  return parseDateText(dateText, order) ?? (dateText === text ? null : parseDateText(text, order));
}

export function isDate(cell: Cell): boolean {
  return DATE_ORDERS.some((order) => parseDate(cell, order) !== null);
}

/** A null `secondOfDay` is local noon, or `now` if that is earlier on the same day. */
export function convertToTimestamp(date: ParsedDate, secondOfDay: number | null, now: number): number {
  const { year, month, day, utcOffsetMinutes } = date;
  if (secondOfDay === null) {
    const noon = new Date(year, month - 1, day, 12).getTime();
    return noon > now && new Date(year, month - 1, day).getTime() <= now ? now : noon;
  }
  if (utcOffsetMinutes !== null) return Date.UTC(year, month - 1, day, 0, -utcOffsetMinutes, secondOfDay);
  return new Date(year, month - 1, day, 0, 0, secondOfDay).getTime();
}
