import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProgressListener } from '../services/bulkJob';

/** A mutation for a bulk job, with its completed `fraction`. The caller shows the error. */
export function useProgressMutation<Result, Variables = void>(
  runJob: (variables: Variables, onProgress: ProgressListener) => Promise<Result>,
) {
  const [fraction, setFraction] = useState(0);
  const mutation = useMutation({
    mutationFn(variables: Variables) {
      setFraction(0);
      return runJob(variables, setFraction);
    },
    meta: { hasInlineError: true },
  });
  return { ...mutation, fraction };
}
