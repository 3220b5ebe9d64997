import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { useSelectableBirds } from '../../../hooks/birds/useBirds';
import { useFlightForm } from '../../../hooks/flights/useFlightForm';
import { useQuarrySuggestions } from '../../../hooks/flights/useQuarrySuggestions';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import type { Flight, FlightWeather } from '../../../models/flight';
import { BirdPicker } from '../../birds/BirdPicker';
import { ChoiceField } from '../../form/ChoiceField';
import { SaveErrorBanner } from '../../form/SaveErrorBanner';
import { TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';

import { MeasurementFields } from './MeasurementFields';
import { WeatherFields } from './WeatherFields';

const OUTCOME_OPTIONS = [
  { value: true, label: 'Kill' },
  { value: false, label: 'No kill' },
];

interface FlightFormProps {
  title: string;
  /** The stored or unsaved flight that the form starts from. */
  flight: Flight;
  /** Asks for the start time and the duration. */
  hasTimeFields?: boolean;
  hasDistanceField?: boolean;
  fetchedWeather?: FlightWeather;
  weatherHint?: string;
  /** Receives the validated flight, whose state is Saved. */
  save: (flight: Flight) => Promise<unknown>;
  onSaved: () => void;
  /** Renders buttons above Save. Call `allowLeave` to close the screen without the unsaved-changes dialog. */
  renderActions?: (allowLeave: () => void) => ReactNode;
  /** Shown between the bird picker and the fields. */
  children?: ReactNode;
}

/** The screen for a flight's bird, measurements, quarry, weather and notes. */
export function FlightForm({
  title,
  flight,
  hasTimeFields = false,
  hasDistanceField = false,
  fetchedWeather,
  weatherHint,
  save,
  onSaved,
  renderActions,
  children,
}: FlightFormProps) {
  const form = useFlightForm(flight, hasTimeFields, fetchedWeather);
  const { control } = form;
  const { submit, saveError, allowLeave } = useFormSubmit({ form, save });
  const { data: birds = [] } = useSelectableBirds(flight.birdId);
  const quarrySuggestions = useQuarrySuggestions();

  const footer = (
    <>
      <SaveErrorBanner error={saveError} />
      {renderActions?.(allowLeave)}
      <Button label="Save flight" onPress={() => submit(onSaved)} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <Controller
        control={control}
        name="birdId"
        render={({ field }) => <BirdPicker birds={birds} birdId={field.value} onChange={field.onChange} />}
      />
      {children}
      <MeasurementFields
        control={control}
        hasTimeFields={hasTimeFields}
        hasDistanceField={hasDistanceField}
      />
      <Card label="Quarry">
        <TextField
          control={control}
          name="quarryType"
          label="Quarry type"
          placeholder="Choose or type"
          suggestions={quarrySuggestions}
        />
        <ChoiceField
          control={control}
          name="success"
          label="Outcome"
          appearance="segments"
          options={OUTCOME_OPTIONS}
          isOptional
        />
      </Card>
      <WeatherFields control={control} hint={weatherHint} />
      <Card>
        <TextField control={control} name="notes" label="Notes" multiline />
      </Card>
    </Screen>
  );
}
