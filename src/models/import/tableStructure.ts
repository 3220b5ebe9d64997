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

/** True for a row of one cell that names neither a month nor a year. */
function mayNameBird(row: SheetRow | undefined): boolean {
  const [title, otherCell] = row?.cells.filter(hasContent) ?? [];
  if (title === undefined || otherCell !== undefined) return false;
  return !/\d/.test(String(title)) && !isDate(`1 ${title} 2000`);
}

/** Returns the header of a further table, whose rows may have other columns, units or another bird. */
function findSecondHeader(layout: Layout): SheetRow | undefined {
  const { headerRow, dataRows, columns } = layout;
  const dateIndex = columns.findIndex(({ role }) => role === 'date');
  const dateTitle = headerRow?.cells[dateIndex];
  if (!dateTitle) return undefined;
  const hasBirdNames = columns.some(({ role }) => role === 'bird' || role === 'birdWeight');
  return dataRows.find(
    (row, index) =>
      row.cells[dateIndex] === dateTitle &&
      (!isRepeatedHeader(row, layout) || (!hasBirdNames && mayNameBird(dataRows[index - 1]))),
  );
}

/** Returns a function that tells the user why a row does not fit the table, or returns undefined if it fits. */
export function createStructureValidator(layout: Layout): (row: SheetRow) => string | undefined {
  const secondHeader = findSecondHeader(layout);
  return (row) => {
    if (secondHeader && row.lineNumber >= secondHeader.lineNumber) {
      return `A second table starts at line ${secondHeader.lineNumber}. Move it to a sheet or file of its own.`;
    }
    if (row.error !== undefined || !hasSurplusFields(row, layout)) return row.error;
    return `This row has ${row.cells.length} fields, but the header has ${layout.columns.length}. Look for a stray separator.`;
  };
}
