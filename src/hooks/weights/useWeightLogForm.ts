import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';

import { saveWeightLog } from '../../database/weightLogRepository';
import type { WeightLog } from '../../models/weightLog';
import {
  createWeightLogFormSchema,
  getWeightLogFormInput,
  isLargeWeightChange,
  type WeightLogFormInput,
  type WeightLogFormValues,
} from '../../models/weightLogForm';
import { loadWeighInHistory } from '../../services/weighInHistory';
import { useAppContext } from '../useAppContext';
import { useFormSubmit } from '../useFormSubmit';
import { useFormatter } from '../useFormatter';
import { useNow } from '../useNow';

import { useWeightCodecs } from './useWeightCodecs';

/** `weightLog` is null for a new weigh-in. */
export function useWeightLogForm(
  birdId: string,
  weightLog: WeightLog | null,
  onInvalid: (errors: FieldErrors<WeightLogFormInput>) => void,
) {
  const { database, dialogs, system } = useAppContext();
  const { formatWeight, formatWeightChange, formatDayAndTime } = useFormatter();
  const codecs = useWeightCodecs();
  const now = useNow();
  const [id] = useState(() => weightLog?.id ?? system.createId());
  const [defaultValues] = useState(() => getWeightLogFormInput(codecs, birdId, weightLog, now));
  const schema = createWeightLogFormSchema(codecs, weightLog);
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  // The default time follows the clock until a weight is typed, since the screen can stay open for hours.
  useEffect(() => {
    const isTimeFixed =
      weightLog !== null || form.getValues('weightG') !== '' || form.getFieldState('loggedAt').isDirty;
    if (!isTimeFixed) form.resetField('loggedAt', { defaultValue: now, keepDirty: true });
  }, [form, weightLog, now]);

  async function confirmLargeChange(values: WeightLogFormValues): Promise<boolean> {
    if (values.weightG === weightLog?.weightG && values.birdId === weightLog.birdId) return true;
    const { previousLog } = await loadWeighInHistory(database, { id, ...values });
    if (previousLog === null || !isLargeWeightChange(previousLog.weightG, values.weightG)) return true;
    const choice = await dialogs.showDialog({
      title: `Is ${formatWeight(values.weightG)} right?`,
      message: `That is ${formatWeightChange(values.weightG - previousLog.weightG)} from the last weight, ${formatWeight(previousLog.weightG)} (${formatDayAndTime(previousLog.loggedAt)}).`,
      cancelLabel: 'Correct it',
      actions: [{ label: 'Save anyway', value: 'save' }],
    });
    return choice !== null;
  }

  async function save(values: WeightLogFormValues): Promise<WeightLog> {
    const savedLog = { id, ...values, updatedAt: Date.now() };
    await saveWeightLog(database, savedLog);
    return savedLog;
  }

  return { id, schema, form, ...useFormSubmit({ form, confirm: confirmLargeChange, save, onInvalid }) };
}

export type WeightLogFormState = ReturnType<typeof useWeightLogForm>;
export type WeightLogForm = WeightLogFormState['form'];

/** Returns the weight that Save would store, or null while the field is empty or invalid. */
export function useTypedWeight({ form, schema }: WeightLogFormState): number | null {
  return schema.shape.weightG.safeParse(useWatch({ control: form.control, name: 'weightG' })).data ?? null;
}
