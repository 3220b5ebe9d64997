import { useWatch } from 'react-hook-form';

import { type HealthNoteFormOptions, useHealthNoteForm } from '../../hooks/health/useHealthNoteForm';
import type { Bird } from '../../models/bird';
import { getWellnessLabel, MOLT_STAGES, PLUMAGES, WELLNESS_LABELS } from '../../models/healthNote';
import { BirdPicker } from '../birds/BirdPicker';
import { ChoiceField } from '../form/ChoiceField';
import { PastTimeField } from '../form/PastTimeField';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { createOptions } from '../ui/SegmentedControl';

const WELLNESS_OPTIONS = WELLNESS_LABELS.map((_word, index) => ({
  value: index + 1,
  label: String(index + 1),
}));
const PLUMAGE_OPTIONS = createOptions(PLUMAGES);
const MOLT_STAGE_OPTIONS = createOptions(MOLT_STAGES);

type HealthNoteFormProps = HealthNoteFormOptions & { title: string; birds: readonly Bird[] };

export function HealthNoteForm({ title, birds, ...options }: HealthNoteFormProps) {
  const { control, scrollViewRef, birdId, selectBird, saveNote, saveError } = useHealthNoteForm(options);
  const wellness = useWatch({ control, name: 'wellness' });
  return (
    <Screen
      title={title}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          <SaveErrorBanner error={saveError} />
          <Button label="Save" onPress={saveNote} />
        </>
      }
    >
      <BirdPicker birds={birds} birdId={birdId} onChange={selectBird} />
      <Card isList>
        <PastTimeField control={control} name="notedAt" label="Noted at" />
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="wellness"
          label="Wellness"
          appearance="segments"
          options={WELLNESS_OPTIONS}
          hint={wellness === null ? '1 is very ill, 5 is thriving.' : getWellnessLabel(wellness)}
        />
        <ChoiceField control={control} name="plumage" label="Plumage" options={PLUMAGE_OPTIONS} />
        <ChoiceField control={control} name="moltStage" label="Molt stage" options={MOLT_STAGE_OPTIONS} />
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Feet, eyes, appetite, treatment…"
          multiline
        />
      </Card>
    </Screen>
  );
}
