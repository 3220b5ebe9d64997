import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';

import { WEATHER_CONDITIONS, WIND_DIRECTIONS } from '../../../data/weather';
import type { FlightFormControl } from '../../../hooks/flights/useFlightForm';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPEED_UNITS, TEMPERATURE_UNITS } from '../../../models/flights/flightUnits';
import { mergeSuggestions } from '../../../utils/text';
import { ChoiceField } from '../../form/ChoiceField';
import { TextField } from '../../form/TextField';
import { AppText } from '../../ui/AppText';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { createOptions } from '../../ui/SegmentedControl';

// Neither platform's decimal pad has a minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function WeatherFields({ control, hint }: { control: FlightFormControl; hint?: string }) {
  const { distanceUnit } = useFormatter();
  // A fetched or restored direction may be finer than the eight offered, such as SSW.
  const windDirection = useWatch({ control, name: 'weatherWindDir' });
  const windDirections = mergeSuggestions(WIND_DIRECTIONS, windDirection ? [windDirection] : []);
  return (
    <Card label="Weather">
      {hint !== undefined && (
        <AppText aria-live="polite" variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
      <TextField
        control={control}
        name="weatherCondition"
        label="Conditions"
        suggestions={WEATHER_CONDITIONS}
      />
      <TextField
        control={control}
        name="weatherTempC"
        label="Temperature"
        unit={TEMPERATURE_UNITS[distanceUnit].symbol}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        autoCorrect={false}
      />
      <ButtonRow>
        <TextField
          control={control}
          name="weatherHumidity"
          label="Humidity"
          unit="%"
          keyboardType="number-pad"
        />
        <TextField
          control={control}
          name="weatherWindKph"
          label="Wind"
          unit={SPEED_UNITS[distanceUnit].symbol}
          keyboardType="decimal-pad"
        />
      </ButtonRow>
      <ChoiceField
        control={control}
        name="weatherWindDir"
        label="Wind from"
        options={createOptions(windDirections)}
        isOptional
      />
    </Card>
  );
}
