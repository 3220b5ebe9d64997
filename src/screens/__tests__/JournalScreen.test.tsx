import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceClock,
  enterText,
  flushUpdates,
  pressButton,
  pressDialogButton,
  pressKeypadKeys,
  pressTab,
  selectOption,
} from '../../../test/actions';
import {
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  type TestRecords,
} from '../../../test/records';
import { renderApp, TEST_NOW } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import * as pageQueries from '../../database/journal/pageQueries';
import { SEARCH_DEBOUNCE_MS } from '../../hooks/journal/useJournalView';

const DAY_MS = 86_400_000;
const SABLE = buildBird({ id: 'sable', name: 'Sable' });

const MIXED_RECORDS = {
  birds: [buildBird(), SABLE],
  flights: [buildFlight({ quarryType: 'Rabbit', success: true }), buildFlight({ birdId: SABLE.id })],
  weightLogs: [
    buildWeightLog({ weightG: 212, feedG: 22, foodType: 'Mouse' }),
    buildWeightLog({ loggedAt: TEST_NOW - DAY_MS }),
    buildWeightLog({ birdId: SABLE.id }),
  ],
  healthNotes: [buildHealthNote({ plumage: 'Imping needed', wellness: 4 })],
};

/** One log a day, going back from today. Each weighs 1000 g plus its age in days. */
function buildDailyLogs(dayCount: number) {
  return Array.from({ length: dayCount }, (_, age) =>
    buildWeightLog({ loggedAt: TEST_NOW - age * DAY_MS, weightG: 1000 + age }),
  );
}

async function openJournal(records: TestRecords) {
  const app = await renderApp({ birds: [buildBird()], ...records });
  await pressTab('Journal');
  return app;
}

function getTileCounts(): string[] {
  return [/^Flights: /, /^Weight\/feed logs: /, /^Health events: /].map(
    (label) => screen.getByLabelText(label).props['aria-label'].split(': ')[1],
  );
}

async function filterByBird(name: string) {
  await pressButton(/^Bird filter/);
  await selectOption(name);
}

async function enterSearchText(text: string) {
  await enterText('Search the journal', text);
  await advanceClock(SEARCH_DEBOUNCE_MS);
}

