import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useFormatter } from '../../hooks/useFormatter';
import { useWeighInHistory } from '../../hooks/weights/useWeighInHistory';
import { useWeightLogForm } from '../../hooks/weights/useWeightLogForm';
import { getBand, getBandDeviation } from '../../models/band';
import type { Bird } from '../../models/bird';
import type { WeightLog } from '../../models/weightLog';
import { findNextUnweighedBird } from '../../models/weightLogForm';
import { joinDetails } from '../../utils/text';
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
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToWeight = () => scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  const scrollToRows = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  const state = useWeightLogForm(initialBird.id, weightLog, (errors) =>
    errors.weightG ? scrollToWeight() : scrollToRows(),
  );
  const { id, form, submit, saveError } = state;
  const [birdId, loggedAt] = useWatch({ control: form.control, name: ['birdId', 'loggedAt'] });
  const bird = birds.find((candidate) => candidate.id === birdId) ?? initialBird;
  const history = useWeighInHistory({ id, birdId, loggedAt });
  const nextBird = round && findNextUnweighedBird(birds, round.weighedBirdIds, birdId);

  function announceResult({ weightG }: WeightLog, nextStep?: string) {
    const band = getBand(bird);
    const confirmation = joinDetails([`${formatWeight(weightG)} saved for ${bird.name}`, nextStep]);
    if (band === null) return showToast('success', confirmation);
    const deviation = getBandDeviation(weightG, band);
    showToast(deviation.status, formatBandDeviation(deviation), confirmation);
  }

  function saveAndClose() {
    submit((savedLog) => {
      announceResult(savedLog);
      navigation.goBack();
    });
  }

  function saveAndAdvance({ id: nextBirdId, name }: Bird) {
    submit((savedLog) => {
      // The toast covers the bird picker, so it names the next bird.
      announceResult(savedLog, `Next: ${name}`);
      round?.onNextBird(nextBirdId);
    });
  }

  const footer = (
    <>
      <SaveErrorBanner error={saveError} />
      <WeightKeypad
        form={form}
        previousWeightG={history?.previousLog?.weightG}
        onEdit={scrollToWeight}
        onSave={saveAndClose}
        onSaveAndNext={nextBird && (() => saveAndAdvance(nextBird))}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen
        title={weightLog ? 'Edit Weight' : 'Log Weight'}
        footer={footer}
        isFooterRaised
        scrollViewRef={scrollViewRef}
      >
        <BirdPicker
          birds={birds}
          birdId={birdId}
          weighedBirdIds={round?.weighedBirdIds}
          onChange={(selectedId) => form.setValue('birdId', selectedId, { shouldDirty: weightLog !== null })}
        />
        <WeightReadout state={state} bird={bird} previousLog={history?.previousLog} />
        <Card isList>
          <PastTimeField control={form.control} name="loggedAt" label="Weighed at" />
          <FeedRow state={state} bird={bird} history={history} />
          <ObservationsRow control={form.control} />
        </Card>
      </Screen>
    </FormProvider>
  );
}
