import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';

import { showErrorToast } from '../utils/toast';

import { useAppContext } from './useAppContext';
import { useLeaveGuard } from './useLeaveGuard';

interface FormSubmitOptions<Input extends FieldValues, Output, Result> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Runs between validation and `save`. Resolving to false keeps the form open. */
  confirm?: (values: Output) => Promise<boolean>;
  save: (values: Output) => Promise<Result>;
  onInvalid?: (errors: FieldErrors<Input>) => void;
}

/** Saves a form at most once, keeps its contents when the write fails, and guards against leaving it edited. */
export function useFormSubmit<Input extends FieldValues, Output, Result>({
  form,
  confirm,
  save,
  onInvalid,
}: FormSubmitOptions<Input, Output, Result>) {
  const { system } = useAppContext();
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const mutation = useMutation({ mutationFn: save, meta: { hasInlineError: true, isAtomic: true } });
  // A ref, because a second tap can arrive before the next render.
  const isLocked = useRef(false);

  function unlock() {
    isLocked.current = false;
  }

  /** `onSaved` closes or replaces the form. */
  function submit(onSaved: (result: Result) => void): void {
    if (isLocked.current) return;
    isLocked.current = true;

    async function saveValidValues(values: Output) {
      if (confirm && !(await confirm(values))) return unlock();
      mutation.mutate(values, {
        onError: unlock,
        onSuccess(result) {
          system.playHaptic('success');
          allowLeave();
          onSaved(result);
        },
      });
    }

    function reportInvalidValues(errors: FieldErrors<Input>) {
      unlock();
      onInvalid?.(errors);
    }

    form
      .handleSubmit(saveValidValues, reportInvalidValues)()
      .catch((error: unknown) => {
        unlock();
        showErrorToast(error);
      });
  }

  return { submit, saveError: mutation.error, allowLeave };
}
