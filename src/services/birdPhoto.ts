import { z } from 'zod';

import { deleteLocalState, getLocalState, saveLocalState } from '../database/localStateRepository';
import type { PhotoPickResult, PhotoSource } from '../device/photoPicker';
import { birdFormInputSchema } from '../models/birdForm';

import type { AppContext } from './dependencies';

type PhotoContext = Pick<AppContext, 'database' | 'photoPicker'>;

const draftSchema = z.object({ birdId: z.string().optional(), draft: birdFormInputSchema });
const DRAFT_KEY = { name: 'birdFormDraft', schema: draftSchema };

type BirdFormDraft = z.infer<typeof draftSchema>;

/** Android can destroy the activity during a pick, so the form's contents are stored until the pick returns. */
export async function pickBirdPhoto(
  { database, photoPicker }: PhotoContext,
  source: PhotoSource,
  formDraft: BirdFormDraft,
): Promise<PhotoPickResult> {
  await saveLocalState(database, DRAFT_KEY, formDraft);
  try {
    return await photoPicker.pickPhoto(source);
  } finally {
    await deleteLocalState(database, DRAFT_KEY);
  }
}

/** Returns, once, the form that was open when a pick was interrupted, with the photo if one was taken. */
export async function recoverBirdFormDraft({
  database,
  photoPicker,
}: PhotoContext): Promise<BirdFormDraft | null> {
  const formDraft = await getLocalState(database, DRAFT_KEY);
  if (formDraft === null) return null;
  await deleteLocalState(database, DRAFT_KEY);
  const result = await photoPicker.getInterruptedPick();
  if (result.status === 'picked') formDraft.draft.photoBase64 = result.base64;
  return formDraft;
}
