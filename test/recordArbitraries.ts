import * as fc from 'fast-check';

import {
  ARCHIVE_REASONS,
  type Bird,
  BIRD_STATUSES,
  createPhotoPath,
  SEXES,
  TRAINING_STAGES,
} from '../src/models/bird';
import { MOLT_STAGES, PLUMAGES } from '../src/models/healthNote';
import { CASTINGS, MUTES } from '../src/models/weightLog';

import type { PhoneData } from './backups';

const createRecord = <Value>(model: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> }) =>
  fc.record<Value>(model, { noNullPrototype: true });
const createList = <Value>(item: fc.Arbitrary<Value>) => fc.array(item, { maxLength: 4 });

/** Uniform over the range, with all 53 bits of the significand in use. */
function createReal(min: number, max: number): fc.Arbitrary<number> {
  const fraction = fc.maxSafeNat().map((value) => value / Number.MAX_SAFE_INTEGER);
  const uniform = fc.noBias(fraction).map((value) => min + value * (max - min));
  return fc.oneof(uniform, fc.integer({ min, max }));
}

const character = fc.oneof(
  fc.constantFrom(...'"\\\'[]{},:\n\r\t\u2028\uFEFF%é🦅'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((text) => text !== '\0'),
);
const createText = (minLength: number) => fc.string({ unit: character, minLength, maxLength: 15 });
const optionalText = fc.option(createText(0));
const timestamp = fc.integer({ min: Date.UTC(1900, 0, 1), max: Date.UTC(2200, 0, 1) });
const rating = fc.integer({ min: 1, max: 5 });
const timeOfDay = fc.constantFrom('00:00', '07:30', '23:59');

const birdArbitrary = createRecord({
  name: createText(1),
  species: createText(1),
  hatchYear: fc.option(fc.integer({ min: 1950, max: 2100 })),
  ringId: optionalText,
  sex: fc.constantFrom(...SEXES),
  trainingStage: fc.constantFrom(...TRAINING_STAGES),
  status: fc.constantFrom(...BIRD_STATUSES),
  targetMinG: fc.option(createReal(1, 500)),
  targetMaxG: fc.option(createReal(501, 10_000)),
  archiveReason: fc.option(fc.constantFrom(...ARCHIVE_REASONS)),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const weightLogArbitrary = createRecord({
  loggedAt: timestamp,
  weightG: createReal(1, 10_000),
  feedG: fc.option(createReal(0, 2000)),
  foodType: optionalText,
  note: optionalText,
  response: fc.option(rating),
  casting: fc.option(fc.constantFrom(...CASTINGS)),
  mutes: fc.option(fc.constantFrom(...MUTES)),
  updatedAt: timestamp,
});

const healthNoteArbitrary = createRecord({
  notedAt: timestamp,
  plumage: fc.constantFrom(...PLUMAGES),
  moltStage: fc.constantFrom(...MOLT_STAGES),
  wellness: rating,
  notes: optionalText,
  updatedAt: timestamp,
});

const flightArbitrary = createRecord({
  startedAt: timestamp,
  endedAt: timestamp,
  durationSec: fc.nat(),
  distanceM: createReal(0, 1_000_000),
  source: fc.constantFrom('GPS', 'Manual'),
  weatherTempC: fc.option(createReal(-60, 60)),
  weatherWindKph: fc.option(createReal(0, 250)),
  weatherWindDir: optionalText,
  weatherCondition: optionalText,
  weatherHumidity: fc.option(fc.nat(100)),
  weatherSource: fc.constantFrom('Auto', 'Manual', 'None'),
  quarryType: optionalText,
  success: fc.option(fc.boolean()),
  notes: optionalText,
  state: fc.constant('Saved' as const),
  updatedAt: timestamp,
});

const routePointArbitrary = createRecord({
  segmentIndex: fc.nat(3),
  lat: createReal(-90, 90),
  lon: createReal(-180, 180),
  accuracyM: fc.option(createReal(0, 50)),
  recordedAt: fc.option(timestamp),
});

const settingsArbitrary = createRecord({
  weightUnit: fc.constantFrom('g', 'oz', 'lboz'),
  showGramTenths: fc.boolean(),
  distanceUnit: fc.constantFrom('km', 'mi'),
  theme: fc.constantFrom('system', 'light', 'dark'),
  weightReminderOn: fc.boolean(),
  weightReminderTime: timeOfDay,
  feedingReminderOn: fc.boolean(),
  feedingReminderTime: timeOfDay,
  flightReminderOn: fc.boolean(),
  flightReminderTime: timeOfDay,
  autoWeather: fc.boolean(),
});

const birdHistoryArbitrary = createRecord({
  bird: birdArbitrary,
  photo: fc.option(fc.uint8Array({ minLength: 1, maxLength: 200 })),
  weightLogs: createList(weightLogArbitrary),
  healthNotes: createList(healthNoteArbitrary),
  flights: createList(fc.tuple(flightArbitrary, createList(routePointArbitrary))),
});

/** Any valid contents of a phone that has a bird, with every field varied. */
export const phoneDataArbitrary = fc
  .tuple(fc.array(birdHistoryArbitrary, { minLength: 1, maxLength: 3 }), settingsArbitrary)
  .map(([histories, settings]) => {
    const data: Required<PhoneData> = {
      birds: [],
      weightLogs: [],
      healthNotes: [],
      flights: [],
      routePoints: [],
      photos: {},
      settings,
    };
    for (const [birdIndex, { bird, photo, weightLogs, healthNotes, flights }] of histories.entries()) {
      const birdId = `bird-${birdIndex}`;
      const createIds = (index: number) => ({ id: `${birdId}-entry-${index}`, birdId });
      const photoUri: Bird['photoUri'] = photo && createPhotoPath(birdId);
      if (photo && photoUri) data.photos[photoUri] = btoa(String.fromCharCode(...photo));
      data.birds.push({ ...bird, id: birdId, photoUri, archivedAt: bird.archiveReason && bird.updatedAt });
      data.weightLogs.push(...weightLogs.map((log, index) => ({ ...log, ...createIds(index) })));
      data.healthNotes.push(...healthNotes.map((note, index) => ({ ...note, ...createIds(index) })));
      for (const [index, [flight, points]] of flights.entries()) {
        const ids = createIds(index);
        data.flights.push({ ...flight, ...ids });
        data.routePoints.push(...points.map((point, seq) => ({ ...point, flightId: ids.id, seq })));
      }
    }
    return data;
  });
