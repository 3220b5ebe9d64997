import { lightFormat } from 'date-fns/lightFormat';

import { getBird } from '../../database/birdRepository';
import { listRoutePoints } from '../../database/routePointRepository';
import type { ExportedFile } from '../../device/files';
import { UserFacingError } from '../../models/errors';
import type { Flight } from '../../models/flight';
import { forEachPage } from '../bulkJob';
import type { AppContext } from '../dependencies';
import { createExportFileName, writeExportFile } from '../exportFile';

import { formatGpxHeader, formatGpxPoints, GPX_FOOTER } from './formatGpx';

/** Writes GPX 1.1 with one track, and a segment for each stretch between pauses. */
export async function exportGpx(
  { database, files }: Pick<AppContext, 'database' | 'files'>,
  flight: Flight,
): Promise<ExportedFile> {
  const bird = await getBird(database, flight.birdId);
  const points = await listRoutePoints(database, flight.id);
  if (bird === null || points.length === 0) {
    throw new UserFacingError(
      `Flight ${flight.id} has no route points`,
      'This flight has no route to export.',
    );
  }
  const trackName = `${bird.name}, ${lightFormat(flight.startedAt, 'yyyy-MM-dd HH:mm')}`;
  const subject = `${bird.name} flight ${lightFormat(flight.startedAt, 'HHmm')}`;
  const encoder = new TextEncoder();

  return writeExportFile(files, createExportFileName(subject, flight.startedAt, 'gpx'), async (writer) => {
    writer.writeBytes(encoder.encode(formatGpxHeader(trackName)));
    await forEachPage(points, (page, startIndex) =>
      writer.writeBytes(encoder.encode(formatGpxPoints(page, points[startIndex - 1]))),
    );
    writer.writeBytes(encoder.encode(GPX_FOOTER));
  });
}
