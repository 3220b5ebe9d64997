import { z } from 'zod';

import { type Flight, flightSchema } from '../flight';
import {
  createOptionalTextField,
  createPastTimeField,
  createQuantityField,
  formatQuantityText,
} from '../formFields';
import { createDecimalCodec } from '../quantityCodec';
import { createRangeSchema } from '../recordFields';
import type { DistanceUnit } from '../settings';
import { METRES_PER_UNIT } from '../units';

import { type DisplayUnit, SPEED_UNITS, TEMPERATURE_UNITS } from './flightUnits';

export const WEATHER_FIELD_NAMES = [
  'weatherTempC',
  'weatherWindKph',
  'weatherWindDir',
  'weatherCondition',
  'weatherHumidity',
] as const;

export interface FlightFormConfig {
  /** The stored or unsaved flight that the form starts from. */
  flight: Flight;
  /** Makes the duration a required field. */
  hasTimeFields: boolean;
  distanceUnit: DistanceUnit;
  decimalSeparator: string;
}

const typedDurationSecSchema = createRangeSchema(1, 24 * 3600, 'Enter the minutes flown, up to 1440.');
const typedDistanceMSchema = createRangeSchema(0, 1_000_000, 'Enter 0 to 1000 km (621 mi).');

function createCodecs({ distanceUnit, decimalSeparator }: FlightFormConfig) {
  const createUnitCodec = ({ scale, offset }: DisplayUnit) =>
    createDecimalCodec(decimalSeparator, scale, offset);
  return {
    duration: createDecimalCodec(decimalSeparator, 60),
    distance: createDecimalCodec(decimalSeparator, METRES_PER_UNIT[distanceUnit]),
    temperature: createUnitCodec(TEMPERATURE_UNITS[distanceUnit]),
    wind: createUnitCodec(SPEED_UNITS[distanceUnit]),
    humidity: createDecimalCodec(decimalSeparator),
  };
}

/** A duration or distance of zero is unknown, so its field starts blank. */
export function getFlightFormInput(config: FlightFormConfig) {
  const { flight } = config;
  const codecs = createCodecs(config);
  return {
    birdId: flight.birdId,
    startedAt: flight.startedAt,
    durationSec: formatQuantityText(codecs.duration, flight.durationSec || null),
    distanceM: formatQuantityText(codecs.distance, flight.distanceM || null),
    weatherTempC: formatQuantityText(codecs.temperature, flight.weatherTempC),
    weatherWindKph: formatQuantityText(codecs.wind, flight.weatherWindKph),
    weatherWindDir: flight.weatherWindDir,
    weatherCondition: flight.weatherCondition ?? '',
    weatherHumidity: formatQuantityText(codecs.humidity, flight.weatherHumidity),
    quarryType: flight.quarryType ?? '',
    success: flight.success,
    notes: flight.notes ?? '',
  };
}

export type FlightFormInput = ReturnType<typeof getFlightFormInput>;

function getWeatherSource(original: Flight, edited: Flight): Flight['weatherSource'] {
  if (WEATHER_FIELD_NAMES.every((name) => edited[name] === null)) return 'None';
  const isUnedited = WEATHER_FIELD_NAMES.every((name) => edited[name] === original[name]);
  return isUnedited && original.weatherSource === 'Auto' ? 'Auto' : 'Manual';
}

/** Moves `endedAt` with the start and the duration, which preserves any paused time. */
function applyEdits(original: Flight, edits: Partial<Flight>): Flight {
  const edited = { ...original, ...edits };
  const shiftMs = edited.startedAt - original.startedAt + (edited.durationSec - original.durationSec) * 1000;
  return {
    ...edited,
    endedAt: original.endedAt + shiftMs,
    weatherSource: getWeatherSource(original, edited),
    state: 'Saved',
    updatedAt: Date.now(),
  };
}

/** The limits on typed values do not apply to a recorded or imported value that is left unedited. */
function allowStoredValue(rule: z.ZodNumber, storedValue: number) {
  return z.unknown().transform((value, context) => {
    if (value === storedValue) return storedValue;
    const { data, error } = rule.safeParse(value);
    for (const { message } of error?.issues ?? []) context.addIssue({ code: 'custom', message });
    return data ?? z.NEVER;
  });
}

/** Parses the form's input into the complete flight to save. */
export function createFlightFormSchema(config: FlightFormConfig) {
  const { flight, hasTimeFields } = config;
  const { shape } = flightSchema;
  const codecs = createCodecs(config);
  const durationRule = hasTimeFields
    ? allowStoredValue(typedDurationSecSchema, flight.durationSec).transform(Math.round)
    : shape.durationSec.nullable();
  const distanceRule = allowStoredValue(typedDistanceMSchema, flight.distanceM).nullable();

  return z
    .object({
      birdId: shape.birdId,
      startedAt: createPastTimeField(flight.startedAt),
      durationSec: createQuantityField(codecs.duration, flight.durationSec || null, durationRule),
      distanceM: createQuantityField(codecs.distance, flight.distanceM || null, distanceRule),
      weatherTempC: createQuantityField(codecs.temperature, flight.weatherTempC, shape.weatherTempC),
      weatherWindKph: createQuantityField(codecs.wind, flight.weatherWindKph, shape.weatherWindKph),
      weatherWindDir: shape.weatherWindDir,
      weatherCondition: createOptionalTextField(flight.weatherCondition, shape.weatherCondition),
      weatherHumidity: createQuantityField(codecs.humidity, flight.weatherHumidity, shape.weatherHumidity),
      quarryType: createOptionalTextField(flight.quarryType, shape.quarryType),
      success: shape.success,
      notes: createOptionalTextField(flight.notes, shape.notes),
    })
    .transform(({ durationSec, distanceM, ...edits }) =>
      applyEdits(flight, { ...edits, durationSec: durationSec ?? 0, distanceM: distanceM ?? 0 }),
    );
}
