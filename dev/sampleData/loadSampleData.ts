import { subDays } from 'date-fns/subDays';

import { saveBird } from '../../src/database/birdRepository';
import type { Database, SqlExecutor } from '../../src/database/connection';
import { FLIGHT_TABLE } from '../../src/database/flightRepository';
import { HEALTH_NOTE_TABLE } from '../../src/database/healthNoteRepository';
import { insertRoutePoints } from '../../src/database/routePointRepository';
import { insertRows } from '../../src/database/table';
import { WEIGHT_LOG_TABLE } from '../../src/database/weightLogRepository';
import { createRandom } from '../random';

import { generateBird, generateFlight, generateHealthNote, generateWeightLogs } from './generateRecords';
import { LONG_TEXT_BIRDS, type SampleBird, SEASON_BIRDS, TEN_YEAR_BIRDS } from './sampleBirds';

const SAMPLE_SETS = {
  'One season': { birds: SEASON_BIRDS, dayCount: 120 },
  'Ten years': { birds: TEN_YEAR_BIRDS, dayCount: 3653 },
  'Long text': { birds: LONG_TEXT_BIRDS, dayCount: 40 },
};

export type SampleSetName = keyof typeof SAMPLE_SETS;
export const SAMPLE_SET_NAMES = Object.keys(SAMPLE_SETS) as SampleSetName[];

const FLIGHT_INTERVAL_DAYS = 4;
const HEALTH_NOTE_INTERVAL_DAYS = 21;
const ROUTE_HISTORY_DAYS = 120;

/** Inserts a bird with one weight log a day, and flights and health notes at intervals. */
async function insertSampleBird(
  executor: SqlExecutor,
  sample: SampleBird,
  birdIndex: number,
  dayCount: number,
): Promise<void> {
  const now = Date.now();
  const random = createRandom(birdIndex + 1);
  const bird = generateBird(sample, `sample-${birdIndex}`, subDays(now, dayCount).getTime());
  const weightLogs = generateWeightLogs(sample, bird.id, dayCount, now, random);
  const routesSince = subDays(now, ROUTE_HISTORY_DAYS).getTime();
  const recordings = weightLogs
    .filter((_, index) => (index + birdIndex) % FLIGHT_INTERVAL_DAYS === 2)
    .map((weightLog) => generateFlight(sample, weightLog, weightLog.loggedAt > routesSince, random))
    .filter(({ flight }) => flight.endedAt <= now);
  const healthNotes = weightLogs
    .filter((_, index) => (index + birdIndex) % HEALTH_NOTE_INTERVAL_DAYS === 13)
    .map((weightLog) => generateHealthNote(sample, weightLog, random));

  await saveBird(executor, bird);
  await insertRows(executor, WEIGHT_LOG_TABLE, weightLogs);
  await insertRows(executor, HEALTH_NOTE_TABLE, healthNotes);
  await insertRows(
    executor,
    FLIGHT_TABLE,
    recordings.map(({ flight }) => flight),
  );
  await insertRoutePoints(
    executor,
    recordings.flatMap(({ routePoints }) => routePoints),
  );
}

export function loadSampleData(database: Database, name: SampleSetName): Promise<void> {
  const { birds, dayCount } = SAMPLE_SETS[name];
  return database.runTransaction(async (transaction) => {
    await transaction.run("DELETE FROM birds WHERE id LIKE 'sample-%'");
    for (const [birdIndex, sample] of birds.entries())
      await insertSampleBird(transaction, sample, birdIndex, dayCount);
  });
}
