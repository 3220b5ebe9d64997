import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressButton, pressTab } from '../../../../test/actions';
import { buildBird, buildWeightLog, type TestRecords } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';

async function openSettings(records: TestRecords = { birds: [buildBird()], weightLogs: [buildWeightLog()] }) {
  const app = await renderApp(records);
  await pressTab('Settings');
  return app;
}

async function createBackup() {
  await pressButton(/^Back up/);
  await pressButton('Create backup');
}

describe('Back up', () => {
  it('hands a dated ZIP to the share sheet', async () => {
    const { fakes } = await openSettings();
    await createBackup();
    expect(fakes.sharing.sharedFiles).toMatchObject([
      { name: 'Tiercel-backup-2026-01-14.zip', mimeType: 'application/zip' },
    ]);
  });

  it('makes one backup on a double tap', async () => {
    const { fakes } = await openSettings();
    await pressButton(/^Back up/);
    const button = screen.getByRole('button', { name: 'Create backup' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(fakes.sharing.sharedFiles).toHaveLength(1);
  });

  it('shows a confirmed backup as the last one, also after a restart', async () => {
    const { restart } = await openSettings();
    await createBackup();
    await pressButton('Yes, it is saved');
    await restart();
    await pressTab('Settings');
    expect(screen.getByText('Last backup: Today, 14:10')).toBeOnTheScreen();
  });

  it('does not count a backup that is not confirmed', async () => {
    await openSettings();
    await createBackup();
    await pressButton('Close');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('shares the same file again on request', async () => {
    const { fakes } = await openSettings();
    await createBackup();
    await pressButton('No, share it again');
    const [first, second] = fakes.sharing.sharedFiles;
    expect(second).toEqual(first);
  });

  it('reports full storage and shares nothing', async () => {
    const { fakes } = await openSettings();
    fakes.files.control.mode = 'full';
    await createBackup();
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(fakes.sharing.sharedFiles).toEqual([]);
  });

  it('says that there is nothing to save before the first bird', async () => {
    await openSettings({});
    await pressButton(/^Back up/);
    expect(screen.getByText(/nothing to save yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create backup' })).toBeDisabled();
  });
});

describe('Export as JSON', () => {
  async function exportJson() {
    await pressButton(/^Export as JSON/);
    await pressButton('Export');
  }

  it('hands a dated JSON file to the share sheet', async () => {
    const { fakes } = await openSettings();
    await exportJson();
    expect(fakes.sharing.sharedFiles).toMatchObject([
      { name: 'Tiercel-records-2026-01-14.json', mimeType: 'application/json' },
    ]);
  });

  it('does not count as a backup', async () => {
    await openSettings();
    await exportJson();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});
