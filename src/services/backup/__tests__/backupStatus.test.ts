import { createTestPhone } from '../../../../test/backups';
import {
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  type TestRecords,
} from '../../../../test/records';
import { confirmBackup, dismissBackupPrompt, isBackupPromptDue } from '../backupStatus';

const NOW = Date.parse('2026-03-01T12:00:00Z');
const getTimestampDaysAgo = (dayCount: number) => NOW - dayCount * 86_400_000;

async function openDatabaseWith(records: TestRecords) {
  return (await createTestPhone({ birds: [buildBird()], ...records })).database;
}

function openDatabaseWithEntry(ageDays: number) {
  return openDatabaseWith({ weightLogs: [buildWeightLog({ updatedAt: getTimestampDaysAgo(ageDays) })] });
}

it.each([
  [false, 29],
  [true, 30],
])('returns %s for an entry of %i days with no backup', async (isDue, ageDays) => {
  expect(await isBackupPromptDue(await openDatabaseWithEntry(ageDays), NOW)).toBe(isDue);
});

it.each([
  ['flight', { flights: [buildFlight({ updatedAt: getTimestampDaysAgo(31) })] }],
  ['health note', { healthNotes: [buildHealthNote({ updatedAt: getTimestampDaysAgo(31) })] }],
])('counts a %s as an entry', async (_kind, records) => {
  expect(await isBackupPromptDue(await openDatabaseWith(records), NOW)).toBe(true);
});

it.each([
  [false, 'after', 39],
  [true, 'before', 41],
])('returns %s when the last backup was made %s the entry', async (isDue, _order, backupAgeDays) => {
  const database = await openDatabaseWithEntry(40);
  await confirmBackup(database, getTimestampDaysAgo(backupAgeDays));
  expect(await isBackupPromptDue(database, NOW)).toBe(isDue);
});

it.each([
  [false, 29],
  [true, 30],
])('returns %s when the prompt was dismissed %i days ago', async (isDue, dismissalAgeDays) => {
  const database = await openDatabaseWithEntry(90);
  await dismissBackupPrompt(database, getTimestampDaysAgo(dismissalAgeDays));
  expect(await isBackupPromptDue(database, NOW)).toBe(isDue);
});

it.each([
  ['backup', confirmBackup],
  ['dismissal', dismissBackupPrompt],
])('ignores a %s dated by a clock that was a year ahead', async (_event, saveTime) => {
  const database = await openDatabaseWithEntry(90);
  await saveTime(database, getTimestampDaysAgo(-365));
  expect(await isBackupPromptDue(database, NOW)).toBe(true);
});