async function scrollList(y: number) {
  fireEvent.scroll(screen.getByTestId('journal-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: y + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

describe('list', () => {
  it('says "No entries yet" on a fresh install', async () => {
    await openJournal({ birds: [] });
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  });

  it('reads 2, 3 and 1 for 2 flights, 3 weights and 1 health note', async () => {
    await openJournal(MIXED_RECORDS);
    expect(getTileCounts()).toEqual(['2', '3', '1']);
  });

  it.each([
    ['All', 6],
    ['Flights', 2],
    ['Weight', 3],
    ['Health', 1],
  ])('shows only the entries of the %s chip', async (chipName, entryCount) => {
    await openJournal(MIXED_RECORDS);
    await selectOption(chipName);
    expect(screen.getAllByTestId('entry-row')).toHaveLength(entryCount);
  });

  it.each<[RegExp, TestRecords]>([
    [
      /212 g.*Over.*12:00.*Kestrel A · Fed 22 g Mouse/,
      { weightLogs: [buildWeightLog({ weightG: 212, feedG: 22, foodType: 'Mouse' })] },
    ],
    [/Kestrel A · Not fed/, { weightLogs: [buildWeightLog({ feedG: 0 })] }],
    [/0\.50 km · 10 min.*Rabbit taken/, { flights: [buildFlight({ quarryType: 'Rabbit', success: true })] }],
    [/Rabbit · No kill/, { flights: [buildFlight({ quarryType: 'Rabbit', success: false })] }],
    [/Good plumage.*Wellness 5 of 5/, { healthNotes: [buildHealthNote()] }],
  ])('summarizes an entry as %s', async (summary, records) => {
    await openJournal(records);
    expect(screen.getByTestId('entry-row')).toHaveTextContent(summary);
  });

  it('gives each day one heading', async () => {
    await openJournal(MIXED_RECORDS);
    expect(screen.getAllByText(/^(Today|Yesterday)$/)).toHaveLength(2);
  });

  it('does not count a flight that is paused', async () => {
    await openJournal({ flights: [buildFlight(), buildFlight({ state: 'Paused' })] });
    expect(getTileCounts()).toEqual(['1', '0', '0']);
  });

  it('loads older entries when scrolled to the end of a page', async () => {
    await openJournal({ weightLogs: buildDailyLogs(60) });
    await scrollList(2400);
    await scrollList(2700);
    expect(screen.getByText('1055 g')).toBeOnTheScreen();
  });

  it('reads no page while a weight is saved from another tab', async () => {
    await openJournal({ weightLogs: [buildWeightLog()] });
    await pressTab('Dashboard');
    const loadFirstPage = jest.spyOn(pageQueries, 'loadFirstPage');
    await pressButton('Log Weight');
    await pressKeypadKeys('201');
    await pressButton('Save');
    expect(screen.getByText('201 g')).toBeOnTheScreen();
    expect(loadFirstPage).not.toHaveBeenCalled();
  });

  it('reloads only the first page after a save once scrolled back to the top', async () => {
    await openJournal({ weightLogs: buildDailyLogs(60) });
    for (const y of [2400, 2700, 0]) await scrollList(y);
    const loadAdjacentPage = jest.spyOn(pageQueries, 'loadAdjacentPage');
    await pressButton(/^1001 g/);
    await pressButton('Delete');
    await pressDialogButton('Delete');
    expect(screen.queryByText('1001 g')).toBeNull();
    expect(loadAdjacentPage).not.toHaveBeenCalled();
  });

  it('loads older entries again after a return to the top', async () => {
    await openJournal({ weightLogs: buildDailyLogs(60) });
    for (const y of [2400, 2700, 0, 2400, 2700]) await scrollList(y);
    expect(screen.getByText('1055 g')).toBeOnTheScreen();
  });

  it('shows a weight that was saved from another tab', async () => {
    await openJournal({ weightLogs: [buildWeightLog()] });
    await pressTab('Dashboard');
    await pressButton('Log Weight');
    await pressKeypadKeys('201');
    await pressButton('Save');
    await pressTab('Journal');
    expect(screen.getByRole('button', { name: /^201 g/ })).toBeOnTheScreen();
  });

  it('recovers from a failed read with Try again', async () => {
    const { fakes } = await openJournal(MIXED_RECORDS);
    fakes.databaseControl.mode = 'reads fail';
    await selectOption('Health');
    fakes.databaseControl.mode = 'working';
    await pressButton('Try again');
    expect(screen.getAllByTestId('entry-row')).toHaveLength(1);
  });
});

describe('bird filter', () => {
  it('narrows the tiles', async () => {
    await openJournal(MIXED_RECORDS);
    await filterByBird('Sable');
    expect(getTileCounts()).toEqual(['1', '1', '0']);
  });

  it('names the kind of entry that the bird lacks', async () => {
    await openJournal(MIXED_RECORDS);
    await filterByBird('Sable');
    await selectOption('Health');
    expect(screen.getByText('This bird has no health notes.')).toBeOnTheScreen();
  });

  it('shows the entries of an archived bird', async () => {
    const birds = [buildBird(), { ...SABLE, archiveReason: 'Released' as const, archivedAt: TEST_NOW }];
    await openJournal({ ...MIXED_RECORDS, birds });
    await filterByBird('Sable');
    expect(screen.getAllByTestId('entry-row')).toHaveLength(2);
  });

  it('falls back to the remaining birds when the selected bird is deleted', async () => {
    await openJournal(MIXED_RECORDS);
    await filterByBird('Sable');
    await pressTab('Dashboard');
    await pressButton('Open Sable');
    await pressButton('Edit');
    await pressButton(/^Delete bird/);
    await pressDialogButton('Delete');
    await pressTab('Journal');
    expect(screen.getByRole('button', { name: 'Bird filter: All birds' })).toBeOnTheScreen();
    expect(getTileCounts()).toEqual(['1', '2', '1']);
    expect(screen.getAllByTestId('entry-row')).toHaveLength(4);
  });
});

describe('search', () => {
  it('lists only the matching entries', async () => {
    await openJournal(MIXED_RECORDS);
    await enterSearchText('RABB');
    expect(screen.getByTestId('entry-row')).toHaveTextContent(/Rabbit taken/);
  });

  it('offers the whole journal when nothing matches', async () => {
    await openJournal(MIXED_RECORDS);
    await enterSearchText('%');
    await pressButton('Show everything');
    await advanceClock(SEARCH_DEBOUNCE_MS);
    expect(screen.getAllByTestId('entry-row')).toHaveLength(6);
  });
});

describe('calendar', () => {
  async function jumpToTenthOfDecember() {
    await openJournal({ weightLogs: buildDailyLogs(40) });
    await pressButton('Calendar');
    await pressButton('Previous month');
    await pressButton(/10 December 2025: Weight/);
  }

  it('names the kinds of entry on a day', async () => {
    await openJournal(MIXED_RECORDS);
    await pressButton('Calendar');
    expect(await screen.findByRole('button', { name: /14 January: Flights, Weight, Health$/ })).toBeEnabled();
  });

  it('disables a day without entries', async () => {
    await openJournal(MIXED_RECORDS);
    await pressButton('Calendar');
    await screen.findByRole('button', { name: /14 January: Flights/ });
    expect(screen.getByRole('button', { name: /12 January: No entries$/ })).toBeDisabled();
  });

  it('lists the chosen day and the days before it', async () => {
    await jumpToTenthOfDecember();
    expect(screen.getByText('1035 g')).toBeOnTheScreen();
    expect(screen.getByText('1039 g')).toBeOnTheScreen();
    expect(screen.queryByText('1034 g')).toBeNull();
  });

  it('reaches newer entries after a jump', async () => {
    await jumpToTenthOfDecember();
    await pressButton('Show newer entries');
    expect(screen.getByText('1034 g')).toBeOnTheScreen();
  });

  it('returns to the latest entries after a jump', async () => {
    await jumpToTenthOfDecember();
    await pressButton('Back to latest');
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  it('reaches a day ten years ago through the month picker', async () => {
    const oldLog = buildWeightLog({ loggedAt: Date.parse('2016-03-08T09:00:00Z'), weightG: 188 });
    await openJournal({ weightLogs: [buildWeightLog(), oldLog] });
    await pressButton('Calendar');
    await pressButton(/choose another month/);
    await selectOption('Year: 2016');
    await selectOption('Month: Mar');
    await pressButton(/ 8 March 2016: Weight/);
    expect(screen.getByTestId('entry-row')).toHaveTextContent(/188 g/);
  });
});

describe.each([
  ['Pacific/Auckland', '2026-01-10T07:00:00+13:00', '07:00'],
  ['America/Los_Angeles', '2026-01-10T20:00:00-08:00', '20:00'],
])('a weight logged in %s at %s', (timeZone, isoTime, localTime) => {
  beforeEach(async () => {
    setTimeZone(timeZone);
    await openJournal({ weightLogs: [buildWeightLog({ loggedAt: Date.parse(isoTime) })] });
  });

  it('is listed under its local day', () => {
    expect(screen.getByText(/^Saturday,? 10 January$/)).toBeOnTheScreen();
  });

  it('marks its local day in the calendar', async () => {
    await pressButton('Calendar');
    expect(await screen.findByRole('button', { name: /10 January: Weight$/ })).toBeOnTheScreen();
  });

  it('has its local day and time in Entry Detail', async () => {
    await pressButton(/200 g/);
    expect(screen.getByText(new RegExp(`10 January · ${localTime}$`))).toBeOnTheScreen();
  });
});

it('jumps to the last hour of a 25-hour day', async () => {
  const lateLog = buildWeightLog({ loggedAt: Date.parse('2025-10-26T23:30:00Z') });
  await openJournal({ weightLogs: [lateLog] });
  await pressButton('Calendar');
  await pressButton(/26 October 2025: Weight/);
  expect(screen.getByTestId('entry-row')).toHaveTextContent(/23:30/);
});
