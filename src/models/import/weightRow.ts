import type { WeightLog } from '../weightLog';

export type TimePrecision = 'second' | 'minute' | 'day';

/** One valid weigh-in from a spreadsheet. */
export interface WeightRow extends Omit<WeightLog, 'id' | 'birdId' | 'updatedAt'> {
  lineNumber: number;
  /** Null when the file does not name the bird. */
  birdName: string | null;
  timePrecision: TimePrecision;
  /** The step of the weight's last digit, in grams. */
  resolutionG: number;
}

export interface RowError {
  lineNumber: number;
  message: string;
}

/** Names with equal keys are one bird: they differ only in case, spacing, encoding or a final full stop. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'")
    .replace(/\.$/, '')
    .trim();
}
