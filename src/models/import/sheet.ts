/** Trimmed text, or the value of an XLSX number cell. An XLSX date or time is ISO text. */
export type Cell = string | number;

export interface SheetRow {
  /** The first line of a CSV record, or the row number in a workbook. Starts at 1. */
  lineNumber: number;
  cells: Cell[];
  /** Set when the record could not be split into cells. */
  error?: string;
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** In such a file, an unquoted decimal comma splits a number. */
  isCommaSeparated?: boolean;
  /** Omits blank rows. */
  rows: SheetRow[];
}

const PLACEHOLDER_PATTERN = /^(?:[-–—?.]*|n\/?a)$/i;
const NON_ASCII_PATTERN = /[^ -~]/;
const FRACTION_START_PATTERN = /[¼-¾⅐-⅞]|[¹²³⁰-⁹]+/g;
const ARABIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;

/** True for an empty cell, and for what people type in place of a value: "-", "?" or "n/a". */
export function isBlankCell(cell: Cell): boolean {
  return typeof cell === 'string' && PLACEHOLDER_PATTERN.test(cell);
}

export function hasContent(cell: Cell): boolean {
  return cell !== '';
}

function foldToAscii(text: string): string {
  return (
    text
      // Without the space, "33¼" would decompose to "331/4".
      .replace(FRACTION_START_PATTERN, ' $&')
      .normalize('NFKD')
      .replace(/[\u0300-\u036f\u200b-\u200f\ufeff]/g, '')
      .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/⁄/g, '/')
      .replace(/[−–]/g, '-')
  );
}

/** Returns lower-case text with ASCII digits and fractions, single spaces and no accents. */
export function normalizeCell(cell: Cell): string {
  const text = String(cell);
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldToAscii(text) : text;
  return foldedText.replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Builds a lookup from each space-separated word to its key. */
export function indexWords<Key extends string>(wordsByKey: Record<Key, string>): Map<string, Key> {
  const entries = Object.entries(wordsByKey) as [Key, string][];
  return new Map(entries.flatMap(([key, words]) => words.split(' ').map((word) => [word, key] as const)));
}
