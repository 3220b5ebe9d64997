import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressKeypadKeys } from '../../test/actions';
import { createTestFakes } from '../../test/fakes';
import { buildBird } from '../../test/records';
import { renderApp } from '../../test/renderApp';

async function launchWithFailingDatabase() {
  const fakes = createTestFakes();
  fakes.databaseControl.mode = 'reads fail';
  await renderApp({ birds: [buildBird()] }, { fakes });
  return fakes;
}

it('replaces the splash screen with an error when the database fails at launch', async () => {
  const fakes = await launchWithFailingDatabase();
  expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
  expect(fakes.system.hideSplashScreen).toHaveBeenCalled();
});

it('shows the existing records when a retry succeeds', async () => {
  const fakes = await launchWithFailingDatabase();
  fakes.databaseControl.mode = 'working';
  await pressButton('Try again');
  expect(screen.getByText('Kestrel A')).toBeOnTheScreen();
});

it('keeps a bird and its weight after a restart', async () => {
  const { restart } = await renderApp();
  await pressButton('Add Bird');
  await enterText('Name', 'Pip');
  await enterText('Species', 'Merlin');
  await pressButton('Save');
  await pressButton('Log weight');
  await pressKeypadKeys('168');
  await pressButton('Save');
  await restart();
  expect(screen.getByText('Pip')).toBeOnTheScreen();
  expect(screen.getByText('168 g')).toBeOnTheScreen();
});
