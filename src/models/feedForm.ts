import { z } from 'zod';

import { createQuantityField } from './formFields';
import type { QuantityCodec } from './quantityCodec';
import { type WeightLog, weightLogSchema } from './weightLog';

const fields = weightLogSchema.shape;

/** Appends `addedFoodType` to a comma-separated list that does not name it yet. */
function mergeFoodTypes(loggedFoodType: string | null, addedFoodType: string): string | null {
  if (loggedFoodType === null) return addedFoodType || null;
  const isListed = `, ${loggedFoodType}, `.toLowerCase().includes(`, ${addedFoodType}, `.toLowerCase());
  return addedFoodType === '' || isListed ? loggedFoodType : `${loggedFoodType}, ${addedFoodType}`;
}

/** The input is the feed to add. The output is the total of `weighIn` with that feed added. */
export function createAddFeedFormSchema(
  feedCodec: QuantityCodec,
  weighIn: Pick<WeightLog, 'feedG' | 'foodType'>,
) {
  const totalFeedSchema = z
    .number('Enter how much you fed.')
    .pipe(fields.feedG.unwrap())
    .transform((addedG) => (weighIn.feedG ?? 0) + addedG)
    .pipe(fields.feedG.unwrap());
  return z.object({
    feedG: createQuantityField(feedCodec, null, totalFeedSchema),
    foodType: z
      .string()
      .trim()
      .transform((foodType) => mergeFoodTypes(weighIn.foodType, foodType))
      .pipe(fields.foodType),
  });
}
