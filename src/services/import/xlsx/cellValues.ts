import { SECONDS_PER_DAY } from '../../../models/import/parseTime';
import type { Cell } from '../../../models/import/sheet';

/** What a workbook's cells refer to. */
export interface WorkbookTables {
  sharedStrings: string[];
  /** By style index. */
  isDateStyle: boolean[];
  uses1904Dates: boolean;
}

/** The number format ids that ECMA-376 reserves for dates and times. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;
/** Quoted and escaped text, padding, colours and locales, and fractions of a second. */
const FORMAT_LITERAL_PATTERN = /"[^"]*"|[\\_*].|\[[^\]]*\]|\.0+/g;

const EPOCH_1900 = Date.UTC(1899, 11, 30);
const EPOCH_1904 = Date.UTC(1904, 0, 1);
/** 31 December 9999. */
const MAX_SERIAL = 2_958_465;
/** Excel keeps 15 significant digits; the rest is binary noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

export function isDateFormat(formatId: number, formatCode: string | undefined): boolean {
  if (formatCode === undefined)
    return DATE_FORMAT_ID_RANGES.some(([min, max]) => formatId >= min && formatId <= max);
  const tokens = formatCode.replace(FORMAT_LITERAL_PATTERN, '');
  return /[dmyhs]/i.test(tokens) && !/[0#?]/.test(tokens);
}

/** Decodes "_x000D_", which is how XLSX text holds a character that XML cannot. */
export function decodeXlsxText(text: string): string {
  return text.replace(/_x([0-9a-f]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** Returns "2026-10-13 14:10", "2026-10-13" for midnight, or "14:10" for a serial number below 1. */
function formatSerialDate(serial: number, uses1904Dates: boolean): string {
  const offsetMs = Math.round(serial * SECONDS_PER_DAY) * 1000;
  const isoText = new Date((uses1904Dates ? EPOCH_1904 : EPOCH_1900) + offsetMs).toISOString();
  const timeText = isoText.slice(11, 19).replace(/:00$/, '');
  if (serial < 1) return timeText;
  return timeText === '00:00' ? isoText.slice(0, 10) : `${isoText.slice(0, 10)} ${timeText}`;
}

/** `type` and `styleIndex` are the cell's `t` and `s` attributes. */
export function convertCellValue(
  text: string,
  type: string,
  styleIndex: number,
  tables: WorkbookTables,
): Cell {
  if (text === '') return '';
  if (type === 's') return tables.sharedStrings[Number(text)] ?? '';
  if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
  // An ISO date cell is a clock time, whether or not it ends in "Z".
  if (type === 'd') return text.replace(/(?:T00:00:00(?:\.0+)?)?Z?$/, '');
  // Text, or an error such as "#DIV/0!".
  if (type !== 'n') return decodeXlsxText(text).trim();

  const value = Number(text);
  const isDate = tables.isDateStyle[styleIndex] && value >= 0 && value <= MAX_SERIAL;
  return isDate
    ? formatSerialDate(value, tables.uses1904Dates)
    : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
