import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../../test/actions';
import { buildBird, buildFlight } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import type { Flight } from '../../../models/flight';

/** 1 July 2025 at midnight in London. */
const SEASON_START = Date.parse('2025-06-30T23:00:00Z');

const FLIGHTS = [
  buildFlight({ quarryType: 'Rabbit', success: true }),
  buildFlight({ quarryType: 'rabbit', success: true }),
  buildFlight({ quarryType: 'Rabbit', success: false }),
  buildFlight({ quarryType: 'Lure', startedAt: SEASON_START }),
  buildFlight({ quarryType: 'Pheasant', success: true, startedAt: SEASON_START - 1 }),
  buildFlight({ birdId: 'bird-2', quarryType: 'Crow', success: true }),
];

async function openFlightsTab(flights: Flight[] = FLIGHTS) {
  await renderApp({ birds: [buildBird(), buildBird({ id: 'bird-2', name: 'Sable' })], flights });
  await pressButton('Open Kestrel A');
  await selectOption('Flights');
}

it("totals the bird's latest season", async () => {
  await openFlightsTab();
  expect(screen.getByRole('radio', { name: '2025–26' })).toBeChecked();
  expect(screen.getByLabelText('Flights: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time: 40 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 2.00 km')).toBeOnTheScreen();
});

it('leaves flights without an outcome out of the success rate', async () => {
  await openFlightsTab();
  expect(screen.getByLabelText('Success rate: 67%')).toBeOnTheScreen();
});

it('counts kills by quarry in any letter case', async () => {
  await openFlightsTab();
  expect(screen.getByLabelText('Rabbit: 2 in 3 flights')).toBeOnTheScreen();
});

it.each([
  ['2024–25', 'Flights: 1'],
  ['All time', 'Flights: 5'],
])('totals the period "%s"', async (period, expectedLabel) => {
  await openFlightsTab();
  await selectOption(period);
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('does not count a flight in progress', async () => {
  await openFlightsTab([buildFlight({ state: 'Paused' })]);
  expect(screen.getByText('No flights yet')).toBeOnTheScreen();
});
