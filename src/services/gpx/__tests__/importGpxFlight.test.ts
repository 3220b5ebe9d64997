import { createExportContext } from '../../../../test/exports';
import { buildBird, buildFlight } from '../../../../test/records';
import { getFlight } from '../../../database/flightRepository';
import { listRoutePoints } from '../../../database/routePointRepository';
import { importGpxFlight } from '../importGpxFlight';

const FLIGHT = buildFlight({ source: 'GPS' });
const POINTS = Array.from({ length: 2500 }, (_, index) => ({
  segmentIndex: 0,
  lat: index / 1000,
  lon: 0,
  recordedAt: null,
}));

it('keeps the order of points across pages', async () => {
  const { database } = await createExportContext({ birds: [buildBird()] });
  await importGpxFlight(database, FLIGHT, POINTS);
  expect(await listRoutePoints(database, FLIGHT.id)).toMatchObject(POINTS);
});

it('saves no flight when the last page fails', async () => {
  const { database } = await createExportContext({ birds: [buildBird()] });
  const invalidPoint = { segmentIndex: 0, lat: 91, lon: 0, recordedAt: null };
  await expect(importGpxFlight(database, FLIGHT, [...POINTS, invalidPoint])).rejects.toThrow('CHECK');
  expect(await getFlight(database, FLIGHT.id)).toBeNull();
});

it('is refused while a flight is being recorded', async () => {
  const flights = [buildFlight({ state: 'Recording', startedAt: FLIGHT.startedAt + 1 })];
  const { database } = await createExportContext({ birds: [buildBird()], flights });
  await expect(importGpxFlight(database, FLIGHT, POINTS)).rejects.toMatchObject({
    userMessage: expect.stringContaining('A flight is in progress'),
  });
});
