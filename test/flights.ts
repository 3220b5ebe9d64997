import { act } from '@testing-library/react-native';

import type { SqlExecutor } from '../src/database/connection';
import { convertFlightRow, type FlightRow } from '../src/database/flightRepository';
import type { Flight } from '../src/models/flight';

import { advanceClock, flushUpdates, pressButton } from './actions';
import type { TestFakes } from './fakes';
import { buildFix } from './fixes';
import { buildBird, type TestRecords } from './records';
import { renderApp } from './renderApp';

export async function listAllFlights(executor: SqlExecutor): Promise<Flight[]> {
  return (await executor.getAll<FlightRow>('SELECT * FROM flights ORDER BY startedAt')).map(convertFlightRow);
}

/** Launches the app with one bird, and presses Start on Log Flight. */
export async function renderRecording(records: TestRecords = {}, options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp({ birds: [buildBird()], ...records }, options);
  await pressButton('Log Flight');
  await pressButton('Start');
  return app;
}

const FIX_INTERVAL_SEC = 20;
const WALKING_SPEED_MPS = 1.25;

/** Walks north at 1.25 m/s. `durationSec` is a multiple of 20. */
export async function walkNorth(
  { location }: TestFakes,
  durationSec: number,
  startNorthM = 0,
): Promise<void> {
  for (let elapsedSec = 0; elapsedSec <= durationSec; elapsedSec += FIX_INTERVAL_SEC) {
    if (elapsedSec > 0) await advanceClock(FIX_INTERVAL_SEC * 1000);
    await act(() => location.emitFixes([buildFix({ northM: startNorthM + WALKING_SPEED_MPS * elapsedSec })]));
  }
  await flushUpdates();
}
