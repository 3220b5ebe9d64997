import { screen } from '@testing-library/react-native';

import { createMemoryFile } from '../../../dev/fakes/fakeFiles';
import { enterText, pickDateTime, pressButton, pressTab, selectOption } from '../../../test/actions';
import { buildGpx, TIMED_POINTS, UNTIMED_POINTS } from '../../../test/gpx';
import { BIRD_ID, buildBird, buildFlight, type TestRecords } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import type { Flight } from '../../models/flight';

const STARTED_AT = Date.parse('2026-01-10T09:00:00Z');
const BIRDS = [buildBird(), buildBird({ id: 'bird-2', name: 'Pip' })];
const TIMED_GPX = buildGpx(TIMED_POINTS);

async function openImport(records: TestRecords = {}) {
  const app = await renderApp({ birds: BIRDS, ...records });
  await pressTab('Settings');
  await pressButton(/Import a GPX track/);
  return { ...app, listFlights: () => app.database.getAll<Flight>('SELECT * FROM flights ORDER BY rowid') };
}

async function pickGpx(text: string, records?: TestRecords) {
  const app = await openImport(records);
  app.fakes.files.pickQueue.push(createMemoryFile('track.gpx', Buffer.from(text)));
  await pressButton('Choose file');
  return app;
}

it('shows the track before saving anything', async () => {
  const { listFlights } = await pickGpx(TIMED_GPX);
  expect(screen.getByLabelText('Distance: 1.11 km')).toBeOnTheScreen();
  expect(screen.getByText('10 Jan, 09:00')).toBeOnTheScreen();
  expect(await listFlights()).toEqual([]);
});

it('saves the reviewed flight for the chosen bird', async () => {
  const { listFlights } = await pickGpx(TIMED_GPX);
  await selectOption('Pip');
  await enterText('Quarry type', 'Starling');
  await pressButton('Save flight');
  expect(await listFlights()).toMatchObject([
    {
      birdId: 'bird-2',
      startedAt: STARTED_AT,
      endedAt: STARTED_AT + 600_000,
      durationSec: 600,
      distanceM: expect.closeTo(1111.95, 2),
      quarryType: 'Starling',
      source: 'GPS',
      state: 'Saved',
    },
  ]);
});

it('stores every point without an accuracy', async () => {
  const { database } = await pickGpx(TIMED_GPX);
  await pressButton('Save flight');
  expect(await database.getAll('SELECT seq, lat, accuracyM FROM routePoints')).toEqual(
    TIMED_POINTS.map(({ lat }, seq) => ({ seq, lat, accuracyM: null })),
  );
});

it('preselects the bird whose screen opened it', async () => {
  const { fakes } = await renderApp({ birds: BIRDS });
  await pressButton('Open Pip');
  await pressButton('Export or import');
  await pressButton(/Import a GPX track/);
  fakes.files.pickQueue.push(createMemoryFile('track.gpx', Buffer.from(TIMED_GPX)));
  await pressButton('Choose file');
  expect(screen.getByRole('radio', { name: 'Pip' })).toBeChecked();
});

describe('a track without usable times', () => {
  it('is saved with the typed start and duration', async () => {
    const { listFlights } = await pickGpx(buildGpx(UNTIMED_POINTS));
    await pickDateTime(/Start time/, '2026-01-10 09:00');
    await enterText('Duration', '25');
    await pressButton('Save flight');
    expect(await listFlights()).toMatchObject([
      { startedAt: STARTED_AT, endedAt: STARTED_AT + 1_500_000, durationSec: 1500 },
    ]);
  });

  it('is not saved without a duration', async () => {
    const { listFlights } = await pickGpx(buildGpx(UNTIMED_POINTS));
    await pressButton('Save flight');
    expect(screen.getByText(/Enter the minutes flown/)).toBeOnTheScreen();
    expect(await listFlights()).toEqual([]);
  });

  it('includes one whose times are in the future', async () => {
    await pickGpx(TIMED_GPX.replaceAll('2026-', '2046-'));
    expect(screen.getByText('No usable times in this file')).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  const flights = [buildFlight({ birdId: BIRD_ID, startedAt: STARTED_AT })];

  it('is pointed out before the form is filled in', async () => {
    await pickGpx(TIMED_GPX, { flights });
    expect(screen.getByText(/This flight is saved for Kestrel A/)).toBeOnTheScreen();
  });

  it('is refused for the same bird', async () => {
    const { listFlights } = await pickGpx(TIMED_GPX, { flights });
    await pressButton('Save flight');
    expect(screen.getByText('Kestrel A already has a flight that starts at this time.')).toBeOnTheScreen();
    expect(await listFlights()).toHaveLength(1);
  });

  it('is saved for another bird', async () => {
    const { listFlights } = await pickGpx(TIMED_GPX, { flights });
    await selectOption('Pip');
    await pressButton('Save flight');
    expect(await listFlights()).toHaveLength(2);
  });

  it('includes the export of a recording whose first fix came after its start', async () => {
    const flight = buildFlight({ source: 'GPS', startedAt: STARTED_AT - 4000 });
    const routePoints = [
      {
        flightId: flight.id,
        seq: 0,
        segmentIndex: 0,
        lat: 51,
        lon: -1,
        accuracyM: 5,
        recordedAt: STARTED_AT,
      },
    ];
    const { listFlights } = await pickGpx(TIMED_GPX, { flights: [flight], routePoints });
    await pressButton('Save flight');
    expect(await listFlights()).toHaveLength(1);
  });
});

it('explains a refusal and offers another file', async () => {
  await pickGpx('Date,Weight');
  expect(screen.getByText(/This is not a GPX file/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
});

it('shows no error when the picker is cancelled', async () => {
  await openImport();
  await pressButton('Choose file');
  expect(screen.queryByText('Not imported')).toBeNull();
});

it('keeps the form when the save fails, and saves on a second try', async () => {
  const { fakes, listFlights } = await pickGpx(TIMED_GPX);
  await enterText('Notes', 'High pitch');
  fakes.databaseControl.mode = 'writes fail';
  await pressButton('Save flight');
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  fakes.databaseControl.mode = 'working';
  await pressButton('Save flight');
  expect(await listFlights()).toMatchObject([{ notes: 'High pitch' }]);
});

it('asks for a bird when there is none', async () => {
  await openImport({ birds: [] });
  expect(screen.getByText('Add a bird first, then log for it here.')).toBeOnTheScreen();
});
