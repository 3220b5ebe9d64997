import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../../test/actions';
import { buildBird, buildFlight, type TestRecords } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { buildPreviousDays, buildWeighIn, getTimeAtHour } from '../../../../test/weighIns';

const CHART_WIDTH = 326;

async function openWeightTab(records: TestRecords) {
  const app = await renderApp({ birds: [buildBird()], ...records });
  await pressButton('Open Kestrel A');
  return app;
}

function touchChart(x: number) {
  const chart = screen.getByRole('img', { name: /^Weight chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: x, pageX: x + 32 } });
  return chart;
}

describe('chart', () => {
  const weightLogs = [buildWeighIn(-48, 208), buildWeighIn(-24, 204), buildWeighIn(0, 200)];

  it('shows an empty state without weights', async () => {
    await openWeightTab({});
    expect(screen.getByText('No weights yet')).toBeOnTheScreen();
  });

  it('describes a single weight', async () => {
    await openWeightTab({ weightLogs: [buildWeighIn(0, 200)] });
    expect(screen.getByRole('img', { name: 'Weight chart: 200 g, Today' })).toBeOnTheScreen();
  });

  it.each([
    [190, 205, 'Target 190–205 g'],
    [190, null, 'Minimum 190 g'],
    [null, 205, 'Maximum 205 g'],
    [null, null, 'No target band'],
  ])('labels the targets %s and %s', async (targetMinG, targetMaxG, expected) => {
    await openWeightTab({ birds: [buildBird({ targetMinG, targetMaxG })], weightLogs });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('summarizes the last 30 weights by default', async () => {
    await openWeightTab({ weightLogs: [buildWeighIn(-999, 250), ...buildPreviousDays(30, 200, null)] });
    expect(screen.getByText('30 weights · Low 200 g · High 200 g')).toBeOnTheScreen();
  });

  it('summarizes every weight in the All range', async () => {
    await openWeightTab({ weightLogs: [buildWeighIn(-999, 250), ...buildPreviousDays(30, 200, null)] });
    await selectOption('All');
    expect(screen.getByText('31 weights · Low 200 g · High 250 g')).toBeOnTheScreen();
  });

  it('reads out the touched weight', async () => {
    await openWeightTab({ weightLogs });
    touchChart(0);
    expect(screen.getByText('208 g · 12 Jan, 12:00')).toBeOnTheScreen();
  });

  it('moves the read-out with a drag', async () => {
    await openWeightTab({ weightLogs });
    fireEvent(touchChart(0), 'responderMove', { nativeEvent: { pageX: CHART_WIDTH / 2 + 32 } });
    expect(screen.getByText('204 g · Yesterday, 12:00')).toBeOnTheScreen();
  });

  it('clears the read-out when scrolling takes over the touch', async () => {
    await openWeightTab({ weightLogs });
    fireEvent(touchChart(0), 'responderTerminate');
    expect(screen.queryByText(/12 Jan, 12:00/)).toBeNull();
  });

  it('shows an error when a range fails to load', async () => {
    const { fakes } = await openWeightTab({ weightLogs });
    fakes.databaseControl.mode = 'reads fail';
    await selectOption('1Y');
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
  });
});

describe('flying weight', () => {
  it('names the weight with the best response', async () => {
    const weightLogs = buildPreviousDays(6, 200, null).map((log, index) =>
      index < 3 ? { ...log, weightG: 210, response: 2 } : { ...log, response: 5 },
    );
    await openWeightTab({ weightLogs });
    expect(screen.getByText('Keenest at about 200 g')).toBeOnTheScreen();
  });

  it('counts a flight at the last weight before it', async () => {
    await openWeightTab({
      weightLogs: [buildWeighIn(-8, 204), buildWeighIn(-4, 200), buildWeighIn(0, 208)],
      flights: [buildFlight({ startedAt: getTimeAtHour(-2), success: true })],
    });
    expect(screen.getByLabelText('About 200 g, in band, 1 of 1 flights successful')).toBeOnTheScreen();
  });

  it.each([
    ['no weigh-in in the 12 hours before it', { startedAt: getTimeAtHour(-11), success: true }],
    ['no recorded outcome', { startedAt: getTimeAtHour(-23), success: null }],
  ])('excludes a flight with %s', async (_, flight) => {
    await openWeightTab({ weightLogs: [buildWeighIn(-24, 200)], flights: [buildFlight(flight)] });
    expect(screen.getByText('Find the real flying weight')).toBeOnTheScreen();
  });
});
