import type { Header } from './parseHeader';
import type { Cell, SheetRow } from './sheet';

export const ROLE_LABELS = {
  date: 'Date',
  time: 'Time',
  bird: 'Bird name',
  weight: 'Weight',
  /** The weights of the bird that the column's header names. */
  birdWeight: 'This bird’s weight',
  /** Whole pounds, with the ounces in the weight column. */
  pounds: 'Whole pounds',
  unit: 'Weight unit',
  feed: 'Feed amount',
  food: 'Food type',
  note: 'Note',
  response: 'Response',
  casting: 'Casting',
  mutes: 'Mutes',
  ignored: 'Not imported',
};

export type ColumnRole = keyof typeof ROLE_LABELS;

export interface Column {
  index: number;
  /** Empty for a column without a header. */
  title: string;
  header: Header;
  /** The first values that are not blank. */
  samples: Cell[];
  role: ColumnRole;
}

const REPEATABLE_ROLES: readonly ColumnRole[] = ['birdWeight', 'note', 'ignored'];

export function getCell({ cells }: SheetRow, column: Column | undefined): Cell {
  return (column && cells[column.index]) ?? '';
}

export function findColumn(columns: readonly Column[], role: ColumnRole): Column | undefined {
  return columns.find((column) => column.role === role);
}

export function hasWeights({ role }: Column): boolean {
  return role === 'weight' || role === 'birdWeight';
}

/** Returns the title, or the spreadsheet name of a column without one: "Column C". */
export function getColumnName({ title, index }: Column): string {
  const firstLetter = index < 26 ? '' : String.fromCharCode(64 + Math.floor(index / 26));
  return title || `Column ${firstLetter}${String.fromCharCode(65 + (index % 26))}`;
}

/** Returns the role that the user must assign before `columns` can be read, or null. */
export function findMissingRole(columns: readonly Column[]): 'date' | 'weight' | null {
  if (!columns.some(({ role }) => role === 'date')) return 'date';
  return columns.some(hasWeights) ? null : 'weight';
}

/** Sets the role of one column, and takes it from any column that cannot share it. */
export function assignRole(columns: readonly Column[], target: Column, role: ColumnRole): Column[] {
  const hasColumnPerBird = columns.some((column) => column.role === 'birdWeight');
  function isDisplaced(column: Column): boolean {
    if (column.role !== role || REPEATABLE_ROLES.includes(role)) return false;
    return !hasColumnPerBird || role === 'date' || column.header.qualifier === target.header.qualifier;
  }
  return columns.map((column) => {
    if (column.index === target.index) return { ...column, role };
    return isDisplaced(column) ? { ...column, role: 'ignored' } : column;
  });
}
