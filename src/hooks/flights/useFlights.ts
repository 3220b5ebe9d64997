import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getBird, listBirds } from '../../database/birdRepository';
import { getFlight, getLastFlownBirdId } from '../../database/flightRepository';
import { sampleRoutePoints } from '../../database/routePointRepository';
import { listLatestWeightLogs } from '../../database/weightLogRepository';
import type { FlightPeriod } from '../../models/flights/season';
import { RECENT_WEIGH_IN_MS } from '../../models/weightLog';
import { loadBirdFlights } from '../../services/flights/birdFlights';
import { useAppContext } from '../useAppContext';

/** An imported route can have MAX_GPX_POINT_COUNT points, far more than a map can show. */
const MAX_LOADED_POINT_COUNT = 2000;

/** A flight with its bird and enough of its route to draw. */
export function useFlightDetail(flightId: string) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['flightDetail', flightId],
    async queryFn() {
      const flight = await getFlight(database, flightId);
      const bird = flight && (await getBird(database, flight.birdId));
      if (flight === null || bird === null) return null;
      return { flight, bird, points: await sampleRoutePoints(database, flightId, MAX_LOADED_POINT_COUNT) };
    },
  });
}

export function useBirdFlights(birdId: string, period: FlightPeriod | null) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['birdFlights', birdId, period],
    queryFn: () => loadBirdFlights(database, birdId, period),
    placeholderData: keepPreviousData,
  });
}

/** The current birds, and the one to preselect: `requestedBirdId`, the last flown, or the first. */
export function useFlyableBirds(requestedBirdId: string | undefined) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['flyableBirds', requestedBirdId],
    async queryFn() {
      const birds = (await listBirds(database)).filter((bird) => bird.archivedAt === null);
      const birdId = requestedBirdId ?? (await getLastFlownBirdId(database));
      return { birds, defaultBird: birds.find((bird) => bird.id === birdId) ?? birds[0] };
    },
  });
}

/** The bird's last weigh-in in the 12 hours before `flownAt`, or null. */
export function useWeighInBeforeFlight(birdId: string, flownAt: number | 'now') {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['weighInBeforeFlight', birdId, flownAt],
    async queryFn() {
      const until = flownAt === 'now' ? Date.now() : flownAt;
      const [weightLog] = await listLatestWeightLogs(database, birdId, 1, until);
      return weightLog && until - weightLog.loggedAt <= RECENT_WEIGH_IN_MS ? weightLog : null;
    },
  });
}
