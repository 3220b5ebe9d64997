import { setTimeZone } from '../../../test/timeZone';
import { createExportFileName } from '../exportFile';

const TIMESTAMP = Date.parse('2026-01-14T18:00:00Z');

it.each([
  ['../Pip / "Old": weights', 'Tiercel-Pip-Old-weights-2026-01-14.csv'],
  ['Éowyn बाज़', 'Tiercel-Éowyn-बाज़-2026-01-14.csv'],
])('keeps only the letters and digits of %j', (subject, fileName) => {
  expect(createExportFileName(subject, TIMESTAMP, 'csv')).toBe(fileName);
});

it('dates the file by the local day', () => {
  setTimeZone('Pacific/Auckland');
  expect(createExportFileName('backup', TIMESTAMP, 'zip')).toBe('Tiercel-backup-2026-01-15.zip');
});
