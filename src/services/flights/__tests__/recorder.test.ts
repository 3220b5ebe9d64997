import * as fc from 'fast-check';

import { injectSqlFailures } from '../../../../dev/fakes/fakeSqlDriver';
import { openNodeSqlDriver } from '../../../../dev/node/nodeSqlDriver';
import { createTestFakes } from '../../../../test/fakes';
import { buildFix } from '../../../../test/fixes';
import { BIRD_ID, buildBird, insertRecords } from '../../../../test/records';
import { deleteBird } from '../../../database/birdRepository';
import { openDatabase } from '../../../database/openDatabase';
import { listRoutePoints } from '../../../database/routePointRepository';
import { flightSchema, routePointSchema } from '../../../models/flight';
import { getRouteDistanceM } from '../../../models/geometry';
import { Recorder } from '../recorder';
import { createLocationTaskListener, getRecorder } from '../sharedRecorder';

const FLIGHT_ID = 'flight-1';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-01-14T14:00:00Z') }));

function advanceTime(durationSec: number): void {
  jest.setSystemTime(Date.now() + durationSec * 1000);
}

/** A second `new Recorder(context)` has none of the first one's memory, like a new process. */
async function startRecorder() {
  const { location, databaseControl } = createTestFakes();
  const database = await openDatabase(injectSqlFailures(openNodeSqlDriver(), databaseControl));
  await insertRecords(database, { birds: [buildBird()] });
  const context = { database, location, system: { createId: () => FLIGHT_ID } };
  const recorder = new Recorder(context);
  await recorder.start(BIRD_ID);

  /** Delivers one fix every 10 s and 10 m, to the given function or through the fake. */
  async function walkNorth(fromM: number, toM: number, deliverFixes = location.emitFixes) {
    for (let northM = fromM; northM <= toM; northM += 10) {
      if (northM > fromM) advanceTime(10);
      await deliverFixes([buildFix({ northM })]);
    }
  }
  const listPoints = () => listRoutePoints(database, FLIGHT_ID);
  return { ...context, context, databaseControl, recorder, walkNorth, listPoints };
}

it('ignores a second Start', async () => {
  const { recorder, database } = await startRecorder();
  await recorder.start(BIRD_ID);
  expect(await database.getAll('SELECT id FROM flights')).toHaveLength(1);
});

it('stops location updates at Pause', async () => {
  const { recorder, location } = await startRecorder();
  await recorder.pause();
  expect(location.isUpdating()).toBe(false);
});

it('starts a new segment at Resume', async () => {
  const { recorder, walkNorth, listPoints } = await startRecorder();
  await walkNorth(0, 50);
  await recorder.pause();
  await recorder.resume();
  await walkNorth(900, 950);
  await recorder.pause();
  expect((await listPoints()).map((point) => point.segmentIndex)).toEqual([0, 0, 1, 1]);
});

it('stays paused when location updates cannot start', async () => {
  const { recorder, location, database } = await startRecorder();
  await recorder.pause();
  location.control.mode = 'denied';
  await expect(recorder.resume()).rejects.toThrow('startUpdates failed');
  expect(await database.getAll('SELECT state FROM flights')).toEqual([{ state: 'Paused' }]);
});

it('stops location updates when Resume cannot be committed', async () => {
  const { recorder, location, databaseControl } = await startRecorder();
  await recorder.pause();
  databaseControl.mode = 'writes fail';
  await expect(recorder.resume()).rejects.toThrow('disk is full');
  expect(location.isUpdating()).toBe(false);
});

it('commits the points of a failed write with the next write', async () => {
  const { recorder, databaseControl, walkNorth, listPoints } = await startRecorder();
  databaseControl.mode = 'writes fail';
  await walkNorth(0, 300);
  databaseControl.mode = 'working';
  await recorder.pause();
  expect(getRouteDistanceM(await listPoints())).toBeCloseTo(300, 0);
});

it('commits a backlog of fixes in one transaction', async () => {
  const { recorder, database, listPoints } = await startRecorder();
  const runTransaction = jest.spyOn(database, 'runTransaction');
  const calls = [0, 1, 2, 3].map((index) => {
    advanceTime(100);
    return recorder.recordFixes([buildFix({ northM: 120 * index })]);
  });
  await Promise.all([...calls, recorder.recordFixes([])]);
  expect(runTransaction).toHaveBeenCalledTimes(1);
  expect(await listPoints()).toHaveLength(4);
});

it('stores a fractional timestamp as a valid point', async () => {
  const { recorder, location, listPoints } = await startRecorder();
  await location.emitFixes([buildFix({ timestamp: Date.now() + 0.37 })]);
  await recorder.pause();
  expect(routePointSchema.array().parse(await listPoints())).toHaveLength(1);
});

