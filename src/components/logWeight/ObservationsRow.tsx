import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import type { WeightLogForm } from '../../hooks/weights/useWeightLogForm';
import { CASTINGS, getResponseLabel, MUTES, RESPONSE_LABELS } from '../../models/weightLog';
import { joinDetails } from '../../utils/text';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { createOptions } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';

const RESPONSE_OPTIONS = RESPONSE_LABELS.map((label, index) => ({ value: index + 1, label }));

export function ObservationsRow({ control }: Pick<WeightLogForm, 'control'>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [response, casting, mutes, note] = useWatch({
    control,
    name: ['response', 'casting', 'mutes', 'note'],
  });
  const { errors } = useFormState({ control, name: 'note' });
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon="note-text-outline"
        title="Note, response, mutes"
        subtitle={joinDetails([
          response !== null && getResponseLabel(response),
          casting && `Casting: ${casting.toLowerCase()}`,
          mutes && `Mutes: ${mutes.toLowerCase()}`,
          note.trim() && 'Note added',
        ])}
        error={errors.note?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Observations"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <TextField control={control} name="note" label="Note" multiline />
          <ChoiceField
            isOptional
            control={control}
            name="response"
            label="Response"
            options={RESPONSE_OPTIONS}
          />
          <ChoiceField
            isOptional
            control={control}
            name="casting"
            label="Casting"
            options={createOptions(CASTINGS)}
          />
          <ChoiceField
            isOptional
            control={control}
            name="mutes"
            label="Mutes"
            options={createOptions(MUTES)}
          />
        </Sheet>
      )}
    </>
  );
}
