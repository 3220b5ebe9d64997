import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../../../../test/actions';
import type { TestFakes } from '../../../../test/fakes';
import { buildBird, buildWeightLog, type TestRecords } from '../../../../test/records';
import { renderApp } from '../../../../test/renderApp';

const RECORDS: TestRecords = {
  birds: [buildBird(), buildBird({ id: 'bird-2', name: 'Pip' })],
  weightLogs: [buildWeightLog(), buildWeightLog({ birdId: 'bird-2', weightG: 93.5 })],
};

function getSharedText({ sharing }: TestFakes): string {
  return sharing.sharedFiles.map(({ bytes }) => Buffer.from(bytes).toString()).join('');
}

describe('under Settings', () => {
  async function openSettings(records = RECORDS) {
    const { fakes } = await renderApp(records);
    await pressTab('Settings');
    return fakes;
  }

  it('shares a workbook', async () => {
    const fakes = await openSettings();
    await pressButton(/Excel workbook/);
    expect(fakes.sharing.sharedFiles).toMatchObject([
      { name: 'Tiercel-records-2026-01-14.xlsx', uti: 'org.openxmlformats.spreadsheetml.sheet' },
    ]);
  });

  it('shares the weights of every bird in the chosen unit', async () => {
    const fakes = await openSettings({ ...RECORDS, settings: { weightUnit: 'oz' } });
    await pressButton(/Weights CSV/);
    expect(getSharedText(fakes)).toMatch(/Weight \(oz\).*Kestrel A,7\.054798.*Pip,3\.298118/s);
  });

  it('shares the vet report of the chosen bird', async () => {
    const fakes = await openSettings();
    await pressButton(/Vet report/);
    await pressButton(/^Pip/);
    expect(getSharedText(fakes)).toContain('<h1>Pip</h1>');
  });

  it('says so when there are no weights', async () => {
    const fakes = await openSettings({ birds: RECORDS.birds });
    await pressButton(/Weights CSV/);
    expect(screen.getByText(/no weights to export yet/)).toBeOnTheScreen();
    expect(fakes.sharing.sharedFiles).toEqual([]);
  });

  it('says so when there are no birds', async () => {
    await openSettings({});
    await pressButton(/Excel workbook/);
    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
  });
});

describe('on Bird Detail', () => {
  async function openBirdSheet() {
    const { fakes } = await renderApp(RECORDS);
    await pressButton('Open Pip');
    await pressButton('Export or import');
    return fakes;
  }

  it('shares the weights of that bird only', async () => {
    const fakes = await openBirdSheet();
    await pressButton(/Weights CSV/);
    expect(getSharedText(fakes).trim().split('\r\n').slice(1)).toEqual(['2026-01-14,12:00,Pip,93.5,,,,,,']);
  });

  it('shares the vet report as a PDF', async () => {
    const fakes = await openBirdSheet();
    await pressButton(/Vet report/);
    expect(fakes.sharing.sharedFiles).toMatchObject([
      { name: expect.stringContaining('Tiercel-Pip-vet-report-2026-01-14.pdf'), mimeType: 'application/pdf' },
    ]);
  });

  it('closes the sheet after sharing', async () => {
    await openBirdSheet();
    await pressButton(/Excel workbook/);
    expect(screen.queryByText('Pip’s records')).toBeNull();
  });

  it.each(['Vet report', 'Excel workbook', 'Weights CSV'])(
    'reports full storage and leaves no file for %s',
    async (title) => {
      const { files } = await openBirdSheet();
      files.control.mode = 'full';
      await pressButton(new RegExp(title));
      expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
      expect(files.exportedFiles.size).toBe(0);
    },
  );
});
