import { type Column, findColumn, hasWeights } from './columns';
import { type AmountUnit, parseBareNumber } from './parseAmount';
import { type DateOrder, parseDate, type ParsedDate } from './parseDate';
import { type DecimalSeparator, findDecimalSeparator } from './parseNumber';
import { type Cell, isBlankCell, type SheetRow } from './sheet';

/** The user's answers to what a file leaves open. */
export interface FormatAnswers {
  dateOrder?: DateOrder;
  feedUnit?: AmountUnit;
  weightUnit?: AmountUnit;
}

/** How to read the values that do not describe themselves. */
export interface SheetFormat {
  dateOrder: DateOrder;
  weightUnit: AmountUnit | null;
  feedUnit: AmountUnit | null;
  decimalSeparator: DecimalSeparator | null;
}

export type FormatQuestion = keyof FormatAnswers;

const FORMAT_QUESTIONS: readonly FormatQuestion[] = ['dateOrder', 'feedUnit', 'weightUnit'];

/** What a sheet's values prove about their own format. */
export interface FormatEvidence {
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator | null;
  /** For each open question, the first cell whose value depends on the answer. */
  ambiguousCells: Partial<Record<FormatQuestion, Cell>>;
}

/** A date that starts with its year has no order to settle. */
const YEAR_FIRST_PATTERN = /^\d{4}/;
const SHORT_DATE_PATTERN = /^\d\d\D\d\d\D\d\d(?!\d)/;

function getSoleItem<Item>(items: readonly Item[]): Item | null {
  return items.length === 1 ? (items[0] ?? null) : null;
}

/** Read with the day first, "24-10-13", "24-10-14" and so on are one day of the month in successive years. */
function mayStartWithYear(dayFirstDates: readonly ParsedDate[]): boolean {
  const countDistinct = (field: 'day' | 'year') => new Set(dayFirstDates.map((date) => date[field])).size;
  return countDistinct('year') > countDistinct('day');
}

/** Accumulates evidence row by row, so that the caller can yield between rows. */
export function createEvidenceCollector(columns: readonly Column[]) {
  const dateColumn = findColumn(columns, 'date');
  const unitColumn = findColumn(columns, 'unit');
  const hasPoundsColumn = columns.some(({ role }) => role === 'pounds');
  const amountColumns = columns.filter((column) => hasWeights(column) || column.role === 'feed');

  const inspectedDates = new Set<Cell>();
  const shortDayFirstDates: ParsedDate[] = [];
  const cellsByProvenOrder = new Map<DateOrder, Cell>();
  const decimalSeparators = new Set<DecimalSeparator>();
  const ambiguousCells: FormatEvidence['ambiguousCells'] = {};

  function inspectDate(cell: Cell) {
    if (YEAR_FIRST_PATTERN.test(String(cell)) || inspectedDates.has(cell)) return;
    inspectedDates.add(cell);
    const dayFirst = parseDate(cell, 'dmy');
    const monthFirst = parseDate(cell, 'mdy');
    if (dayFirst?.month === monthFirst?.month) return;
    if (dayFirst && SHORT_DATE_PATTERN.test(String(cell))) shortDayFirstDates.push(dayFirst);
    const order = dayFirst ? 'dmy' : 'mdy';
    if (dayFirst && monthFirst) ambiguousCells.dateOrder ??= cell;
    else if (!cellsByProvenOrder.has(order)) cellsByProvenOrder.set(order, cell);
  }

  function inspectAmount(cell: Cell, question: FormatQuestion, hasUnit: boolean) {
    const separator = typeof cell === 'string' ? findDecimalSeparator(cell) : undefined;
    if (separator) decimalSeparators.add(separator);
    if (!hasUnit && !(question in ambiguousCells) && parseBareNumber(cell)?.value) {
      ambiguousCells[question] = cell;
    }
  }

  function inspectRow({ cells }: SheetRow): void {
    if (dateColumn) inspectDate(cells[dateColumn.index] ?? '');
    const hasRowUnit = hasPoundsColumn || (unitColumn && !isBlankCell(cells[unitColumn.index] ?? ''));
    for (const { index, role, header } of amountColumns) {
      if (role === 'feed') inspectAmount(cells[index] ?? '', 'feedUnit', header.unit !== null);
      else inspectAmount(cells[index] ?? '', 'weightUnit', hasRowUnit || header.unit !== null);
    }
  }

  function getEvidence(): FormatEvidence {
    const provenOrders = [...cellsByProvenOrder.keys()];
    const titledOrder = dateColumn?.header.dateOrder ?? null;
    // A date with a two-digit year first is valid in another order too, so it proves nothing.
    const provesNothing =
      provenOrders.length === 0 || titledOrder === 'ymd' || mayStartWithYear(shortDayFirstDates);
    const dateOrder = provesNothing ? titledOrder : getSoleItem(provenOrders);
    // Dates in both orders settle nothing, even if none of them is ambiguous by itself.
    const ambiguousDate = ambiguousCells.dateOrder ?? cellsByProvenOrder.get('dmy');
    return {
      dateOrder,
      decimalSeparator: getSoleItem([...decimalSeparators]),
      ambiguousCells: { ...ambiguousCells, dateOrder: dateOrder === null ? ambiguousDate : undefined },
    };
  }

  return { inspectRow, getEvidence };
}

export function listOpenQuestions(
  ambiguousCells: FormatEvidence['ambiguousCells'],
  answers: FormatAnswers,
): FormatQuestion[] {
  return FORMAT_QUESTIONS.filter(
    (question) => ambiguousCells[question] !== undefined && answers[question] === undefined,
  );
}
