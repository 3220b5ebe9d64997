import type { PickedFile } from '../../device/files';
import { UserFacingError } from '../../models/errors';
import { createGpxTrack, type GpxTrack, MAX_GPX_MEGABYTES, type TrackPoint } from '../../models/gpxTrack';
import { createProgressReporter, type ProgressListener } from '../bulkJob';
import { readPickedFile } from '../readPickedFile';

import { createGpxParser } from './gpxParser';

const CHUNK_SIZE_BYTES = 32 * 1024;

/** Reads GPX 1.0 or 1.1. Rejects with UserFacingError when `file` is not a usable track. */
export async function readGpxFile(file: PickedFile, onProgress?: ProgressListener): Promise<GpxTrack> {
  const bytes = readPickedFile(file, MAX_GPX_MEGABYTES);
  const reportProgress = createProgressReporter(onProgress);
  const points: TrackPoint[] = [];
  const parser = createGpxParser(points);
  // Not fatal: coordinates and times are ASCII, so a Latin-1 place name is no reason to refuse a track.
  const decoder = new TextDecoder();

  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const text = decoder.decode(bytes.subarray(offset, offset + CHUNK_SIZE_BYTES), { stream: true });
    parser.write(offset === 0 ? text.trimStart() : text);
    await reportProgress(offset / bytes.length);
  }
  parser.close();

  if (points.length === 0) {
    throw new UserFacingError(
      `${file.name} has no trkpt element`,
      'This file has no recorded track. Waypoints and planned routes cannot be imported as a flight.',
    );
  }
  return createGpxTrack(points);
}
