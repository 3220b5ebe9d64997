import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { PhotoSource } from '../../device/photoPicker';
import type { Bird } from '../../models/bird';
import { type BirdFormInput, createBirdFormSchema, getBirdFormInput } from '../../models/birdForm';
import { pickBirdPhoto } from '../../services/birdPhoto';
import { saveBirdProfile } from '../../services/birds';
import { useAppContext } from '../useAppContext';
import { useFormSubmit } from '../useFormSubmit';
import { useWeightCodecs } from '../weights/useWeightCodecs';

/** `bird` is null for a new bird. `draft` restores the contents of an interrupted form. */
export function useBirdForm(bird: Bird | null, draft: BirdFormInput | undefined) {
  const context = useAppContext();
  const { weightCodec } = useWeightCodecs();
  const [birdId] = useState(() => bird?.id ?? context.system.createId());
  const form = useForm({
    resolver: zodResolver(createBirdFormSchema(weightCodec, bird)),
    defaultValues: getBirdFormInput(weightCodec, bird),
  });
  const submission = useFormSubmit({ form, save: (values) => saveBirdProfile(context, birdId, values) });

  useEffect(() => {
    if (draft) form.reset(draft, { keepDefaultValues: true });
  }, [form, draft]);

  const photoPick = useMutation({
    mutationFn: (source: PhotoSource) =>
      pickBirdPhoto(context, source, { birdId: bird?.id, draft: form.getValues() }),
    onSuccess(result) {
      if (result.status === 'picked') form.setValue('photoBase64', result.base64, { shouldDirty: true });
    },
  });

  // A second pick would be cancelled by the system, and would delete the first one's stored draft.
  function pickPhoto(source: PhotoSource) {
    if (!photoPick.isPending) photoPick.mutate(source);
  }

  function removePhoto() {
    form.setValue('photoUri', null, { shouldDirty: true });
    form.setValue('photoBase64', null, { shouldDirty: true });
  }

  return {
    birdId,
    form,
    ...submission,
    pickPhoto,
    removePhoto,
    isPickingPhoto: photoPick.isPending,
    deniedPhotoSource: photoPick.data?.status === 'denied' ? photoPick.variables : undefined,
  };
}

export type BirdFormState = ReturnType<typeof useBirdForm>;
