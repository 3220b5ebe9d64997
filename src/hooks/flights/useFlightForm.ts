import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { type Control, useForm } from 'react-hook-form';

import type { Flight, FlightWeather } from '../../models/flight';
import {
  createFlightFormSchema,
  type FlightFormConfig,
  type FlightFormInput,
  getFlightFormInput,
  WEATHER_FIELD_NAMES,
} from '../../models/flights/flightForm';
import { useFormatter } from '../useFormatter';

export type FlightFormControl = Control<FlightFormInput, unknown, Flight>;

/** When `fetchedWeather` arrives, it fills the weather fields that are still empty. */
export function useFlightForm(flight: Flight, hasTimeFields: boolean, fetchedWeather?: FlightWeather) {
  const { distanceUnit, locale } = useFormatter();
  const config: FlightFormConfig = {
    flight: fetchedWeather ? { ...flight, ...fetchedWeather, weatherSource: 'Auto' } : flight,
    hasTimeFields,
    distanceUnit,
    decimalSeparator: locale.decimalSeparator,
  };
  const form = useForm<FlightFormInput, unknown, Flight>({
    defaultValues: getFlightFormInput(config),
    resolver: zodResolver(createFlightFormSchema(config)),
  });

  const fillEmptyWeatherFields = useEffectEvent(() => {
    const input = getFlightFormInput(config);
    for (const name of WEATHER_FIELD_NAMES) {
      if (!form.getValues(name)) form.resetField(name, { defaultValue: input[name] });
    }
  });
  useEffect(() => {
    if (fetchedWeather) fillEmptyWeatherFields();
  }, [fetchedWeather]);

  return form;
}
