import { z } from 'zod';

import {
  createRangeSchema,
  idSchema,
  labelSchema,
  noteSchema,
  ratingSchema,
  timestampSchema,
  weightGSchema,
} from './recordFields';

export const CASTINGS = ['Normal', 'Abnormal', 'None'] as const;
export const MUTES = ['Normal', 'Green', 'Watery', 'Bloody'] as const;

/** For this long, a weigh-in is the one that a feed, a feed plan or a flight belongs to. */
export const RECENT_WEIGH_IN_MS = 12 * 60 * 60 * 1000;

/** The label of response N is at index N - 1. */
export const RESPONSE_LABELS = ['Ignores the fist', 'Slow', 'Steady', 'Keen', 'Instant'] as const;

export function getResponseLabel(response: number): string {
  const label = RESPONSE_LABELS[response - 1];
  if (label === undefined) throw new RangeError(`response ${response} is outside 1-5`);
  return label;
}

export const weightLogSchema = z.object({
  id: idSchema,
  birdId: idSchema,
  loggedAt: timestampSchema,
  weightG: weightGSchema,
  /** Eaten after this weigh-in. Null is unknown, not zero. */
  feedG: createRangeSchema(0, 2000, 'Enter a feed between 0 and 2,000 g (70 oz).').nullable(),
  foodType: labelSchema,
  note: noteSchema,
  response: ratingSchema.nullable(),
  casting: z.enum(CASTINGS).nullable(),
  mutes: z.enum(MUTES).nullable(),
  updatedAt: timestampSchema,
});

export type WeightLog = z.infer<typeof weightLogSchema>;
