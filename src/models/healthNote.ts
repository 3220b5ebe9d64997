import { z } from 'zod';

import { idSchema, noteSchema, ratingSchema, timestampSchema } from './recordFields';

export const PLUMAGES = ['Good', 'Damaged', 'Broken feathers', 'Imping needed'] as const;
export const MOLT_STAGES = ['None', 'Starting', 'Mid', 'Late', 'Complete'] as const;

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
