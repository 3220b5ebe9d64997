import { type Cell, isBlankCell, normalizeCell, type SheetRow } from './sheet';

/** The titles and data rows of a sheet. */
interface Table {
  titles: string[];
  rows: SheetRow[];
}

/** Day, month and year. */
const DATE_PART_PATTERNS = [/^(day|tag|jour)$/, /^(month|monat|mois)$/, /^(year|jahr|annee)$/];

/** Columns that complete the value to their left, and what follows their own value. */
const SUFFIX_COLUMNS = [
  { titlePattern: /^(am\W*pm|fractions?)$/, denominator: '' },
  { titlePattern: /^(eighths|8ths)$/, denominator: '/8' },
  { titlePattern: /^(dr|drams?|sixteenths|16ths)$/, denominator: '/16' },
];

/** Stores the result of `join` in the first of `indexes` and empties the others, unless it returns null. */
function joinColumns(
  { titles, rows }: Table,
  indexes: number[],
  join: (parts: Cell[]) => string | null,
): Table {
  function replaceParts<Value extends Cell>(values: Value[], joined: string) {
    return values.map((value, index) =>
      index === indexes[0] ? joined : indexes.includes(index) ? '' : value,
    );
  }
  return {
    titles: replaceParts(titles, titles[indexes[0] ?? 0] ?? ''),
    rows: rows.map((row) => {
      const joined = join(indexes.map((index) => row.cells[index] ?? ''));
      return joined === null ? row : { ...row, cells: replaceParts(row.cells, joined) };
    }),
  };
}

function joinDateParts(table: Table): Table {
  const keys = table.titles.map(normalizeCell);
  const indexes = DATE_PART_PATTERNS.map((pattern) => keys.findIndex((key) => pattern.test(key)));
  if (indexes.includes(-1) || keys.includes('date') || keys.includes('datum')) return table;
  return joinColumns(table, indexes, ([day, month, year]) =>
    /^\d\d?\.?$/.test(String(day)) ? `${String(year).replace(/^\d\d$/, '20$&')}-${month}-${day}` : null,
  );
}

function joinSuffix(table: Table, title: string, index: number): Table {
  const suffixColumn = SUFFIX_COLUMNS.find(({ titlePattern }) => titlePattern.test(normalizeCell(title)));
  const hasValueToComplete = /\b(time|oz|ozs|ounces?)\b/i.test(table.titles[index - 1] ?? '');
  if (suffixColumn === undefined || !hasValueToComplete) return table;
  return joinColumns(table, [index - 1, index], ([value = '', suffix = '']) => {
    if (isBlankCell(suffix) || Number(suffix) === 0) return String(value);
    const joined = `${value} ${suffix}${suffixColumn.denominator}`.trim();
    // Without a number, the row is a repeated header or has no time.
    return /\d/.test(`${value}${suffix}`) ? joined : null;
  });
}

/** Joins values that span columns: day, month and year; a time and AM/PM; ounces and their fraction. */
export function joinSplitColumns(table: Table): Table {
  return table.titles.reduce(joinSuffix, joinDateParts(table));
}
