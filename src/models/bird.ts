import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  pastTimestampSchema,
  timestampSchema,
  weightGSchema,
} from './recordFields';

export const SEXES = ['Male', 'Female', 'Unknown'] as const;
export const TRAINING_STAGES = ['Beginner', 'Intermediate', 'Advanced'] as const;
export const BIRD_STATUSES = ['Active', 'Training', 'Hunting'] as const;
export const ARCHIVE_REASONS = ['Released', 'Transferred', 'Lost', 'Dead', 'Retired'] as const;
const MIN_HATCH_YEAR = 1950;
export const HATCH_YEAR_MESSAGE = `Enter a year from ${MIN_HATCH_YEAR} to this year.`;

export const PHOTO_DIRECTORY = 'photos';
const PHOTO_PATH_PATTERN = /^photos\/[\w-]{1,80}\.jpg$/;

export function createPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export interface WeightTargets {
  targetMinG: number | null;
  targetMaxG: number | null;
}

export function hasOrderedTargets({ targetMinG, targetMaxG }: WeightTargets): boolean {
  return targetMinG === null || targetMaxG === null || targetMinG < targetMaxG;
}

export const birdFields = {
  id: idSchema,
  name: createTextSchema(40).min(1, 'Enter a name.'),
  species: createTextSchema(60).min(1, 'Enter a species.'),
  hatchYear: z.int().min(MIN_HATCH_YEAR, HATCH_YEAR_MESSAGE).nullable(),
  ringId: createTextSchema(30).nullable(),
  sex: z.enum(SEXES),
  trainingStage: z.enum(TRAINING_STAGES),
  status: z.enum(BIRD_STATUSES),
  targetMinG: weightGSchema.nullable(),
  targetMaxG: weightGSchema.nullable(),
  /** Relative to the document directory, whose absolute path changes between iOS updates. */
  photoUri: z.string().regex(PHOTO_PATH_PATTERN).nullable(),
  archiveReason: z.enum(ARCHIVE_REASONS).nullable(),
  archivedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
};

export const birdSchema = z
  .object(birdFields)
  .refine(hasOrderedTargets, { path: ['targetMinG'], message: 'The minimum must be below the maximum.' })
  .refine((bird) => (bird.archiveReason === null) === (bird.archivedAt === null), {
    path: ['archivedAt'],
    message: 'An archived bird needs both a reason and a date.',
  });

export const archiveFormSchema = z.object({
  archiveReason: z.enum(ARCHIVE_REASONS, 'Choose a reason.'),
  archivedAt: pastTimestampSchema,
});

export type Bird = z.infer<typeof birdSchema>;
