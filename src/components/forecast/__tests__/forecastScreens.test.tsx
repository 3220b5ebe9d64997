import { screen } from '@testing-library/react-native';

import { advanceClock, pickDateTime, pressButton, pressKeypadKeys } from '../../../../test/actions';
import { buildBird, buildFlight, buildHealthNote, type TestRecords } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { buildPreviousDays, buildWeighIn, getTimeAtHour } from '../../../../test/weighIns';

/** Mid-band is 200 g. */
const BIRD = buildBird({ targetMinG: 195, targetMaxG: 205 });
/** The bird loses 1 g an hour, and its largest feed is 40 g. */
const PREVIOUS_DAYS = [buildWeighIn(-2000, 200, 40), ...buildPreviousDays(7, 200, 24)];

function buildLogs(weightG: number, feedG: number | null = null): TestRecords {
  return { weightLogs: [...PREVIOUS_DAYS, buildWeighIn(0, weightG, feedG)] };
}

async function openBird(records: TestRecords = buildLogs(198)) {
  const app = await renderApp({ birds: [BIRD], ...records });
  await pressButton('Open Kestrel A');
  return app;
}

describe('forecast card', () => {
  it('says what is needed and shows no rate with two usable intervals', async () => {
    await openBird({ weightLogs: buildPreviousDays(3, 200, 24) });
    expect(screen.getByText('1 more day of weight and feed needed')).toBeOnTheScreen();
    expect(screen.queryByText('Loss per hour')).toBeNull();
  });

  it('words the plan as an estimate', async () => {
    await openBird();
    expect(screen.getByText('Feed about 26 g')).toBeOnTheScreen();
    expect(screen.getByText('An estimate, to weigh 200 g tomorrow at 12:00.')).toBeOnTheScreen();
  });

  it.each([
    [30, 'Top up to a full ration and weigh again'],
    [40, 'Keep to this full ration and weigh again'],
  ])('words a full ration after a logged feed of %d g', async (feedG, expected) => {
    await openBird(buildLogs(170, feedG));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows the loss rate', async () => {
    await openBird();
    expect(screen.getByLabelText('Loss per hour: 1.0 g')).toBeOnTheScreen();
  });

  it('shows the back-tested error', async () => {
    await openBird(buildLogs(208));
    expect(screen.getByLabelText('Usual error: ±2 g')).toBeOnTheScreen();
  });

  it('shows the plan in ounces when weights are in lb + oz', async () => {
    await openBird({ ...buildLogs(198), settings: { weightUnit: 'lboz' } });
    expect(screen.getByText('Feed about 0.92 oz')).toBeOnTheScreen();
  });

  it.each([
    [200, 24, 'In band tomorrow at 07:00'],
    [200, null, 'Likely in band now'],
    [196, null, 'Likely under its band now'],
    [220, 30, 'Stays over its band'],
  ])('describes the band entry of %d g with a feed of %s', async (weightG, feedG, expected) => {
    await openBird(buildLogs(weightG, feedG));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('predicts the weight at a chosen time', async () => {
    await openBird(buildLogs(200, 24));
    await pickDateTime(/Forecast time/, '2026-01-15 08:00');
    expect(screen.getByText('About 204 g')).toBeOnTheScreen();
  });

  it.each(['2026-01-14 13:00', '2026-01-16 00:01'])('refuses the time %s', async (text) => {
    await openBird();
    await pickDateTime(/Forecast time/, text);
    expect(screen.getByText('Choose a time between now and 16 Jan at 00:00.')).toBeOnTheScreen();
  });

  it('withdraws the plan 12 hours after the weigh-in', async () => {
    await openBird(buildLogs(198, 10));
    await advanceClock(10 * 3_600_000);
    expect(screen.getByText('Weigh for a feed plan')).toBeOnTheScreen();
  });

  it('follows the latest health note', async () => {
    const healthNotes = [
      buildHealthNote({ moltStage: 'Mid' }),
      buildHealthNote({ notedAt: getTimeAtHour(-99) }),
    ];
    await openBird({ ...buildLogs(203), healthNotes });
    expect(screen.getByText(/No reduction is planned .* molt/)).toBeOnTheScreen();
  });

  it.each([
    [true, 'Weigh again for a forecast'],
    [false, 'Feed about 26 g'],
  ])('handles a flight with success %s after the weigh-in', async (success, expected) => {
    await openBird({ ...buildLogs(198), flights: [buildFlight({ startedAt: getTimeAtHour(1), success })] });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says in the working that cold and food type are not modelled', async () => {
    await openBird();
    await pressButton('See working');
    expect(screen.getByText('Cold and food type are not modelled')).toBeOnTheScreen();
  });
});

describe('feed plan offer', () => {
  it('leaves the feed field empty', async () => {
    await openBird();
    await pressButton('Add feed');
    expect(screen.getByLabelText('Feed amount')).toHaveDisplayValue('');
  });

  it('fills in the amount still to feed when accepted', async () => {
    await openBird(buildLogs(198, 10));
    await pressButton('Add feed');
    await pressButton('Use 16 g');
    expect(screen.getByLabelText('Feed amount')).toHaveDisplayValue('16');
  });

  it('plans for the time chosen on Bird Detail', async () => {
    await openBird();
    await pickDateTime(/Forecast time/, '2026-01-15 08:00');
    await pressButton('Add feed');
    expect(screen.getByRole('button', { name: 'Use 22 g' })).toBeOnTheScreen();
  });

  it('offers no amount above the largest recorded feed', async () => {
    await openBird(buildLogs(180));
    await pressButton('Add feed');
    expect(screen.getByText('Feed a full ration and weigh again')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use/ })).toBeNull();
  });

  it('offers no top-up that is within the usual error', async () => {
    // Today's 6 g miss makes the usual error 1.5 g, and the feed is 1 g short.
    await openBird(buildLogs(194, 29));
    await pressButton('Add feed');
    expect(screen.getByText('Fed about enough')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use/ })).toBeNull();
  });

  it('plans for a weight that is not saved yet', async () => {
    await renderApp({ birds: [BIRD], weightLogs: PREVIOUS_DAYS });
    await pressButton('Weigh Kestrel A');
    await pressKeypadKeys('197');
    await pressButton(/^Feed/);
    expect(screen.getByRole('button', { name: 'Use 27 g' })).toBeOnTheScreen();
  });
});
