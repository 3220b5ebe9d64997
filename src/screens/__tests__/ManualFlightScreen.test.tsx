import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterText, pickDateTime, pressButton } from '../../../test/actions';
import { listAllFlights } from '../../../test/flights';
import { buildBird, buildFlight, type TestRecords } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

async function openManualFlight(records: TestRecords = {}) {
  const app = await renderApp({ birds: [buildBird()], ...records });
  await pressButton('Log Flight');
  await pressButton('Enter by hand');
  return app;
}

it('saves the typed start time, and derives the end', async () => {
  const { database } = await openManualFlight();
  await pickDateTime(/Start time/, '2026-01-13 15:00');
  await enterText('Duration', '40');
  await pressButton('Save flight');
  expect(await listAllFlights(database)).toMatchObject([
    { startedAt: Date.parse('2026-01-13T15:00:00Z'), endedAt: Date.parse('2026-01-13T15:40:00Z') },
  ]);
});

it('requires a duration', async () => {
  const { database } = await openManualFlight();
  await pressButton('Save flight');
  expect(screen.getByText(/Enter the minutes flown/)).toBeOnTheScreen();
  expect(await listAllFlights(database)).toEqual([]);
});

it('saves a temperature below zero', async () => {
  const { database } = await openManualFlight();
  await enterText('Duration', '40');
  await enterText('Temperature', '-4');
  await pressButton('Save flight');
  expect(await listAllFlights(database)).toMatchObject([{ weatherTempC: -4, weatherSource: 'Manual' }]);
});

it('gives the temperature a keyboard with a minus sign', async () => {
  await openManualFlight();
  const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(screen.getByLabelText('Temperature')).toHaveProp('keyboardType', keyboardType);
});

it('lists recent quarry before common quarry', async () => {
  await openManualFlight({ flights: [buildFlight({ quarryType: 'Snipe' })] });
  const chips = screen.getAllByRole('button', { name: /^(Snipe|Rabbit)$/ });
  expect(chips[0]).toHaveTextContent('Snipe');
});

it('asks before leaving an edited form', async () => {
  await openManualFlight();
  await enterText('Duration', '40');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
