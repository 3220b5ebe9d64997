import { screen } from '@testing-library/react-native';

import { FAKE_WEATHER } from '../../../dev/fakeWeather';
import {
  advanceClock,
  enterText,
  pressButton,
  pressDialogButton,
  pressTab,
  selectOption,
} from '../../../test/actions';
import { createTestFakes, type TestFakes } from '../../../test/fakes';
import { listAllFlights, renderRecording, walkNorth } from '../../../test/flights';
import type { TestRecords } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import type { Weather } from '../../device/weather';

const AUTO_WEATHER: TestRecords = { settings: { autoWeather: true } };

async function openReview(...parameters: Parameters<typeof renderRecording>) {
  const app = await renderRecording(...parameters);
  await walkNorth(app.fakes, 40);
  await pressButton('Stop');
  return app;
}

async function saveReview({ database }: Awaited<ReturnType<typeof openReview>>) {
  await pressButton('Save flight');
  return (await listAllFlights(database))[0];
}

it('saves the quarry, the outcome and the notes', async () => {
  const app = await openReview();
  await pressButton('Rabbit');
  await selectOption('Kill');
  await enterText('Notes', 'Took the second slip.');
  expect(await saveReview(app)).toMatchObject({
    state: 'Saved',
    source: 'GPS',
    quarryType: 'Rabbit',
    success: true,
    notes: 'Took the second slip.',
  });
});

it('shows a summary after Save', async () => {
  await saveReview(await openReview());
  expect(screen.getByText('Flight saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 0.05 km')).toBeOnTheScreen();
});

it('goes back to the recording, which leaves out the time in review', async () => {
  await openReview();
  await advanceClock(60_000);
  await pressButton('Back to recording');
  await pressButton('Resume');
  await advanceClock(2000);
  expect(screen.getByRole('timer')).toHaveTextContent('00:42');
});

it('deletes the flight and its points on Discard', async () => {
  const { database } = await openReview();
  await enterText('Notes', 'Typed');
  await pressButton('Discard');
  await pressDialogButton('Discard');
  expect(await listAllFlights(database)).toEqual([]);
  expect(await database.getAll('SELECT * FROM routePoints')).toEqual([]);
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
});

it('keeps the flight when Discard is cancelled', async () => {
  const { database } = await openReview();
  await pressButton('Discard');
  await pressDialogButton('Cancel');
  expect(await listAllFlights(database)).toMatchObject([{ state: 'Paused' }]);
});

it('keeps what was typed when the write fails, and saves it on retry', async () => {
  const app = await openReview();
  await enterText('Notes', 'Typed');
  app.fakes.databaseControl.mode = 'writes fail';
  await pressButton('Save flight');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  app.fakes.databaseControl.mode = 'working';
  expect(await saveReview(app)).toMatchObject({ state: 'Saved', notes: 'Typed' });
});

it('asks for the distance of a flight with no points', async () => {
  const app = await renderRecording();
  await advanceClock(20_000);
  await pressButton('Stop');
  await enterText('Distance', '0.3');
  expect(await saveReview(app)).toMatchObject({ durationSec: 20, distanceM: 300 });
});

describe('weather', () => {
  function createWeatherFakes(mode: TestFakes['weatherProvider']['control']['mode']) {
    const fakes = createTestFakes();
    fakes.weatherProvider.control.mode = mode;
    jest.spyOn(fakes.weatherProvider, 'fetch');
    return fakes;
  }

  it('makes no call while the switch is off', async () => {
    const fakes = createWeatherFakes('fixed');
    await openReview({}, { fakes });
    expect(fakes.weatherProvider.fetch).not.toHaveBeenCalled();
  });

  it('saves fetched and unedited weather as Auto', async () => {
    expect(await saveReview(await openReview(AUTO_WEATHER))).toMatchObject({
      weatherTempC: 12,
      weatherWindKph: 18,
      weatherWindDir: 'SW',
      weatherCondition: 'Cloudy',
      weatherHumidity: 71,
      weatherSource: 'Auto',
    });
  });

  it('makes one call per review', async () => {
    const fakes = createWeatherFakes('fixed');
    await saveReview(await openReview(AUTO_WEATHER, { fakes }));
    expect(fakes.weatherProvider.fetch).toHaveBeenCalledTimes(1);
  });

  it('saves fetched and edited weather as Manual', async () => {
    const app = await openReview(AUTO_WEATHER);
    await enterText('Temperature', '-3');
    expect(await saveReview(app)).toMatchObject({ weatherTempC: -3, weatherSource: 'Manual' });
  });

  it('shows °F with miles, and stores the fetched values exactly', async () => {
    const app = await openReview({ settings: { autoWeather: true, distanceUnit: 'mi' } });
    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('53.6');
    expect(await saveReview(app)).toMatchObject({
      weatherTempC: 12,
      weatherWindKph: 18,
      weatherSource: 'Auto',
    });
  });

  it('leaves the fields empty and editable when offline, and saves', async () => {
    const fakes = createWeatherFakes('fixed');
    fakes.connectivity.control.mode = 'offline';
    const app = await openReview(AUTO_WEATHER, { fakes });
    expect(fakes.weatherProvider.fetch).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('');
    await enterText('Conditions', 'Sleet');
    expect(await saveReview(app)).toMatchObject({ state: 'Saved', weatherCondition: 'Sleet' });
  });

  it.each(['delay 10 s', 'time out', 'refuse'] as const)('saves None in mode "%s"', async (mode) => {
    const app = await openReview(AUTO_WEATHER, { fakes: createWeatherFakes(mode) });
    await advanceClock(8100);
    expect(screen.getByText(/could not be fetched/)).toBeOnTheScreen();
    await advanceClock(3000);
    expect(await saveReview(app)).toMatchObject({ weatherTempC: null, weatherSource: 'None' });
  });

  it('saves without waiting for the answer', async () => {
    const app = await openReview(AUTO_WEATHER, { fakes: createWeatherFakes('time out') });
    expect(await saveReview(app)).toMatchObject({ state: 'Saved', weatherSource: 'None' });
  });

  it('does not overwrite typed text with a late answer', async () => {
    const fetch = () => new Promise<Weather>((resolve) => setTimeout(() => resolve(FAKE_WEATHER), 5000));
    const app = await openReview(AUTO_WEATHER, { overrides: { weatherProvider: { fetch } } });
    await enterText('Temperature', '0');
    await advanceClock(6000);
    expect(await saveReview(app)).toMatchObject({
      weatherTempC: 0,
      weatherHumidity: 71,
      weatherSource: 'Manual',
    });
  });

  it('saves None without a provider', async () => {
    const app = await openReview(AUTO_WEATHER, { overrides: { weatherProvider: null } });
    expect(await saveReview(app)).toMatchObject({ weatherTempC: null, weatherSource: 'None' });
  });

  it('says in Settings that there is no provider', async () => {
    await renderApp({}, { overrides: { weatherProvider: null } });
    await pressTab('Settings');
    expect(screen.getByText(/has no weather service, so nothing is sent/)).toBeOnTheScreen();
  });
});
