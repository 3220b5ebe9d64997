import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { BirdChoice } from '../../models/import/birdChoice';
import type { ProgressListener } from '../../services/bulkJob';
import { showToast } from '../../utils/toast';
import { useProgressMutation } from '../useProgressMutation';

import type { ImportStep } from './importSteps';

type StepJob = (onProgress: ProgressListener) => Promise<void>;

const FIRST_STEP: ImportStep = { kind: 'file' };
/** The header's button, Android's Back and the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** The stack of steps that Back walks through, and the one job that may be running. */
export function useImportFlow() {
  const navigation = useNavigation();
  const [steps, setSteps] = useState<ImportStep[]>([FIRST_STEP]);
  /** By the name in the file. Kept here so that a typed bird survives going back to the columns. */
  const [birdChoices, setBirdChoices] = useState(new Map<string | null, BirdChoice>());
  const job = useProgressMutation((runStepJob: StepJob, onProgress) => runStepJob(onProgress));
  const step = steps[steps.length - 1] ?? FIRST_STEP;

  function popStep() {
    setSteps((current) => current.slice(0, -1));
  }

  /** Returns to the first step of `kind`, to start on another sheet or file. */
  function restartAt(kind: 'file' | 'sheet') {
    job.reset();
    setSteps(steps.slice(0, steps.findIndex((candidate) => candidate.kind === kind) + 1));
  }

  const isMidway = step.kind !== 'file' && step.kind !== 'summary';
  usePreventRemove(job.isPending || isMidway, ({ data: { action } }) => {
    if (job.isPending) return showToast('info', 'Wait for this to finish.');
    if (!BACK_ACTION_TYPES.includes(action.type)) return navigation.dispatch(action);
    job.reset();
    popStep();
  });

  return {
    step,
    job,
    runJob: (stepJob: StepJob) => job.mutate(stepJob),
    birdChoices,
    setBirdChoices,
    hasSheetStep: steps.some(({ kind }) => kind === 'sheet'),
    pushStep: (nextStep: ImportStep) => setSteps((current) => [...current, nextStep]),
    replaceStep: (editedStep: ImportStep) => setSteps((current) => [...current.slice(0, -1), editedStep]),
    popStep,
    restartAt,
    close: () => navigation.goBack(),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
