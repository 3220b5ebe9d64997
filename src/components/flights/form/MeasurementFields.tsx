import type { FlightFormControl } from '../../../hooks/flights/useFlightForm';
import { useFormatter } from '../../../hooks/useFormatter';
import { PastTimeField } from '../../form/PastTimeField';
import { TextField } from '../../form/TextField';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';

interface MeasurementFieldsProps {
  control: FlightFormControl;
  hasTimeFields: boolean;
  hasDistanceField: boolean;
}

export function MeasurementFields({ control, hasTimeFields, hasDistanceField }: MeasurementFieldsProps) {
  const { distanceUnit } = useFormatter();
  if (!hasTimeFields && !hasDistanceField) return null;
  return (
    <Card>
      {hasTimeFields && <PastTimeField control={control} name="startedAt" label="Start time" />}
      <ButtonRow>
        {hasTimeFields && (
          <TextField
            control={control}
            name="durationSec"
            label="Duration"
            unit="min"
            keyboardType="decimal-pad"
          />
        )}
        {hasDistanceField && (
          <TextField
            control={control}
            name="distanceM"
            label="Distance"
            placeholder="0"
            unit={distanceUnit}
            keyboardType="decimal-pad"
          />
        )}
      </ButtonRow>
    </Card>
  );
}
