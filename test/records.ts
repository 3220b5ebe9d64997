import { randomUUID } from 'node:crypto';

import { BIRD_TABLE } from '../src/database/birdRepository';
import type { SqlExecutor } from '../src/database/connection';
import { FLIGHT_TABLE } from '../src/database/flightRepository';
import { HEALTH_NOTE_TABLE } from '../src/database/healthNoteRepository';
import { insertRoutePoints } from '../src/database/routePointRepository';
import { saveSettings } from '../src/database/settingsRepository';
import { insertRows } from '../src/database/table';
import { WEIGHT_LOG_TABLE } from '../src/database/weightLogRepository';
import type { Bird } from '../src/models/bird';
import { createEmptyFlight, type Flight, type RoutePoint } from '../src/models/flight';
import type { HealthNote } from '../src/models/healthNote';
import { DEFAULT_SETTINGS, type Settings } from '../src/models/settings';
import type { WeightLog } from '../src/models/weightLog';

/** The id of `buildBird()`, and the default `birdId` of every entry. */
export const BIRD_ID = 'bird-1';

const DEFAULT_TIMESTAMP = Date.parse('2026-01-14T12:00:00Z');

export function buildBird(overrides: Partial<Bird> = {}): Bird {
  return {
    id: BIRD_ID,
    name: 'Kestrel A',
    species: 'Common Kestrel',
    hatchYear: null,
    ringId: null,
    sex: 'Unknown',
    trainingStage: 'Beginner',
    status: 'Active',
    targetMinG: 190,
    targetMaxG: 205,
    photoUri: null,
    archiveReason: null,
    archivedAt: null,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildWeightLog(overrides: Partial<WeightLog> = {}): WeightLog {
  return {
    id: randomUUID(),
    birdId: BIRD_ID,
    loggedAt: DEFAULT_TIMESTAMP,
    weightG: 200,
    feedG: null,
    foodType: null,
    note: null,
    response: null,
    casting: null,
    mutes: null,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildHealthNote(overrides: Partial<HealthNote> = {}): HealthNote {
  return {
    id: randomUUID(),
    birdId: BIRD_ID,
    notedAt: DEFAULT_TIMESTAMP,
    plumage: 'Good',
    moltStage: 'None',
    wellness: 5,
    notes: null,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildFlight(overrides: Partial<Flight> = {}): Flight {
  const { startedAt = DEFAULT_TIMESTAMP, durationSec = 600 } = overrides;
  return {
    ...createEmptyFlight({ id: randomUUID(), birdId: BIRD_ID, startedAt, source: 'Manual' }),
    endedAt: startedAt + durationSec * 1000,
    durationSec,
    distanceM: 500,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export interface TestRecords {
  birds?: Bird[];
  weightLogs?: WeightLog[];
  healthNotes?: HealthNote[];
  flights?: Flight[];
  routePoints?: RoutePoint[];
  settings?: Partial<Settings>;
}

export async function insertRecords(executor: SqlExecutor, records: TestRecords): Promise<void> {
  await insertRows(executor, BIRD_TABLE, records.birds ?? []);
  await insertRows(executor, WEIGHT_LOG_TABLE, records.weightLogs ?? []);
  await insertRows(executor, HEALTH_NOTE_TABLE, records.healthNotes ?? []);
  await insertRows(executor, FLIGHT_TABLE, records.flights ?? []);
  await insertRoutePoints(executor, records.routePoints ?? []);
  if (records.settings) await saveSettings(executor, { ...DEFAULT_SETTINGS, ...records.settings });
}
