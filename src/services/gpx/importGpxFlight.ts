import type { Database } from '../../database/connection';
import { saveFlight } from '../../database/flightRepository';
import { listBirdsWithFlightAt } from '../../database/gpxImportQueries';
import { insertRoutePoints } from '../../database/routePointRepository';
import { UserFacingError } from '../../models/errors';
import type { Flight } from '../../models/flight';
import type { TrackPoint } from '../../models/gpxTrack';
import { assertNoFlightInProgress, createProgressReporter, type ProgressListener } from '../bulkJob';

const PAGE_POINT_COUNT = 1000;

/** Saves the flight with every point, unfiltered, in one transaction. Refuses a duplicate. */
export function importGpxFlight(
  database: Database,
  flight: Flight,
  points: readonly TrackPoint[],
  onProgress?: ProgressListener,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertNoFlightInProgress(transaction);
    const birds = await listBirdsWithFlightAt(transaction, flight.startedAt);
    const bird = birds.find(({ id }) => id === flight.birdId);
    if (bird) {
      throw new UserFacingError(
        `Bird ${bird.id} already has a flight with startedAt ${flight.startedAt}`,
        `${bird.name} already has a flight that starts at this time.`,
      );
    }

    await saveFlight(transaction, flight);
    const reportProgress = createProgressReporter(onProgress);
    for (let start = 0; start < points.length; start += PAGE_POINT_COUNT) {
      const page = points
        .slice(start, start + PAGE_POINT_COUNT)
        .map((point, index) => ({ ...point, flightId: flight.id, seq: start + index, accuracyM: null }));
      await insertRoutePoints(transaction, page);
      await reportProgress(start / points.length);
    }
  });
}
