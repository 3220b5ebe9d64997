import * as fc from 'fast-check';

import { createExportContext } from '../../../../test/exports';
import { buildBird, buildFlight } from '../../../../test/records';
import { setTimeZone } from '../../../../test/timeZone';
import type { TrackPoint } from '../../../models/gpxTrack';
import { exportGpx } from '../exportGpx';
import { readGpxFile } from '../readGpxFile';

const FLIGHT = buildFlight({ source: 'GPS', startedAt: Date.parse('2026-01-13T18:00:00Z') });
const POINT: TrackPoint = { segmentIndex: 0, lat: 51.05, lon: -1, recordedAt: FLIGHT.startedAt };

async function exportPoints(points: TrackPoint[], birdName = 'Pip') {
  const context = await createExportContext({
    birds: [buildBird({ name: birdName })],
    flights: [FLIGHT],
    routePoints: points.map((point, seq) => ({ ...point, seq, flightId: FLIGHT.id, accuracyM: 5 })),
  });
  const file = await exportGpx(context, FLIGHT);
  return { name: file.name, text: context.getText(file), pickedFile: context.getPickedFile(file) };
}

it('writes GPX 1.1 with a trkseg for each segment', async () => {
  const { text } = await exportPoints([POINT, { ...POINT, segmentIndex: 2, recordedAt: null }]);
  expect(text).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tiercel" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>Pip, 2026-01-13 18:00</name>
    <trkseg>
      <trkpt lat="51.05" lon="-1.0"><time>2026-01-13T18:00:00.000Z</time></trkpt>
    </trkseg>
    <trkseg>
      <trkpt lat="51.05" lon="-1.0"></trkpt>
    </trkseg>
  </trk>
</gpx>
`);
});

it('writes coordinates that the GPX schema allows', async () => {
  const { text } = await exportPoints([{ ...POINT, lat: 1e-7, lon: 180 }]);
  expect(text).toContain('lat="0.0000001" lon="-180.0"');
});

it('escapes the name of the bird', async () => {
  const { text } = await exportPoints([POINT], '</name> & "Pip"');
  expect(text).toContain('<name>&lt;/name&gt; &amp; &quot;Pip&quot;, ');
});

it('names the file with the local start time', async () => {
  setTimeZone('Pacific/Auckland');
  expect((await exportPoints([POINT])).name).toBe('Tiercel-Pip-flight-0700-2026-01-14.gpx');
});

it('keeps a segment break that falls between two pages', async () => {
  const points = Array.from({ length: 2500 }, (_, seq) => ({
    ...POINT,
    segmentIndex: Math.floor(seq / 1000),
  }));
  const track = await readGpxFile((await exportPoints(points)).pickedFile);
  expect(track.points).toEqual(points);
});

it('refuses a flight without points', async () => {
  await expect(exportPoints([])).rejects.toMatchObject({
    userMessage: 'This flight has no route to export.',
  });
});

it('imports back to the same points, times and segments', async () => {
  const createDegrees = (max: number) =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 - 1 }).map((value) => value / 1e7);
  const point = fc.record({
    lat: createDegrees(90),
    lon: createDegrees(180),
    recordedAt: fc.option(fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2090, 0) })),
  });
  const segments = fc.array(fc.array(point, { minLength: 1 }), { minLength: 1, maxLength: 4 });
  const points = segments.map((list) =>
    list.flatMap((segment, segmentIndex) => segment.map((fields) => ({ ...fields, segmentIndex }))),
  );
  await fc.assert(
    fc.asyncProperty(points, async (expected) => {
      const track = await readGpxFile((await exportPoints(expected)).pickedFile);
      expect(track.points).toEqual(expected);
    }),
    { numRuns: 40 },
  );
});
