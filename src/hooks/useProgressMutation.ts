import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { ProgressListener } from '../services/bulkJob';

/** A mutation that runs one bulk job at a time, with its completed `fraction`. The caller shows the error. */
export function useProgressMutation<Result, Variables = void>(
  runJob: (variables: Variables, onProgress: ProgressListener) => Promise<Result>,
) {
  const [fraction, setFraction] = useState(0);
  // A ref, because a second tap can arrive before the next render.
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn(variables: Variables) {
      setFraction(0);
      return runJob(variables, setFraction);
    },
    onSettled() {
      isRunning.current = false;
    },
    meta: { hasInlineError: true },
  });

  const mutate: typeof mutation.mutate = (...parameters) => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(...parameters);
  };
  return { ...mutation, mutate, fraction };
}
