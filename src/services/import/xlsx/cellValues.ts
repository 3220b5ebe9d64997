import { UNITS_BY_WORD } from '../../../models/import/parseAmount';
import { SECONDS_PER_DAY } from '../../../models/import/parseTime';
import type { Cell } from '../../../models/import/sheet';
import { SERIAL_EPOCH } from '../../../models/serialDate';

/** What a number format adds to a cell's value. */
export interface CellStyle {
  isDate: boolean;
  /** The unit that a format such as `0" g"` displays. */
  unit: string | undefined;
}

/** What a workbook's cells refer to. */
export interface WorkbookTables {
  sharedStrings: string[];
  /** By style index. */
  styles: CellStyle[];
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
/** One number, then one word. A comma after the digits would display the value divided by 1,000. */
const UNIT_FORMAT_PATTERN = /^(?:general|[#0?,./ ]*[#0?](?:\/\d+)?) *([a-z]+)\.? *(?:;|$)/;

const SERIAL_EPOCH_1904 = Date.UTC(1904, 0, 1);
/** 31 December 9999. */
const MAX_SERIAL = 2_958_465;
/** Excel keeps 15 significant digits; the rest is binary noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function isDateFormat(formatId: number, formatCode: string | undefined): boolean {
  if (formatCode === undefined)
    return DATE_FORMAT_ID_RANGES.some(([min, max]) => formatId >= min && formatId <= max);
  const tokens = formatCode.replace(FORMAT_LITERAL_PATTERN, '');
  return /[dmyhs]/i.test(tokens) && !/[0#?]/.test(tokens);
}

export function parseNumberFormat(formatId: number, formatCode: string | undefined): CellStyle {
  const [, word = ''] = UNIT_FORMAT_PATTERN.exec(formatCode?.replace(/["\\]/g, '').toLowerCase() ?? '') ?? [];
  return { isDate: isDateFormat(formatId, formatCode), unit: UNITS_BY_WORD.get(word) };
}

/** Decodes "_x000D_", which is how XLSX text holds a character that XML cannot. */
export function decodeXlsxText(text: string): string {
  return text.replace(/_x([0-9a-f]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** Returns "2026-10-13 14:10", "2026-10-13" for midnight, or "14:10" for a serial number below 1. */
function formatSerialDate(serial: number, uses1904Dates: boolean): string {
  const offsetMs = Math.round(serial * SECONDS_PER_DAY) * 1000;
  const isoText = new Date((uses1904Dates ? SERIAL_EPOCH_1904 : SERIAL_EPOCH) + offsetMs).toISOString();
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
  const style = tables.styles[styleIndex];
  if (style?.isDate && value >= 0 && value <= MAX_SERIAL)
    return formatSerialDate(value, tables.uses1904Dates);
  const roundedValue = Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return style?.unit ? `${roundedValue} ${style.unit}` : roundedValue;
}
