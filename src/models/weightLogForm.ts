import { z } from 'zod';

import type { Bird } from './bird';
import {
  createOptionalTextField,
  createPastTimeField,
  createQuantityField,
  formatQuantityText,
} from './formFields';
import type { QuantityCodec } from './quantityCodec';
import { type WeightLog, weightLogSchema } from './weightLog';

export interface WeightCodecs {
  weightCodec: QuantityCodec;
  feedCodec: QuantityCodec;
}

const fields = weightLogSchema.shape;
const requiredWeightSchema = z.number('Enter the weight.').pipe(fields.weightG);

export function createWeightLogFormSchema(
  { weightCodec, feedCodec }: WeightCodecs,
  weightLog: WeightLog | null,
) {
  return weightLogSchema.omit({ id: true, updatedAt: true }).extend({
    loggedAt: createPastTimeField(weightLog?.loggedAt ?? null),
    weightG: createQuantityField(weightCodec, weightLog?.weightG ?? null, requiredWeightSchema),
    feedG: createQuantityField(feedCodec, weightLog?.feedG ?? null, fields.feedG),
    foodType: createOptionalTextField(weightLog?.foodType ?? null, fields.foodType),
    note: createOptionalTextField(weightLog?.note ?? null, fields.note),
  });
}

type WeightLogFormSchema = ReturnType<typeof createWeightLogFormSchema>;
export type WeightLogFormInput = z.input<WeightLogFormSchema>;
export type WeightLogFormValues = z.output<WeightLogFormSchema>;

export function getWeightLogFormInput(
  { weightCodec, feedCodec }: WeightCodecs,
  birdId: string,
  weightLog: WeightLog | null,
  now: number,
): WeightLogFormInput {
  return {
    birdId,
    loggedAt: weightLog?.loggedAt ?? now,
    weightG: formatQuantityText(weightCodec, weightLog?.weightG ?? null),
    feedG: formatQuantityText(feedCodec, weightLog?.feedG ?? null),
    foodType: weightLog?.foodType ?? '',
    note: weightLog?.note ?? '',
    response: weightLog?.response ?? null,
    casting: weightLog?.casting ?? null,
    mutes: weightLog?.mutes ?? null,
  };
}

const LARGE_CHANGE_FRACTION = 0.2;

/** Such a change is more likely a typing error, or the wrong bird, than a real weight. */
export function isLargeWeightChange(previousWeightG: number, weightG: number): boolean {
  return Math.abs(weightG - previousWeightG) > previousWeightG * LARGE_CHANGE_FRACTION;
}

/** Searches from the bird after `currentBirdId`, wrapping around, and never returns that bird. */
export function findNextUnweighedBird(
  birds: readonly Bird[],
  weighedBirdIds: readonly string[],
  currentBirdId: string | null,
): Bird | undefined {
  const startIndex = birds.findIndex(({ id }) => id === currentBirdId) + 1;
  return [...birds.slice(startIndex), ...birds.slice(0, startIndex)].find(
    ({ id }) => id !== currentBirdId && !weighedBirdIds.includes(id),
  );
}