describe('when the bird is deleted', () => {
  it('stops at sync', async () => {
    const { recorder, database, location } = await startRecorder();
    await deleteBird(database, BIRD_ID);
    await recorder.sync();
    expect(location.isUpdating()).toBe(false);
  });

  it('stops at the next commit, if that comes first', async () => {
    const { database, location, walkNorth } = await startRecorder();
    await deleteBird(database, BIRD_ID);
    await walkNorth(0, 10);
    expect(location.isUpdating()).toBe(false);
  });
});

describe('in a new process', () => {
  it('stops orphaned location updates', async () => {
    const { context, database, location } = await startRecorder();
    await deleteBird(database, BIRD_ID);
    expect(await new Recorder(context).recover()).toBeNull();
    expect(location.isUpdating()).toBe(false);
  });

  async function restartForLocationTask(gapSec: number) {
    const { context, walkNorth, location } = await startRecorder();
    await walkNorth(0, 120);
    advanceTime(gapSec);
    const getDatabase = async () => context.database;
    await walkNorth(500, 600, createLocationTaskListener({ ...createTestFakes(), location, getDatabase }));
    return (await getRecorder(context).recover())?.flight;
  }

  it('records from the location task without a UI, and leaves out the gap', async () => {
    expect(await restartForLocationTask(60)).toMatchObject({
      durationSec: 220,
      distanceM: expect.closeTo(220, 0),
    });
  });

  it('does not restart a recording after a long gap', async () => {
    expect(await restartForLocationTask(3600)).toMatchObject({ durationSec: 120 });
  });
});

it('leaves its own recording running when the UI mounts again', async () => {
  const { recorder, location } = await startRecorder();
  expect(await recorder.recover()).toBeNull();
  expect(location.isUpdating()).toBe(true);
});

describe('killed after any event of a random recording', () => {
  const offsetM = fc.integer({ min: -60, max: 60 });
  const fixEvent = fc.record({
    type: fc.constant('fix' as const),
    eastM: offsetM,
    northM: offsetM,
    accuracyM: fc.constantFrom(3, 5, 12, 50, 80, -1),
  });
  const otherEvent = fc.record({
    type: fc.constantFrom('heartbeat' as const, 'pauseOrResume' as const),
  });
  const step = fc.record({
    delaySec: fc.integer({ min: 0, max: 12 }),
    event: fc.oneof({ arbitrary: fixEvent, weight: 6 }, otherEvent),
  });
  const steps = fc.array(step, { maxLength: 60, size: 'max' });
  type Steps = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

  async function recordAndKill(recordingSteps: Steps) {
    const { recorder, context, location, listPoints } = await startRecorder();
    const position = { eastM: 0, northM: 0 };
    let isRecording = true;
    let activeSec = 0;
    for (const { delaySec, event } of recordingSteps) {
      advanceTime(delaySec);
      if (isRecording) activeSec += delaySec;
      if (event.type === 'fix') {
        position.eastM += event.eastM;
        position.northM += event.northM;
        await location.emitFixes([buildFix({ ...position, accuracyM: event.accuracyM })]);
      } else if (event.type === 'heartbeat') {
        await recorder.recordFixes([]);
      } else {
        await (isRecording ? recorder.pause() : recorder.resume());
        isRecording = !isRecording;
      }
    }
    let lastKeptSeq = -1;
    recorder.subscribe(({ recording }) => (lastKeptSeq = recording?.lastPoint?.seq ?? -1));
    const committedPoints = await listPoints();

    advanceTime(3600);
    const flight = flightSchema.parse((await new Recorder(context).recover())?.flight);
    return { activeSec, lastKeptSeq, committedPoints, flight, recoveredPoints: await listPoints() };
  }

  function assertAfterKill(check: (result: Awaited<ReturnType<typeof recordAndKill>>) => void) {
    return fc.assert(
      fc.asyncProperty(steps, async (recordingSteps) => check(await recordAndKill(recordingSteps))),
    );
  }

  it('loses no kept point', () =>
    assertAfterKill(({ lastKeptSeq, committedPoints, recoveredPoints }) => {
      expect(committedPoints).toHaveLength(lastKeptSeq + 1);
      expect(recoveredPoints.slice(0, committedPoints.length)).toEqual(committedPoints);
    }));

  it('has the distance of its stored points', () =>
    assertAfterKill(({ flight, recoveredPoints }) => {
      expect(flight.distanceM).toBeCloseTo(getRouteDistanceM(recoveredPoints));
    }));

  it('counts the recorded time, and none after the kill', () =>
    assertAfterKill(({ flight, activeSec }) => {
      expect(flight.durationSec).toBe(activeSec);
    }));
});
