import { screen } from '@testing-library/react-native';

import { pressSwitch, pressTab, selectOption } from '../../../test/actions';
import { BIRD_ID, buildBird, buildWeightLog } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { listLatestWeightLogs } from '../../database/weightLogRepository';

async function openSettings(weightG = 200) {
  const app = await renderApp({ birds: [buildBird()], weightLogs: [buildWeightLog({ weightG })] });
  await pressTab('Settings');
  return app;
}

it('starts in grams and kilometres', async () => {
  await openSettings();
  expect(screen.getByRole('radio', { name: 'g' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
});

it('shows 200 g as 7.05 oz without changing the stored value', async () => {
  const { database } = await openSettings();
  await selectOption('oz');
  await pressTab('Dashboard');
  expect(screen.getByText('7.05 oz')).toBeOnTheScreen();
  expect(await listLatestWeightLogs(database, BIRD_ID, 1)).toMatchObject([{ weightG: 200 }]);
});

it('shows weights in pounds and ounces', async () => {
  await openSettings(942.62);
  await selectOption('lb + oz');
  await pressTab('Dashboard');
  expect(screen.getByText('2 lb 1.25 oz')).toBeOnTheScreen();
});

it('shows tenths of a gram', async () => {
  await openSettings(93.5);
  await pressSwitch('Tenths of a gram');
  await pressTab('Dashboard');
  expect(screen.getByText('93.5 g')).toBeOnTheScreen();
});

it('keeps settings after a restart', async () => {
  const { restart } = await openSettings();
  await selectOption('Dark');
  await restart();
  await pressTab('Settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('keeps the previous unit and reports the error when the write fails', async () => {
  const { fakes } = await openSettings();
  fakes.databaseControl.mode = 'writes fail';
  await selectOption('mi');
  expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});
