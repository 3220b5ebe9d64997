import { z } from 'zod';

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const settingsSchema = z.object({
  weightUnit: z.enum(['g', 'oz', 'lboz']),
  showGramTenths: z.boolean(),
  distanceUnit: z.enum(['km', 'mi']),
  theme: z.enum(['system', 'light', 'dark']),
  weightReminderOn: z.boolean(),
  weightReminderTime: timeOfDaySchema,
  feedingReminderOn: z.boolean(),
  feedingReminderTime: timeOfDaySchema,
  flightReminderOn: z.boolean(),
  flightReminderTime: timeOfDaySchema,
  autoWeather: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type WeightUnit = Settings['weightUnit'];
export type DistanceUnit = Settings['distanceUnit'];

export const DEFAULT_SETTINGS: Settings = {
  weightUnit: 'g',
  showGramTenths: false,
  distanceUnit: 'km',
  theme: 'system',
  weightReminderOn: false,
  weightReminderTime: '07:00',
  feedingReminderOn: false,
  feedingReminderTime: '17:00',
  flightReminderOn: false,
  flightReminderTime: '19:00',
  autoWeather: false,
};
