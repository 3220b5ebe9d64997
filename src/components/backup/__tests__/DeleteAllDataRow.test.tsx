import { screen } from '@testing-library/react-native';

import { pressButton, pressDialogButton, pressTab } from '../../../../test/actions';
import { renderRecording } from '../../../../test/flights';
import { buildBird, buildFlight, buildWeightLog } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';
import { listBirds } from '../../../database/birdRepository';

async function openConfirmation() {
  const app = await renderApp({
    birds: [buildBird()],
    weightLogs: [buildWeightLog()],
    flights: [buildFlight()],
    settings: { weightUnit: 'oz', weightReminderOn: true },
  });
  await pressTab('Settings');
  await pressButton(/^Delete all data/);
  return app;
}

it('says what goes, and that there is no backup', async () => {
  await openConfirmation();
  expect(screen.getByText(/deletes 1 bird and 2 entries.*No backup yet/s)).toBeOnTheScreen();
});

it('deletes nothing when cancelled', async () => {
  const { database } = await openConfirmation();
  await pressDialogButton('Cancel');
  expect(await listBirds(database)).toHaveLength(1);
});

describe('Back up first', () => {
  async function createBackupFirst() {
    const app = await openConfirmation();
    await pressDialogButton('Back up first');
    await pressButton('Create backup');
    return app;
  }

  it('shares a backup', async () => {
    const { fakes } = await createBackupFirst();
    expect(fakes.sharing.sharedFiles).toHaveLength(1);
  });

  it('asks again once the backup is confirmed, and then deletes', async () => {
    const { database } = await createBackupFirst();
    await pressButton('Yes, it is saved');
    await pressDialogButton('Delete everything');
    expect(await listBirds(database)).toEqual([]);
  });

  it('deletes nothing when the second question is cancelled', async () => {
    const { database } = await createBackupFirst();
    await pressButton('Yes, it is saved');
    await pressDialogButton('Cancel');
    expect(await listBirds(database)).toHaveLength(1);
  });

  it('does not ask again when the backup is not confirmed', async () => {
    await createBackupFirst();
    await pressButton('Close');
    expect(screen.queryByText('Delete all data?')).toBeNull();
  });
});

it('returns the Dashboard to its empty state', async () => {
  await openConfirmation();
  await pressDialogButton('Delete everything');
  await pressTab('Dashboard');
  expect(screen.getByText('No birds yet')).toBeOnTheScreen();
});

it('resets the settings', async () => {
  await openConfirmation();
  await pressDialogButton('Delete everything');
  expect(screen.getByRole('radio', { name: 'g' })).toBeChecked();
});

it('cancels the reminders', async () => {
  const { fakes } = await openConfirmation();
  expect(fakes.notifications.schedules.size).toBe(1);
  await pressDialogButton('Delete everything');
  expect(fakes.notifications.schedules.size).toBe(0);
});

it('stops a recording', async () => {
  const { fakes } = await renderRecording();
  await pressButton('Back');
  await pressTab('Settings');
  await pressButton(/^Delete all data/);
  expect(fakes.location.isUpdating()).toBe(true);
  await pressDialogButton('Delete everything');
  expect(fakes.location.isUpdating()).toBe(false);
});

it('keeps the records and reports the error when the write fails', async () => {
  const { database, fakes } = await openConfirmation();
  fakes.databaseControl.mode = 'writes fail';
  await pressDialogButton('Delete everything');
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(await listBirds(database)).toHaveLength(1);
});
