import { z } from 'zod';

import { createRangeSchema, idSchema, labelSchema, noteSchema, timestampSchema } from './recordFields';

export const flightSchema = z.object({
  id: idSchema,
  birdId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** Excludes paused time. */
  durationSec: z.int().min(0),
  distanceM: z.number().min(0),
  source: z.enum(['GPS', 'Manual']),
  weatherTempC: createRangeSchema(-60, 60, 'Enter −60 to 60 °C (−76 to 140 °F).').nullable(),
  weatherWindKph: createRangeSchema(0, 250, 'Enter 0 to 250 km/h (155 mph).').nullable(),
  weatherWindDir: labelSchema,
  weatherCondition: labelSchema,
  weatherHumidity: createRangeSchema(0, 100, 'Enter 0 to 100%.').int('Enter a whole number.').nullable(),
  weatherSource: z.enum(['Auto', 'Manual', 'None']),
  quarryType: labelSchema,
  success: z.boolean().nullable(),
  notes: noteSchema,
  state: z.enum(['Recording', 'Paused', 'Saved']),
  updatedAt: timestampSchema,
});

/** The table's integer `id` is local to one database; `flightId` and `seq` identify a point. */
export const routePointSchema = z.object({
  flightId: idSchema,
  seq: z.int().min(0),
  /** The gap between two segments is neither counted nor drawn. */
  segmentIndex: z.int().min(0),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  /** Null only on an imported point. */
  accuracyM: z.number().min(0).nullable(),
  /** Null only on an imported point. */
  recordedAt: timestampSchema.nullable(),
});

export type Flight = z.infer<typeof flightSchema>;
export type RoutePoint = z.infer<typeof routePointSchema>;

export type FlightWeather = Pick<
  Flight,
  'weatherTempC' | 'weatherWindKph' | 'weatherWindDir' | 'weatherCondition' | 'weatherHumidity'
>;

/** Returns a flight with no duration, distance or details. */
export function createEmptyFlight(fields: Pick<Flight, 'id' | 'birdId' | 'startedAt' | 'source'>): Flight {
  return {
    ...fields,
    endedAt: fields.startedAt,
    durationSec: 0,
    distanceM: 0,
    weatherTempC: null,
    weatherWindKph: null,
    weatherWindDir: null,
    weatherCondition: null,
    weatherHumidity: null,
    weatherSource: 'None',
    quarryType: null,
    success: null,
    notes: null,
    state: 'Saved',
    updatedAt: fields.startedAt,
  };
}
