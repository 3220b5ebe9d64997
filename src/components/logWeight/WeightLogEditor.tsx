import { useNavigation } from '@react-navigation/native';
import { FormProvider, useWatch } from 'react-hook-form';

import { useFormatter } from '../../hooks/useFormatter';
import { useWeighInHistory } from '../../hooks/weights/useWeighInHistory';
import { useWeightLogForm } from '../../hooks/weights/useWeightLogForm';
import { getBand, getBandDeviation } from '../../models/band';
import type { Bird } from '../../models/bird';
import type { WeightLog } from '../../models/weightLog';
import { findNextUnweighedBird } from '../../models/weightLogForm';
import { showToast } from '../../utils/toast';
import { BirdPicker } from '../birds/BirdPicker';
import { PastTimeField } from '../form/PastTimeField';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';

import { FeedRow } from './FeedRow';
import { ObservationsRow } from './ObservationsRow';
import { WeightKeypad } from './WeightKeypad';
import { WeightReadout } from './WeightReadout';

interface WeightLogEditorProps {
  birds: readonly Bird[];
  initialBird: Bird;
  /** The log to edit, or null for a new weigh-in. */
  weightLog: WeightLog | null;
  /** Enables "Save and next". */
  round?: { weighedBirdIds: readonly string[]; onNextBird: (birdId: string) => void };
}

export function WeightLogEditor({ birds, initialBird, weightLog, round }: WeightLogEditorProps) {
  const navigation = useNavigation();
  const { formatWeight, formatBandDeviation } = useFormatter();
  const state = useWeightLogForm(initialBird.id, weightLog);
  const { id, form, submit, saveError } = state;
  const [birdId, loggedAt] = useWatch({ control: form.control, name: ['birdId', 'loggedAt'] });
  const bird = birds.find((candidate) => candidate.id === birdId) ?? initialBird;
  const history = useWeighInHistory({ id, birdId, loggedAt });
  const nextBird = round && findNextUnweighedBird(birds, round.weighedBirdIds, birdId);

  function announceResult({ weightG }: WeightLog) {
    const band = getBand(bird);
    const confirmation = `${formatWeight(weightG)} saved for ${bird.name}`;
    if (band === null) return showToast('success', confirmation);
    const deviation = getBandDeviation(weightG, band);
    showToast(deviation.status, formatBandDeviation(deviation), confirmation);
  }

  function saveAndContinue(proceed: () => void) {
    submit((savedLog) => {
      announceResult(savedLog);
      proceed();
    });
  }

  const footer = (
    <>
      <SaveErrorBanner error={saveError} />
      <WeightKeypad
        form={form}
        previousWeightG={history?.previousLog?.weightG}
        onSave={() => saveAndContinue(navigation.goBack)}
        onSaveAndNext={nextBird && (() => saveAndContinue(() => round.onNextBird(nextBird.id)))}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={weightLog ? 'Edit Weight' : 'Log Weight'} footer={footer} isFooterRaised>
        <BirdPicker
          birds={birds}
          birdId={birdId}
          weighedBirdIds={round?.weighedBirdIds}
          onChange={(selectedId) => form.setValue('birdId', selectedId, { shouldDirty: weightLog !== null })}
        />
        <WeightReadout state={state} bird={bird} previousLog={history?.previousLog ?? null} />
        <Card isList>
          <PastTimeField control={form.control} name="loggedAt" label="Weighed at" />
          <FeedRow state={state} bird={bird} history={history} />
          <ObservationsRow control={form.control} />
        </Card>
      </Screen>
    </FormProvider>
  );
}
