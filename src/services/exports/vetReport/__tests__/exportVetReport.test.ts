import { createExportContext } from '../../../../../test/exports';
import { buildFormatter, TEST_LOCALE } from '../../../../../test/formatter';
import {
  buildBird,
  buildFlight,
  buildHealthNote,
  buildWeightLog,
  type TestRecords,
} from '../../../../../test/records';
import { setTimeZone } from '../../../../../test/timeZone';
import { exportVetReport } from '../exportVetReport';

const DAY_MS = 86_400_000;
const LAST_LOGGED_AT = Date.parse('2026-01-14T12:00:00Z');
const STORED_PHOTO_PATH = 'photos/stored.jpg';

async function renderHtml(records: TestRecords, bird = buildBird(), formatter = buildFormatter()) {
  const context = await createExportContext({ ...records, birds: [bird] });
  context.photoStorage.set(STORED_PHOTO_PATH, 'cGhvdG8=');
  return context.getText(await exportVetReport(context, bird, formatter));
}

/** Returns the words that a reader sees. */
async function renderText(...parameters: Parameters<typeof renderHtml>) {
  const html = await renderHtml(...parameters);
  return html.replace(/<head>.*<\/head>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
}

/** `weightsG` is newest first, one a day. */
function buildDailyLogs(weightsG: number[]) {
  return weightsG.map((weightG, index) =>
    buildWeightLog({ weightG, loggedAt: LAST_LOGGED_AT - index * DAY_MS }),
  );
}

it('identifies the bird', async () => {
  const text = await renderText({}, buildBird({ sex: 'Male', hatchYear: 2024, ringId: '4471W' }));
  expect(text).toContain('Kestrel A Common Kestrel Sex Male Hatch year 2024 Ring/ID 4471W Status Active');
});

it('gives the reason and date as the status of an archived bird', async () => {
  const text = await renderText({}, buildBird({ archiveReason: 'Dead', archivedAt: LAST_LOGGED_AT }));
  expect(text).toContain('Status Dead, 14 Jan 2026');
});

it('embeds the photo', async () => {
  const html = await renderHtml({}, buildBird({ photoUri: STORED_PHOTO_PATH }));
  expect(html).toContain('src="data:image/jpeg;base64,cGhvdG8="');
});

it('omits a photo whose file is missing', async () => {
  expect(await renderHtml({}, buildBird({ photoUri: 'photos/missing.jpg' }))).not.toContain('<img');
});

it('says so when there are no entries', async () => {
  expect(await renderText({})).toContain('No weights recorded. Medical card No health notes recorded.');
});

it('lists a weight with its band status, feed and observations', async () => {
  const weightLog = buildWeightLog({
    weightG: 212,
    feedG: 22,
    foodType: 'Mouse',
    response: 2,
    casting: 'None',
    mutes: 'Green',
    note: 'Fluffed up',
  });
  expect(await renderText({ weightLogs: [weightLog] })).toContain(
    '14 Jan 2026 12:00 212 g +7 g over max 22 g Mouse Slow None Green Fluffed up',
  );
});

it('lists a health note', async () => {
  const healthNote = buildHealthNote({
    wellness: 2,
    plumage: 'Damaged',
    moltStage: 'Mid',
    notes: 'Sore foot',
  });
  expect(await renderText({ healthNotes: [healthNote] })).toContain(
    '14 Jan 2026 Unwell (2/5) Damaged Mid Sore foot',
  );
});

it('shades the band on the chart', async () => {
  expect(await renderHtml({ weightLogs: buildDailyLogs([200, 195]) })).toMatch(/class="chart".*<rect/s);
});

it('states the change over the last seven days', async () => {
  const weightLogs = buildDailyLogs([180, 190, 190, 190, 190, 190, 190, 200, 250]);
  expect(await renderText({ weightLogs })).toContain('Change −20 g 10.0% since 7 Jan 2026');
});

it('states how many weights it leaves out', async () => {
  expect(await renderText({ weightLogs: buildDailyLogs(Array(45).fill(200)) })).toContain(
    'The latest 30 of 45',
  );
});

it('adds grams to a last weight in ounces', async () => {
  const text = await renderText(
    { weightLogs: [buildWeightLog()] },
    buildBird(),
    buildFormatter({ weightUnit: 'oz' }),
  );
  expect(text).toContain('Last weight 7.05 oz (200 g)');
});

it.each([
  ['Pacific/Auckland', '2026-01-13T18:00:00Z', '14 Jan 2026 07:00'],
  ['America/Los_Angeles', '2026-01-15T04:00:00Z', '14 Jan 2026 20:00'],
])('dates a weight by the local day in %s', async (timeZone, instant, expected) => {
  setTimeZone(timeZone);
  expect(await renderText({ weightLogs: [buildWeightLog({ loggedAt: Date.parse(instant) })] })).toContain(
    expected,
  );
});

it('escapes every user text', async () => {
  const text = '"></style><script>';
  const html = await renderHtml(
    {
      weightLogs: [text, text.repeat(3)].map((foodType) => buildWeightLog({ foodType, note: text })),
      healthNotes: [text, text.repeat(50)].map((notes) => buildHealthNote({ notes })),
    },
    buildBird({ name: text, species: text, ringId: text, photoUri: STORED_PHOTO_PATH }),
  );
  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;script&gt;');
});

it('is the same with and without flights, so that it holds no location', async () => {
  const flight = buildFlight({ source: 'GPS', notes: 'Manor Farm' });
  const routePoints = [
    { flightId: flight.id, seq: 0, segmentIndex: 0, lat: 51.05, lon: -1.31, accuracyM: 5, recordedAt: null },
  ];
  expect(await renderHtml({ flights: [flight], routePoints })).toBe(await renderHtml({}));
});

it.each([
  ['en-GB', '595pt 842pt'],
  ['en-US', '612pt 792pt'],
])('uses the paper size of %s', async (languageTag, size) => {
  const formatter = buildFormatter({}, { ...TEST_LOCALE, languageTag });
  expect(await renderHtml({}, buildBird(), formatter)).toContain(`size: ${size}`);
});
