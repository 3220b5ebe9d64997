import { z } from 'zod';

import { type Bird, birdFields, hasOrderedTargets, HATCH_YEAR_MESSAGE } from './bird';
import { createOptionalTextField, createQuantityField, formatQuantityText } from './formFields';
import type { QuantityCodec } from './quantityCodec';

/** The form's contents before validation. */
export const birdFormInputSchema = z.object({
  name: z.string(),
  species: z.string(),
  hatchYear: z.string(),
  ringId: z.string(),
  sex: birdFields.sex,
  trainingStage: birdFields.trainingStage,
  status: birdFields.status,
  targetMinG: z.string(),
  targetMaxG: z.string(),
  photoUri: birdFields.photoUri,
  /** A picked JPEG, which replaces `photoUri` on save. */
  photoBase64: z.string().nullable(),
});

const yearCodec: QuantityCodec = {
  formatValue: String,
  parseText: (text) =>
    /^\d{4}$/.test(text.trim()) && Number(text) <= new Date().getFullYear()
      ? { value: Number(text) }
      : { error: HATCH_YEAR_MESSAGE },
};

export function createBirdFormSchema(weightCodec: QuantityCodec, bird: Bird | null) {
  return birdFormInputSchema
    .extend({
      name: z.string().trim().pipe(birdFields.name),
      species: z.string().trim().pipe(birdFields.species),
      hatchYear: createQuantityField(yearCodec, bird?.hatchYear ?? null, birdFields.hatchYear),
      ringId: createOptionalTextField(bird?.ringId ?? null, birdFields.ringId),
      targetMinG: createQuantityField(weightCodec, bird?.targetMinG ?? null, birdFields.targetMinG),
      targetMaxG: createQuantityField(weightCodec, bird?.targetMaxG ?? null, birdFields.targetMaxG),
    })
    .superRefine((values, context) => {
      if (hasOrderedTargets(values)) return;
      context.addIssue({ code: 'custom', path: ['targetMinG'], message: 'Must be below the maximum.' });
      context.addIssue({ code: 'custom', path: ['targetMaxG'], message: 'Must be above the minimum.' });
    });
}

export type BirdFormInput = z.infer<typeof birdFormInputSchema>;
export type BirdFormValues = z.output<ReturnType<typeof createBirdFormSchema>>;

export function getBirdFormInput(weightCodec: QuantityCodec, bird: Bird | null): BirdFormInput {
  return {
    name: bird?.name ?? '',
    species: bird?.species ?? '',
    hatchYear: formatQuantityText(yearCodec, bird?.hatchYear ?? null),
    ringId: bird?.ringId ?? '',
    sex: bird?.sex ?? 'Unknown',
    trainingStage: bird?.trainingStage ?? 'Beginner',
    status: bird?.status ?? 'Active',
    targetMinG: formatQuantityText(weightCodec, bird?.targetMinG ?? null),
    targetMaxG: formatQuantityText(weightCodec, bird?.targetMaxG ?? null),
    photoUri: bird?.photoUri ?? null,
    photoBase64: null,
  };
}
