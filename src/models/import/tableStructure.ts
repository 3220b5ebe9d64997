import { hasWeights } from './columns';
import type { Layout } from './detectLayout';
import { isDate } from './parseDate';
import { hasContent, type SheetRow } from './sheet';

export function isRepeatedHeader({ cells }: SheetRow, { headerRow }: Layout): boolean {
  return headerRow !== null && cells.every((cell, index) => cell === headerRow.cells[index]);
}

/** Surplus fields mean that the values may have shifted, unless they are empty and end every row. */
function hasSurplusFields({ cells }: SheetRow, { columns, fieldCount }: Layout): boolean {
  if (cells.length <= columns.length) return false;
  // An unquoted "198,5" pushes digits into a text column.
  const hasShiftedDigits = columns.some(
    ({ role, index }) => (role === 'note' || role === 'food') && /^\d+$/.test(String(cells[index])),
  );
  return hasShiftedDigits || cells.length > fieldCount || cells.slice(columns.length).some(hasContent);
}

/** Returns the indexes of the amounts whose unquoted decimals would land in a note or under a blank title. */
function listSplittableIndexes({ columns, headerRow, isCommaSeparated }: Layout): number[] {
  if (!isCommaSeparated || headerRow === null) return [];
  return columns
    .filter((column) => hasWeights(column) || column.role === 'feed')
    .map(({ index }) => index)
    .filter((index) => {
      const next = columns[index + 1];
      return next?.header.topic === 'note' || (next?.role === 'ignored' && headerRow.cells[index + 1] === '');
    });
}

/** Returns "946,5" if that is how the cells at one of `indexes` and after it read. */
function findSplitNumber({ cells }: SheetRow, indexes: readonly number[]): string | undefined {
  return indexes
    .map((index) => `${cells[index]},${cells[index + 1]}`)
    .find((text) => /^\d+,\d{1,3}$/.test(text));
}

/** True for a row of one cell that names neither a month nor a year. */
function mayNameBird(row: SheetRow | undefined): boolean {
  const [title, otherCell] = row?.cells.filter(hasContent) ?? [];
  if (title === undefined || otherCell !== undefined) return false;
  return !/\d/.test(String(title)) && !isDate(`1 ${title} 2000`);
}

/** Returns the first row of a further table, whose rows may have other columns, units or another bird. */
function findSecondTable(layout: Layout): SheetRow | undefined {
  const { headerRow, dataRows, columns } = layout;
  const dateIndex = columns.findIndex(({ role }) => role === 'date');
  const dateTitle = headerRow?.cells[dateIndex];
  if (!dateTitle) return undefined;
  const hasBirdNames = columns.some(({ role }) => role === 'bird' || role === 'birdWeight');
  const hasNamedSections = !hasBirdNames && mayNameBird(dataRows[0]);
  return dataRows.find((row, index) => {
    if (row.cells[dateIndex] !== dateTitle) return hasNamedSections && index > 0 && mayNameBird(row);
    return !isRepeatedHeader(row, layout) || (!hasBirdNames && mayNameBird(dataRows[index - 1]));
  });
}

/** Returns a function that tells the user why a row does not fit the table, or returns undefined if it fits. */
export function createStructureValidator(layout: Layout): (row: SheetRow) => string | undefined {
  const secondTableLineNumber = findSecondTable(layout)?.lineNumber ?? Infinity;
  const splittableIndexes = listSplittableIndexes(layout);
  return (row) => {
    if (row.lineNumber >= secondTableLineNumber) {
      return `A second table starts at line ${secondTableLineNumber}. Move it to a sheet or file of its own.`;
    }
    if (row.error !== undefined) return row.error;
    if (hasSurplusFields(row, layout)) {
      return `This row has ${row.cells.length} fields, but the header has ${layout.columns.length}. Look for a stray separator.`;
    }
    const splitNumber = findSplitNumber(row, splittableIndexes);
    return (
      splitNumber &&
      `“${splitNumber}” could be one number or two columns. Write the number without a comma, or add a word to the next column.`
    );
  };
}
