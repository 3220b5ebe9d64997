import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  enterText,
  pressButton,
  pressDialogButton,
  pressTab,
  returnToForeground,
  selectOption,
} from '../../../test/actions';
import { createTestFakes, type TestFakes } from '../../../test/fakes';
import { listAllFlights, renderRecording, walkNorth } from '../../../test/flights';
import { buildBird, buildFlight, buildWeightLog } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

const HOUR_MS = 3_600_000;
const TWO_BIRDS = [buildBird(), buildBird({ id: 'bird-2', name: 'Sable' })];

async function openLogFlight(locationMode: TestFakes['location']['control']['mode']) {
  const fakes = createTestFakes();
  fakes.location.control.mode = locationMode;
  const app = await renderApp({ birds: [buildBird()] }, { fakes });
  await pressButton('Log Flight');
  return app;
}

describe('before Start', () => {
  it('preselects the bird that flew last', async () => {
    await renderApp({ birds: TWO_BIRDS, flights: [buildFlight({ birdId: 'bird-2' })] });
    await pressButton('Log Flight');
    expect(screen.getByRole('radio', { name: 'Sable' })).toBeChecked();
  });

  it('records for the selected bird', async () => {
    const { database } = await renderApp({ birds: TWO_BIRDS });
    await pressButton('Log Flight');
    await selectOption('Sable');
    await pressButton('Start');
    expect(await listAllFlights(database)).toMatchObject([{ birdId: 'bird-2', state: 'Recording' }]);
  });

  it('shows a weight from the last 12 hours', async () => {
    await renderApp({ birds: [buildBird()], weightLogs: [buildWeightLog()] });
    await pressButton('Log Flight');
    expect(screen.getByText('Weighed at 12:00')).toBeOnTheScreen();
  });
});

