import { z } from 'zod';

import { saveBird } from '../../src/database/birdRepository';
import { openDatabase } from '../../src/database/openDatabase';
import { loadRecording } from '../../src/database/recordingRepository';
import { listRoutePoints } from '../../src/database/routePointRepository';
import { Recorder } from '../../src/services/flights/recorder';
import { createFakeLocation } from '../fakes/fakeLocation';
import { generateBird } from '../sampleData/generateRecords';
import { SEASON_BIRDS } from '../sampleData/sampleBirds';

import { openNodeSqlDriver } from './nodeSqlDriver';

const timestampSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['start', 'pause', 'resume', 'stop']), timestamp: timestampSchema }),
  z.object({
    type: z.literal('fix'),
    timestamp: timestampSchema,
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number().nullable().default(null),
  }),
]);

export const routeFileSchema = z.object({ events: z.array(eventSchema) });

type RouteEvent = z.output<typeof eventSchema>;

const BIRD_ID = 'replay-bird';

/** A fix arrives at its timestamp, but never before the previous event or after the next command. */
function getArrivalTimes(events: readonly RouteEvent[]): number[] {
  let nextCommandAt = Infinity;
  const latestTimes = [...events].reverse().map(({ type, timestamp }) => {
    if (type !== 'fix') nextCommandAt = timestamp;
    return Math.min(timestamp, nextCommandAt);
  });
  let previousAt = -Infinity;
  return latestTimes.reverse().map((time) => (previousAt = Math.max(previousAt, time)));
}

/** Feeds `events` to the app's recorder, on real SQLite, and summarizes what it stored. */
export async function replayEvents(events: readonly RouteEvent[]) {
  const database = await openDatabase(openNodeSqlDriver());
  for (const sample of SEASON_BIRDS.slice(0, 1))
    await saveBird(database, generateBird(sample, BIRD_ID, Date.now()));
  const location = createFakeLocation();
  let now = 0;
  const recorder = new Recorder({ database, location, system: { createId: () => 'replay' } }, () => now);

  try {
    const arrivalTimes = getArrivalTimes(events);
    for (const [index, event] of events.entries()) {
      now = arrivalTimes[index] ?? now;
      if (event.type === 'fix') await location.emitFixes([event]);
      else if (event.type === 'start') await recorder.start(BIRD_ID);
      else if (event.type === 'resume') await recorder.resume();
      else await recorder.pause();
    }
    // Stops a recording whose events end without a stop.
    await recorder.pause();

    const stored = await loadRecording(database);
    if (stored === null) throw new Error('The events stored no flight');
    const { id, distanceM, durationSec } = stored.recording.flight;
    const points = await listRoutePoints(database, id);
    const segmentCount = new Set(points.map((point) => point.segmentIndex)).size;
    return { distanceM, durationSec, pointCount: points.length, segmentCount };
  } finally {
    await location.stopUpdates();
    await database.close();
  }
}
