import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { saveHealthNote } from '../../database/healthNoteRepository';
import {
  createHealthNoteFormSchema,
  DEFAULT_FEATHER_CONDITION,
  type FeatherCondition,
  type HealthNote,
  type HealthNoteFormInput,
} from '../../models/healthNote';
import { showToast } from '../../utils/toast';
import { useAppContext } from '../useAppContext';
import { useFormSubmit } from '../useFormSubmit';

export type HealthNoteFormOptions =
  | { storedNote: HealthNote }
  | { storedNote: null; birdId: string; latestConditions: ReadonlyMap<string, FeatherCondition> };

function createDefaultValues(options: HealthNoteFormOptions): HealthNoteFormInput {
  if (options.storedNote !== null) {
    const { birdId, notedAt, plumage, moltStage, wellness, notes } = options.storedNote;
    return { birdId, notedAt, plumage, moltStage, wellness, notes: notes ?? '' };
  }
  const { birdId, latestConditions } = options;
  const condition = latestConditions.get(birdId) ?? DEFAULT_FEATHER_CONDITION;
  return { birdId, notedAt: Date.now(), ...condition, wellness: null, notes: '' };
}

export function useHealthNoteForm(options: HealthNoteFormOptions) {
  const navigation = useNavigation();
  const { database, system } = useAppContext();
  const [defaultValues] = useState(() => createDefaultValues(options));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createHealthNoteFormSchema(options.storedNote)),
  });
  const { dirtyFields } = form.formState;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { submit, saveError } = useFormSubmit({
    form,
    onInvalid({ notes }) {
      // The notes field takes focus itself. The other fields that can be invalid are at the top.
      if (notes) return;
      Keyboard.dismiss();
      scrollViewRef.current?.scrollTo({ y: 0 });
    },
    save: (values) =>
      saveHealthNote(database, {
        ...values,
        id: options.storedNote?.id ?? system.createId(),
        updatedAt: Date.now(),
      }),
  });

  /** On a new note, the plumage and molt stage follow the selected bird unless the user changed them. */
  function selectBird(birdId: string) {
    form.setValue('birdId', birdId, { shouldDirty: options.storedNote !== null });
    if (options.storedNote !== null) return;
    const { plumage, moltStage } = options.latestConditions.get(birdId) ?? DEFAULT_FEATHER_CONDITION;
    if (!dirtyFields.plumage) form.resetField('plumage', { defaultValue: plumage });
    if (!dirtyFields.moltStage) form.resetField('moltStage', { defaultValue: moltStage });
  }

  function saveNote() {
    submit(() => {
      navigation.goBack();
      showToast('success', 'Health note saved');
    });
  }

  const birdId = useWatch({ control: form.control, name: 'birdId' });
  return { control: form.control, scrollViewRef, birdId, selectBird, saveNote, saveError };
}
