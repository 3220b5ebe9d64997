import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, pressDialogButton, selectOption } from '../../../test/actions';
import { ROUTE_ORIGIN } from '../../../test/fixes';
import { listAllFlights } from '../../../test/flights';
import { buildBird, buildFlight, buildWeightLog, type TestRecords } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import type { RouteMapProps } from '../../device/routeMap';
import type { RoutePoint } from '../../models/flight';
import { MAX_OUTLINE_POINT_COUNT } from '../../models/flights/routeOutline';
import { applyOffset } from '../../models/geometry';

const HOUR_MS = 3_600_000;

const FLIGHT = buildFlight({
  durationSec: 2538,
  distanceM: 1843.21,
  weatherTempC: 6,
  weatherWindKph: 18,
  weatherWindDir: 'SW',
  weatherCondition: 'Cloudy',
  weatherHumidity: 71,
  weatherSource: 'Auto',
  quarryType: 'Rabbit',
  success: true,
});

/** A straight route with 10 m steps, whose second half is another segment. */
function buildRoute(pointCount: number): RoutePoint[] {
  return Array.from({ length: pointCount }, (_, seq) => ({
    ...applyOffset(ROUTE_ORIGIN, { eastM: 10 * seq, northM: 0 }),
    flightId: FLIGHT.id,
    seq,
    segmentIndex: seq < pointCount / 2 ? 0 : 1,
    accuracyM: null,
    recordedAt: null,
  }));
}

async function openFlight(records: TestRecords = {}, options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp({ birds: [buildBird()], flights: [FLIGHT], ...records }, options);
  await pressButton('Open Kestrel A');
  await selectOption('Flights');
  await pressButton(/42 min/);
  return app;
}

it('shows the duration, the distance and the average speed', async () => {
  await openFlight();
  expect(screen.getByLabelText('Duration: 42:18')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 1.84 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average speed: 2.6 km/h')).toBeOnTheScreen();
});

it('shows the weather in °F and mph with miles', async () => {
  await openFlight({ settings: { distanceUnit: 'mi' } });
  expect(screen.getByText('Cloudy, 43 °F')).toBeOnTheScreen();
  expect(screen.getByText('Wind SW 11 mph · Humidity 71%')).toBeOnTheScreen();
});

it('shows the last weight before the flight', async () => {
  await openFlight({
    weightLogs: [
      buildWeightLog({ weightG: 198, loggedAt: FLIGHT.startedAt - HOUR_MS }),
      buildWeightLog({ weightG: 230, loggedAt: FLIGHT.startedAt + HOUR_MS }),
    ],
  });
  expect(screen.getByText('Flew at 198 g')).toBeOnTheScreen();
});

it('omits a weight from more than 12 hours before the flight', async () => {
  await openFlight({ weightLogs: [buildWeightLog({ loggedAt: FLIGHT.startedAt - 12 * HOUR_MS - 1 })] });
  expect(screen.queryByText(/Flew at/)).toBeNull();
});

describe('map', () => {
  async function openSvgMap() {
    await openFlight({ routePoints: buildRoute(60) });
    const layout = { width: 360, height: 240 };
    fireEvent(screen.getByTestId('svg-route-map'), 'layout', { nativeEvent: { layout } });
  }

  it('draws a scale bar without a map key', async () => {
    await openSvgMap();
    expect(screen.getByText('200 m')).toBeOnTheScreen();
  });

  it('does not draw the gap between segments', async () => {
    await openSvgMap();
    expect(screen.getByTestId('route-line').props.d.match(/M/g)).toHaveLength(2);
  });

  it('gives the tile map a bounded outline of a long route, with both ends', async () => {
    const routePoints = buildRoute(10_000);
    const TileRouteMap = jest.fn((_props: RouteMapProps) => null);
    await openFlight({ routePoints }, { overrides: { TileRouteMap } });
    const points = TileRouteMap.mock.lastCall?.[0].segments.flat() ?? [];
    expect(points.length).toBeLessThanOrEqual(MAX_OUTLINE_POINT_COUNT);
    expect([points[0]?.lon, points.at(-1)?.lon]).toEqual([routePoints[0]?.lon, routePoints.at(-1)?.lon]);
  });
});

describe('editing', () => {
  it('changes only the note when only the note is edited in miles', async () => {
    const { database } = await openFlight({ settings: { distanceUnit: 'mi' } });
    await pressButton('Edit');
    await enterText('Notes', 'Edited');
    await pressButton('Save flight');
    expect(await listAllFlights(database)).toEqual([{ ...FLIGHT, notes: 'Edited', updatedAt: Date.now() }]);
  });

  it('shows the change on return', async () => {
    await openFlight();
    await pressButton('Edit');
    await enterText('Distance', '2.5');
    await pressButton('Save flight');
    expect(screen.getByLabelText('Distance: 2.50 km')).toBeOnTheScreen();
  });

  it('keeps the route', async () => {
    const { database } = await openFlight({ routePoints: buildRoute(4) });
    await pressButton('Edit');
    await selectOption('No kill');
    await pressButton('Save flight');
    expect(await database.getAll('SELECT * FROM routePoints')).toHaveLength(4);
  });

  it('does not offer the distance of a flight with a route', async () => {
    await openFlight({ routePoints: buildRoute(4) });
    await pressButton('Edit');
    expect(screen.queryByLabelText('Distance')).toBeNull();
  });
});

it('deletes the flight with its route', async () => {
  const { database } = await openFlight({ routePoints: buildRoute(4) });
  await pressButton('Delete');
  await pressDialogButton('Delete');
  expect(screen.getByText('No flights yet')).toBeOnTheScreen();
  expect(await database.getAll('SELECT * FROM routePoints')).toEqual([]);
});
