import type { Database } from '../../database/connection';
import { saveFlight } from '../../database/flightRepository';
import { listBirdsWithFlightAt } from '../../database/gpxImportQueries';
import { insertRoutePoints } from '../../database/routePointRepository';
import { UserFacingError } from '../../models/errors';
import type { Flight } from '../../models/flight';
import type { TrackPoint } from '../../models/gpxTrack';
import { assertNoFlightInProgress, forEachPage, type ProgressListener } from '../bulkJob';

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

    function insertPage(page: TrackPoint[], startIndex: number) {
      const routePoints = page.map((point, index) => ({
        ...point,
        flightId: flight.id,
        seq: startIndex + index,
        accuracyM: null,
      }));
      return insertRoutePoints(transaction, routePoints);
    }
    await saveFlight(transaction, flight);
    await forEachPage(points, insertPage, onProgress);
  });
}
