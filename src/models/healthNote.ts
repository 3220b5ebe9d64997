import { z } from 'zod';

import { createOptionalTextField, createPastTimeField } from './formFields';
import { idSchema, noteSchema, ratingSchema, timestampSchema } from './recordFields';

export const PLUMAGES = ['Good', 'Damaged', 'Broken feathers', 'Imping needed'] as const;
export const MOLT_STAGES = ['None', 'Starting', 'Mid', 'Late', 'Complete'] as const;

/** The label of wellness N is at index N - 1. */
export const WELLNESS_LABELS = ['Very ill', 'Unwell', 'Fair', 'Well', 'Thriving'] as const;

export function getWellnessLabel(wellness: number): string {
  const label = WELLNESS_LABELS[wellness - 1];
  if (label === undefined) throw new RangeError(`wellness ${wellness} is outside 1-5`);
  return label;
}

export const MOLT_DESCRIPTIONS: Record<(typeof MOLT_STAGES)[number], string> = {
  None: 'Not molting',
  Starting: 'Molt starting',
  Mid: 'Mid molt',
  Late: 'Late molt',
  Complete: 'Molt complete',
};

export const healthNoteSchema = z.object({
  id: idSchema,
  birdId: idSchema,
  notedAt: timestampSchema,
  plumage: z.enum(PLUMAGES),
  moltStage: z.enum(MOLT_STAGES),
  wellness: ratingSchema,
  notes: noteSchema,
  updatedAt: timestampSchema,
});

export type HealthNote = z.infer<typeof healthNoteSchema>;

/** The fields that a new note takes from the bird's latest one, since they change slowly. */
export type FeatherCondition = Pick<HealthNote, 'plumage' | 'moltStage'>;

export const DEFAULT_FEATHER_CONDITION: FeatherCondition = { plumage: 'Good', moltStage: 'None' };

/** `storedNote` is the note being edited, or null for a new one. */
export function createHealthNoteFormSchema(storedNote: HealthNote | null) {
  return healthNoteSchema.pick({ birdId: true, plumage: true, moltStage: true }).extend({
    notedAt: createPastTimeField(storedNote?.notedAt ?? null),
    wellness: z.number().nullable().pipe(ratingSchema),
    notes: createOptionalTextField(storedNote?.notes ?? null, noteSchema),
  });
}

export type HealthNoteFormInput = z.input<ReturnType<typeof createHealthNoteFormSchema>>;
