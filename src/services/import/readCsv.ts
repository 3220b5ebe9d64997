import { parse, type Parser, type ParseResult } from 'papaparse';

import { MAX_PREAMBLE_ROW_COUNT } from '../../models/import/detectLayout';
import { isDate } from '../../models/import/parseDate';
import { hasContent, type Sheet, type SheetRow } from '../../models/import/sheet';
import { unescapeSpreadsheetText } from '../../models/spreadsheetText';
import { createProgressReporter, type ProgressListener } from '../bulkJob';

import { assertColumnCount, assertRowCount } from './limits';

/** In order of precedence: a decimal comma makes a semicolon file look comma-separated too. */
const DELIMITERS = ['\t', ';', ','];
/** Excel's "sep=;" on the first line. */
const DELIMITER_HINT_PATTERN = /^"?sep=([\t;,|])"?(?=[\r\n])/i;
const LINE_BREAK_PATTERN = /\r\n?|\n/g;

const DETECTION_LENGTH = 8192;
const CHUNK_LENGTH = 128 * 1024;

/** Outside quoted fields, converts every line end to LF and drops the spaces before an opening quote. */
function normalizeRecords(text: string, delimiter: string): string {
  if (!text.includes('\r') && !text.includes(' "')) return text;
  const pattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")|\\r\\n?`, 'gm');
  return text.replace(pattern, (_, start?: string, field?: string) => (field ? start + field : '\n'));
}

/** Prefers the delimiter that isolates the most dates, then the one that splits the most rows. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const prefix = normalizeRecords(text.slice(0, DETECTION_LENGTH), delimiter);
    const { data } = parse<string[]>(prefix, { delimiter, newline: '\n', preview: MAX_PREAMBLE_ROW_COUNT });
    const splitRows = data.filter((cells) => cells.length > 1);
    return splitRows.filter((cells) => cells.some(isDate)).length * data.length + splitRows.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function countLines(fields: readonly string[]): number {
  let lineCount = 1;
  for (const field of fields) {
    if (field.includes('\n') || field.includes('\r'))
      lineCount += field.match(LINE_BREAK_PATTERN)?.length ?? 0;
  }
  return lineCount;
}

function describeQuoteError(lineCount: number): string {
  const consequence = lineCount > 1 ? ', so the lines after it up to the next one were not read' : '';
  return `A quotation mark is out of place${consequence}. Remove it, or save the file again from a spreadsheet.`;
}

/** Parses in chunks, and awaits `onChunk` between them. */
function parseInChunks(
  text: string,
  delimiter: string,
  onChunk: (result: ParseResult<string[]>) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // Papa Parse's own detection of the delimiter and the newline is quadratic on Hermes.
    parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: ParseResult<string[]>, parser: Parser) {
        parser.pause();
        onChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
}

export async function readCsv(fileText: string, onProgress?: ProgressListener): Promise<Sheet> {
  const [hint = '', hintedDelimiter] = DELIMITER_HINT_PATTERN.exec(fileText) ?? [];
  const delimiter = hintedDelimiter ?? detectDelimiter(fileText);
  const text = normalizeRecords(fileText.slice(hint.length), delimiter).replaceAll('\0', '');
  const reportProgress = createProgressReporter(onProgress);
  const rows: SheetRow[] = [];
  let lineNumber = 1;

  await parseInChunks(text, delimiter, async ({ data, errors, meta }) => {
    const malformedIndexes = new Set(errors.map(({ row }) => row));
    data.forEach((fields, index) => {
      const lineCount = countLines(fields);
      const cells = fields.map((field) => unescapeSpreadsheetText(field.trim()));
      if (malformedIndexes.has(index)) rows.push({ lineNumber, cells, error: describeQuoteError(lineCount) });
      else if (cells.some(hasContent)) rows.push({ lineNumber, cells });
      assertColumnCount(cells.length);
      lineNumber += lineCount;
    });
    assertRowCount(rows.length - MAX_PREAMBLE_ROW_COUNT);
    await reportProgress(meta.cursor / text.length);
  });
  return { name: null, isCommaSeparated: delimiter === ',', rows };
}
