import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/actions';
import { buildBird } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { buildWeighIn } from '../../../../test/weighIns';
import { saveWeightLog } from '../../../database/weightLogRepository';

const NOTICE = /consider seeing a vet/;

function renderWeightLoss(hourOffset = 0) {
  const weightLogs = [buildWeighIn(hourOffset - 48, 200), buildWeighIn(hourOffset, 188)];
  return renderApp({ birds: [buildBird()], weightLogs });
}

it.each([
  [-48, 'Down 6% since 12 Jan'],
  [-24, 'Down 6% since yesterday'],
  [-5, 'Down 6% since 07:00 today'],
])('dates a loss from a peak at hour %d as "%s"', async (peakHour, expected) => {
  await renderApp({ birds: [buildBird()], weightLogs: [buildWeighIn(peakHour, 200), buildWeighIn(0, 188)] });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('names the weight that the bird fell from', async () => {
  await renderWeightLoss();
  expect(screen.getByText(/quick drop from 200 g/)).toBeOnTheScreen();
});

it('does not compare the weights of different birds', async () => {
  await renderApp({
    birds: [buildBird(), buildBird({ id: 'sable', name: 'Sable' })],
    weightLogs: [{ ...buildWeighIn(-24, 600), birdId: 'sable' }, buildWeighIn(0, 188)],
  });
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('shows nothing for a loss from last month', async () => {
  await renderWeightLoss(-30 * 24);
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('stays dismissed after a restart', async () => {
  const { restart } = await renderWeightLoss();
  await pressButton('Dismiss');
  await restart();
  expect(screen.queryByText(NOTICE)).toBeNull();
});

it('returns after a dismissal when the bird loses more', async () => {
  const { database, restart } = await renderWeightLoss();
  await pressButton('Dismiss');
  await restart(() => saveWeightLog(database, buildWeighIn(2, 185)));
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});
