import { z } from 'zod';

export const MAX_NOTE_LENGTH = 5000;
export const MAX_LABEL_LENGTH = 60;

const MIN_TIMESTAMP = Date.UTC(1900, 0, 1);
const MAX_TIMESTAMP = Date.UTC(2200, 0, 1);

export const idSchema = z.string().min(1).max(64);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z
  .int('Choose a date.')
  .min(MIN_TIMESTAMP, 'Choose a date after 1900.')
  .max(MAX_TIMESTAMP, 'Choose a date before 2200.');

/** Depends on the clock, so it applies to new input and not to restored records. */
export const pastTimestampSchema = timestampSchema.refine(
  (timestamp) => timestamp <= Date.now(),
  'That is in the future. Choose an earlier date or time.',
);

export function createTextSchema(maxLength: number) {
  return z.string().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).nullable();
export const labelSchema = createTextSchema(MAX_LABEL_LENGTH).nullable();

export function createRangeSchema(min: number, max: number, message: string) {
  return z.number(message).min(min, message).max(max, message);
}

export const weightGSchema = createRangeSchema(1, 10_000, 'Enter a weight between 1 g and 10 kg (22 lb).');
export const ratingSchema = z.int('Choose a rating.').min(1).max(5);
