import { screen } from '@testing-library/react-native';

import { pressButton, pressDialogButton, pressTab } from '../../../test/actions';
import { buildBird, buildHealthNote, buildWeightLog, type TestRecords } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

async function openEntry(records: TestRecords, rowName: RegExp) {
  const app = await renderApp({ birds: [buildBird()], ...records });
  await pressTab('Journal');
  await pressButton(rowName);
  return app;
}

const openWeight = () => openEntry({ weightLogs: [buildWeightLog()] }, /200 g/);
const openHealthNote = () => openEntry({ healthNotes: [buildHealthNote()] }, /Good plumage/);

it('shows every field of a weight', async () => {
  const weightLog = buildWeightLog({
    weightG: 212,
    feedG: 22,
    foodType: 'Mouse',
    response: 4,
    casting: 'Abnormal',
    mutes: 'Green',
    note: 'Bated twice',
  });
  await openEntry({ weightLogs: [weightLog] }, /212 g/);
  for (const text of [
    'Kestrel A',
    '212 g',
    '+7 g over max',
    '22 g Mouse',
    'Keen',
    'Abnormal',
    'Green',
    'Bated twice',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows every field of a health note', async () => {
  const healthNote = buildHealthNote({
    plumage: 'Damaged',
    moltStage: 'Mid',
    wellness: 2,
    notes: 'Off her food',
  });
  await openEntry({ healthNotes: [healthNote] }, /Damaged/);
  for (const text of ['Kestrel A', 'Damaged', 'Mid molt', 'Unwell', 'Off her food']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('compares a weight with the one before it in time, not in order of entry', async () => {
  const weightLogs = [
    buildWeightLog({ loggedAt: 2000, weightG: 197 }),
    buildWeightLog({ loggedAt: 3000, weightG: 190 }),
    buildWeightLog({ loggedAt: 1000, weightG: 200 }),
  ];
  await openEntry({ weightLogs }, /197 g/);
  expect(screen.getByText('−3 g')).toBeOnTheScreen();
});

it('treats the first of two weights with equal times as the first weight', async () => {
  await openEntry({ weightLogs: [buildWeightLog({ weightG: 197 }), buildWeightLog()] }, /197 g/);
  expect(screen.getByText('First weight')).toBeOnTheScreen();
});

describe.each([
  ['weight', openWeight, 'Edit Weight'],
  ['health note', openHealthNote, 'Edit Health Note'],
])('a %s', (_kind, openDetail, editorTitle) => {
  it('opens its editor', async () => {
    await openDetail();
    await pressButton('Edit');
    expect(screen.getByText(editorTitle)).toBeOnTheScreen();
  });

  it('leaves the Journal once its deletion is confirmed', async () => {
    await openDetail();
    await pressButton('Delete');
    await pressDialogButton('Delete');
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });
});

it('keeps an entry whose deletion is cancelled', async () => {
  await openWeight();
  await pressButton('Delete');
  await pressDialogButton('Cancel');
  await pressButton('Back');
  expect(screen.getByTestId('entry-row')).toBeOnTheScreen();
});

it('stays open and reports the error when the deletion fails', async () => {
  const { fakes } = await openWeight();
  fakes.databaseControl.mode = 'writes fail';
  await pressButton('Delete');
  await pressDialogButton('Delete');
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
