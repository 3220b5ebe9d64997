import { useState } from 'react';

import { createEmptyFlight, type Flight } from '../../models/flight';
import type { GpxTrack } from '../../models/gpxTrack';
import { importGpxFlight } from '../../services/gpx/importGpxFlight';
import { useAppContext } from '../useAppContext';

/** A track that starts in the future was recorded with a wrong clock, so its times are not usable. */
function createDraft(track: GpxTrack, id: string, birdId: string) {
  const { timeSpan, durationSec, distanceM } = track;
  const now = Date.now();
  const flight = { ...createEmptyFlight({ id, birdId, startedAt: now, source: 'GPS' }), distanceM };
  if (timeSpan === null || timeSpan.startedAt > now) return { flight, hasUsableTimes: false };
  return { flight: { ...flight, ...timeSpan, durationSec }, hasUsableTimes: true };
}

/** The unsaved flight for `track`, and the function that saves it once it has been reviewed. */
export function useGpxFlight(track: GpxTrack, birdId: string) {
  const { database, system } = useAppContext();
  const [{ flight, hasUsableTimes }] = useState(() => createDraft(track, system.createId(), birdId));
  const [saveProgress, setSaveProgress] = useState<number | null>(null);

  function saveFlight(reviewedFlight: Flight): Promise<void> {
    return importGpxFlight(database, reviewedFlight, track.points, setSaveProgress).finally(() =>
      setSaveProgress(null),
    );
  }

  return { flight, hasUsableTimes, saveFlight, saveProgress };
}
