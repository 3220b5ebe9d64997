import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { listBirdsWithFlightAt } from '../../database/gpxImportQueries';
import type { GpxTrack } from '../../models/gpxTrack';
import { assertNoFlightInProgress } from '../../services/bulkJob';
import { readGpxFile } from '../../services/gpx/readGpxFile';
import { useAppContext } from '../useAppContext';

export interface GpxFile {
  name: string;
  track: GpxTrack;
  /** The birds that already have a flight at the track's start time. */
  duplicateBirdNames: string[];
}

/** Picks and reads a GPX file. `gpxFile` is null until one has been read. */
export function useGpxFile() {
  const { database, files } = useAppContext();
  const [progress, setProgress] = useState<number | null>(null);
  const mutation = useMutation({
    async mutationFn(): Promise<GpxFile | null> {
      // Checked before the picker opens, so that a completed form is not refused.
      await assertNoFlightInProgress(database);
      const file = await files.pickFile();
      if (file === null) return null;
      const track = await readGpxFile(file, setProgress);
      const birds = track.timeSpan ? await listBirdsWithFlightAt(database, track.timeSpan.startedAt) : [];
      return { name: file.name, track, duplicateBirdNames: birds.map(({ name }) => name) };
    },
    onSettled: () => setProgress(null),
    meta: { hasInlineError: true },
  });
  const { data: gpxFile = null, isPending, error } = mutation;
  return { gpxFile, pickFile: () => mutation.mutate(), isPending, progress, error };
}