describe('location access', () => {
  it('asks for permission at Start, and records once it is granted', async () => {
    await openLogFlight('ask, then allow');
    await pressButton('Start');
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('stores no flight when the permission prompt is refused', async () => {
    const { database } = await openLogFlight('ask, then deny');
    await pressButton('Start');
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
    expect(await listAllFlights(database)).toEqual([]);
  });

  it('offers manual entry only when permission is denied, and saves a manual flight', async () => {
    const { database } = await openLogFlight('denied');
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
    await pressButton('Enter by hand');
    await enterText('Duration', '25');
    await enterText('Distance', '1.2');
    await pressButton('Save flight');
    expect(await listAllFlights(database)).toMatchObject([
      { source: 'Manual', state: 'Saved', durationSec: 1500, distanceM: 1200 },
    ]);
  });

  it('opens the device settings when permission is denied', async () => {
    const { fakes } = await openLogFlight('denied');
    await pressButton('Open settings');
    expect(fakes.system.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('offers Start after permission is granted in the device settings', async () => {
    const { fakes } = await openLogFlight('denied');
    fakes.location.control.mode = 'precise';
    await returnToForeground();
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('asks again after a refusal that is not final', async () => {
    await openLogFlight('denied once');
    await pressButton('Allow location');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  it('warns of approximate location', async () => {
    await openLogFlight('approximate');
    expect(screen.getByText('Location is only approximate')).toBeOnTheScreen();
  });

  it('withholds Start while location services are off', async () => {
    await openLogFlight('services off');
    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('reports location services being switched off while recording', async () => {
    const { fakes } = await renderRecording();
    fakes.location.control.mode = 'services off';
    await advanceClock(6000);
    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  });
});

describe('while recording', () => {
  it('adds a 500 m walk to the journal, without the paused time', async () => {
    const { fakes } = await renderRecording();
    await walkNorth(fakes, 200);
    await pressButton('Pause');
    await advanceClock(120_000);
    await pressButton('Resume');
    await walkNorth(fakes, 200, 250);
    await pressButton('Stop');
    await pressButton('Save flight');
    await pressButton('Done');
    await pressTab('Journal');
    expect(screen.getByText('0.50 km · 7 min')).toBeOnTheScreen();
  });

  it('shows the elapsed time and the distance', async () => {
    const { fakes } = await renderRecording();
    await walkNorth(fakes, 120);
    expect(screen.getByRole('timer')).toHaveTextContent('02:00');
    expect(screen.getByText('0.15 km')).toBeOnTheScreen();
  });

  it('shows "No GPS signal" and keeps the timer running', async () => {
    await renderRecording();
    await advanceClock(30_000);
    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('00:30');
  });

  it('removes "No GPS signal" when a fix arrives', async () => {
    const { fakes } = await renderRecording();
    await advanceClock(30_000);
    await walkNorth(fakes, 0);
    expect(screen.queryByText('No GPS signal')).toBeNull();
  });

  it('does not render the map again as time passes', async () => {
    const TileRouteMap = jest.fn(() => null);
    const { fakes } = await renderRecording({}, { overrides: { TileRouteMap } });
    await walkNorth(fakes, 20);
    expect(TileRouteMap).toHaveBeenCalled();
    TileRouteMap.mockClear();
    await advanceClock(10_000);
    expect(TileRouteMap).not.toHaveBeenCalled();
  });

  it('keeps the screen awake until Pause', async () => {
    const { fakes } = await renderRecording();
    await pressButton('Pause');
    expect(fakes.system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('shows a bar on other screens that leads back', async () => {
    await renderRecording();
    await pressButton('Back');
    await pressButton('Log Weight');
    await pressButton('Recording. Return to the flight');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  it('leaves the flight out of the journal', async () => {
    await renderRecording();
    await pressButton('Back');
    await pressTab('Journal');
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('stops when the bird is deleted', async () => {
    const { fakes } = await renderRecording();
    await pressButton('Back');
    await pressButton('Open Kestrel A');
    await pressButton('Edit');
    await pressButton(/^Delete/);
    await pressDialogButton('Delete');
    expect(fakes.location.isUpdating()).toBe(false);
    expect(screen.queryByText('Recording')).toBeNull();
  });

  it('reports that the route cannot be written', async () => {
    const { fakes } = await renderRecording();
    fakes.databaseControl.mode = 'writes fail';
    await advanceClock(3000);
    expect(screen.getByText('The route is not being saved')).toBeOnTheScreen();
  });
});

describe('after the process is killed', () => {
  async function killAfterWalk(durationSec: number, buttonName?: string) {
    const app = await renderRecording();
    await walkNorth(app.fakes, durationSec);
    if (buttonName) await pressButton(buttonName);
    await app.restart(() => jest.advanceTimersByTime(HOUR_MS));
    return app;
  }

  it('resumes without counting the time in between', async () => {
    await killAfterWalk(120);
    await pressDialogButton('Resume');
    await advanceClock(5000);
    expect(screen.getByRole('timer')).toHaveTextContent('02:05');
  });

  it('asks for permission again on Resume when a one-time grant has expired', async () => {
    const { fakes } = await killAfterWalk(120);
    fakes.location.control.mode = 'ask, then allow';
    await pressDialogButton('Resume');
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('saves the whole partial flight', async () => {
    const { database } = await killAfterWalk(120);
    await pressDialogButton('Review and save');
    await pressButton('Save flight');
    expect(await listAllFlights(database)).toMatchObject([
      { state: 'Saved', durationSec: 120, distanceM: expect.closeTo(150) },
    ]);
  });

  it('restores a paused flight as paused', async () => {
    await killAfterWalk(300, 'Pause');
    await pressDialogButton('Later');
    await pressButton('Flight paused. Return to the flight');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('05:00');
  });

  it('offers a flight that was in review', async () => {
    await killAfterWalk(120, 'Stop');
    expect(screen.getByText(/2 min and 0\.15 km were recorded/)).toBeOnTheScreen();
  });

  it('keeps time that passed without any fix', async () => {
    const { restart } = await renderRecording();
    await advanceClock(45_000);
    await restart();
    expect(screen.getByText(/45 s and 0\.00 km were recorded/)).toBeOnTheScreen();
  });
});
