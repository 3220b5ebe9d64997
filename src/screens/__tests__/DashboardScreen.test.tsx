import { screen } from '@testing-library/react-native';

import { advanceClock, pressButton, returnToForeground } from '../../../test/actions';
import { buildBird, buildWeightLog } from '../../../test/records';
import { renderApp, TEST_NOW } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';

const DAY_MS = 86_400_000;

it('shows "No birds yet" on a fresh install', async () => {
  await renderApp();
  expect(screen.getByText('No birds yet')).toBeOnTheScreen();
});

it.each(['Log Weight', 'Log Flight', 'Health Note'])(
  'opens Add Bird from %s when no bird exists',
  async (action) => {
    await renderApp();
    await pressButton(action);
    expect(screen.getByRole('heading', { name: 'Add Bird' })).toBeOnTheScreen();
  },
);

it('shows the latest weight by time, not the last one entered', async () => {
  const weightLogs = [
    buildWeightLog({ weightG: 201 }),
    buildWeightLog({ weightG: 195, loggedAt: TEST_NOW - DAY_MS }),
  ];
  await renderApp({ birds: [buildBird()], weightLogs });
  expect(screen.getByText('201 g')).toBeOnTheScreen();
});

it('shows no band status when a target is missing', async () => {
  await renderApp({
    birds: [buildBird({ targetMinG: null })],
    weightLogs: [buildWeightLog({ weightG: 300 })],
  });
  expect(screen.queryByText(/over max|under min|In band/)).toBeNull();
});

describe('week strip', () => {
  const createdAt = TEST_NOW - 30 * DAY_MS;
  const yesterdayLog = buildWeightLog({ loggedAt: TEST_NOW - DAY_MS });

  it('does not complete a day on which one of two birds was weighed', async () => {
    await renderApp({
      birds: [buildBird({ createdAt }), buildBird({ id: 'pip', createdAt })],
      weightLogs: [yesterdayLog],
    });
    expect(screen.getByLabelText('Tuesday 13 January: 1 bird weighed')).toBeOnTheScreen();
  });

  it('ignores a bird that was added after the day', async () => {
    await renderApp({
      birds: [buildBird({ createdAt }), buildBird({ id: 'pip' })],
      weightLogs: [yesterdayLog],
    });
    expect(screen.getByLabelText('Tuesday 13 January: every bird weighed')).toBeOnTheScreen();
  });
});

it.each([
  ['Pacific/Auckland', '2026-01-14T07:00:00+13:00', 'Today, 07:00'],
  ['America/Los_Angeles', '2026-01-14T20:00:00-08:00', 'Today, 20:00'],
])('keeps a weigh-in in %s on its local day', async (timeZone, isoTime, expectedText) => {
  setTimeZone(timeZone);
  const loggedAt = Date.parse(isoTime);
  await renderApp({ birds: [buildBird()], weightLogs: [buildWeightLog({ loggedAt })] }, { now: loggedAt });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday 14 January: every bird weighed')).toBeOnTheScreen();
});

it('asks for a new weight after midnight', async () => {
  await renderApp(
    { birds: [buildBird()], weightLogs: [buildWeightLog()] },
    { now: Date.parse('2026-01-14T23:59:30Z') },
  );
  await advanceClock(60_000);
  expect(screen.getByText('Time to weigh')).toBeOnTheScreen();
});

it('shows times in a new time zone after the next foreground', async () => {
  await renderApp({ birds: [buildBird()], weightLogs: [buildWeightLog()] });
  setTimeZone('Asia/Dubai');
  await returnToForeground();
  expect(screen.getByText('Today, 16:00')).toBeOnTheScreen();
});
