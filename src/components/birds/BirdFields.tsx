import { Fragment } from 'react';

import { SPECIES_SUGGESTIONS } from '../../data/species';
import type { BirdFormState } from '../../hooks/birds/useBirdForm';
import { useFormatter } from '../../hooks/useFormatter';
import { BIRD_STATUSES, SEXES, TRAINING_STAGES } from '../../models/bird';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { WeightField } from '../form/WeightField';
import { AppText } from '../ui/AppText';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { createOptions } from '../ui/SegmentedControl';

export function BirdFields({ control }: Pick<BirdFormState['form'], 'control'>) {
  // A lb + oz field has two boxes and needs a row of its own.
  const TargetLayout = useFormatter().weightUnit === 'lboz' ? Fragment : ButtonRow;
  return (
    <>
      <Card>
        <TextField control={control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
        <TextField
          control={control}
          name="species"
          label="Species"
          autoCapitalize="words"
          suggestions={SPECIES_SUGGESTIONS}
        />
      </Card>
      <Card label="Flying weight">
        <TargetLayout>
          <WeightField
            control={control}
            name="targetMinG"
            dependentName="targetMaxG"
            label="Target minimum"
          />
          <WeightField
            control={control}
            name="targetMaxG"
            dependentName="targetMinG"
            label="Target maximum"
          />
        </TargetLayout>
        <AppText variant="detail" color="textSecondary">
          Optional. With both set, every weight shows as under, in or over this band.
        </AppText>
      </Card>
      <Card label="Details">
        <ChoiceField
          control={control}
          name="sex"
          label="Sex"
          appearance="segments"
          options={createOptions(SEXES)}
        />
        <ChoiceField
          control={control}
          name="trainingStage"
          label="Training stage"
          appearance="segments"
          options={createOptions(TRAINING_STAGES)}
        />
        <ChoiceField
          control={control}
          name="status"
          label="Status"
          appearance="segments"
          options={createOptions(BIRD_STATUSES)}
        />
        <ButtonRow>
          <TextField
            control={control}
            name="hatchYear"
            label="Hatch year"
            placeholder="Optional"
            keyboardType="number-pad"
          />
          <TextField
            control={control}
            name="ringId"
            label="Ring or ID"
            placeholder="Optional"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </ButtonRow>
      </Card>
    </>
  );
}
