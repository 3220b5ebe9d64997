import { UserFacingError } from '../../models/errors';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_ROW_COUNT = 200_000;
const MAX_COLUMN_COUNT = 256;
export const MAX_BIRD_COUNT = 200;

/** `limitText` completes "This file has more than …". */
export function createLimitError(message: string, limitText: string): UserFacingError {
  return new UserFacingError(
    message,
    `This file has more than ${limitText}. Split it into smaller files and import them one at a time.`,
  );
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createLimitError(`rowCount ${rowCount} exceeds ${MAX_ROW_COUNT}`, '200,000 rows');
  }
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw createLimitError(
      `columnCount ${columnCount} exceeds ${MAX_COLUMN_COUNT}`,
      `${MAX_COLUMN_COUNT} columns`,
    );
  }
}
