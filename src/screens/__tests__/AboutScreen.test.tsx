import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, pressTab } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';
import type { Dependencies } from '../../services/dependencies';

async function openAbout(overrides: Partial<Dependencies> = {}) {
  await renderApp({}, { overrides });
  await pressTab('Settings');
  await pressButton(/^About Tiercel/);
}

it('shows the version', async () => {
  await openAbout();
  expect(screen.getByText(/Version 1\.0\.0/)).toBeOnTheScreen();
});

it('lists map tiles and shared files as what can leave the phone', async () => {
  await openAbout();
  expect(screen.getByText('Map tile requests')).toBeOnTheScreen();
  expect(screen.getByText('Files that you share')).toBeOnTheScreen();
});

it('describes the device backup of this platform', async () => {
  await openAbout();
  const expectedText = Platform.OS === 'ios' ? /Your iCloud backup/ : /cloud backup is turned off/;
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists the weather service when the build has one', async () => {
  await openAbout();
  expect(screen.getByText('Weather auto-fill')).toBeOnTheScreen();
});

it('omits the weather service when the build has none', async () => {
  await openAbout({ weatherProvider: null });
  expect(screen.queryByText('Weather auto-fill')).toBeNull();
});
