import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { unparse } from 'papaparse';

import { createMemoryFile } from '../../../../dev/fakes/fakeFiles';
import { createCsvFile, readSpreadsheet } from '../../../../test/spreadsheet';
import { setTimeZone } from '../../../../test/timeZone';
import { createWorkbookBytes, type WorkbookValue } from '../../../../test/workbook';
import type { PickedFile } from '../../../device/files';
import { escapeSpreadsheetText } from '../../../models/spreadsheetText';
import { BYTES_PER_MEGABYTE, readPickedFile } from '../../readPickedFile';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../limits';
import { readWorkbook } from '../readWorkbook';

const HEADER = 'Date,Weight (g),Notes';

async function createXlsxFile(rowsBySheetName: Record<string, WorkbookValue[][]>) {
  return createMemoryFile('log.xlsx', await createWorkbookBytes(rowsBySheetName));
}

/** For XML that write-excel-file does not produce. Style 1 is a built-in date, and style 2 has `formatCode`. */
function createRawXlsxFile(
  rowsXml: string,
  { stringsXml = '', date1904 = 0, mergedRange = '', formatCode = '0' } = {},
) {
  const relationships = ['worksheet', 'sharedStrings', 'styles'].map(
    (kind) => `<Relationship Id="${kind}" Type="relationships/${kind}" Target="/xl/${kind}.xml"/>`,
  );
  const parts = {
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/workbook.xml': `<x:workbook><x:workbookPr date1904="${date1904}"/><x:sheet name="Log" r:id="worksheet"/></x:workbook>`,
    'xl/worksheet.xml': `<worksheet><sheetData>${rowsXml}</sheetData><mergeCell ref="${mergedRange}"/></worksheet>`,
    'xl/sharedStrings.xml': `<sst>${stringsXml}</sst>`,
    'xl/styles.xml': `<styleSheet><numFmt numFmtId="164" formatCode="${formatCode}"/>
      <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return createMemoryFile('log.xlsx', zipSync(Object.fromEntries(entries), { level: 0 }));
}

function expectRefusal(file: PickedFile, userMessage: RegExp) {
  return expect(readWorkbook(file)).rejects.toMatchObject({
    userMessage: expect.stringMatching(userMessage),
  });
}

describe('CSV', () => {
  it.each([
    ['tabs', 'Date\tWeight (g)\tNotes\n2026-01-13\t946,5\tkeen, sharp'],
    ['semicolons and no header', '13.01.2026;946,5 g;keen, sharp'],
    ['a separator hint', 'sep=|\r\nDate|Weight (g)|Notes\r\n2026-01-13|946.5|keen, sharp'],
    ['CR line ends', `${HEADER}\r2026-01-13,946.5,"keen, sharp"\r`],
    ['mixed line ends', `${HEADER}\r\n\n2026-01-13,946.5,"keen, sharp"\n,,\r\n`],
    ['a space after each comma', 'Date, Weight (g), Notes\n2026-01-13, 946.5, "keen, sharp"'],
    ['a comma after every data row', `${HEADER}\n2026-01-13,946.5,"keen, sharp",`],
  ])('with %s is read', async (_description, text) => {
    expect(await readSpreadsheet(createCsvFile(text))).toMatchObject({
      rows: [{ weightG: 946.5, note: 'keen, sharp' }],
      rowErrors: [],
    });
  });

  it('numbers lines past blank lines and line breaks in a note', async () => {
    const file = createCsvFile(HEADER, '', '2026-01-12,948,"one\ntwo"', '2026-01-13,heavy,');
    expect((await readSpreadsheet(file)).rowErrors).toMatchObject([{ lineNumber: 5 }]);
  });

  it('reports an unclosed quotation mark instead of reading later rows into the note', async () => {
    const file = createCsvFile(HEADER, '2026-01-11,947,', '2026-01-12,948,"keen', '2026-01-13,949,');
    expect(await readSpreadsheet(file)).toMatchObject({
      rows: [{ weightG: 947 }],
      rowErrors: [{ lineNumber: 3, message: expect.stringContaining('quotation mark') }],
    });
  });

  it('keeps quoted records whole across chunk boundaries', async () => {
    const note = 'a "keen",\r\nsharp bird '.repeat(20).trim();
    const records = Array.from({ length: 1000 }, () => ['2026-01-13', '948', note]);
    const { rows } = await readSpreadsheet(createCsvFile(HEADER, unparse(records)));
    expect(rows.map((row) => row.note)).toEqual(records.map(() => note));
  });

  it('returns any escaped note unchanged', async () => {
    const notes = fc
      .string({ unit: fc.constantFrom(...`ab =+-@'",;\t\r\né🦅`), minLength: 1 })
      .filter((note) => note === note.trim());
    await fc.assert(
      fc.asyncProperty(notes, fc.constantFrom(',', ';', '\t'), async (note, delimiter) => {
        const text = unparse([HEADER.split(','), ['2026-01-13', '948', escapeSpreadsheetText(note)]], {
          delimiter,
        });
        expect((await readSpreadsheet(createCsvFile(text))).rows).toMatchObject([{ note }]);
      }),
      { numRuns: 300 },
    );
  });
});

describe('XLSX', () => {
  it('reads date and time cells as the local clock', async () => {
    setTimeZone('America/Los_Angeles');
    const file = await createXlsxFile({
      Log: [
        ['Date', 'Time', 'Weight (g)'],
        [new Date('2026-01-11T00:00Z'), new Date('1899-12-31T14:10Z'), 948],
        [new Date('2026-01-12T07:05Z'), null, 948],
        [new Date('2026-01-13T00:00Z'), null, 948],
      ],
    });
    expect((await readSpreadsheet(file)).rows.map(({ loggedAt }) => loggedAt)).toEqual(
      ['2026-01-11T14:10-08:00', '2026-01-12T07:05-08:00', '2026-01-13T12:00-08:00'].map(Date.parse),
    );
  });

  it.each([
    ['a built-in date format', '<c s="1"><v>46035</v></c>', '2026-01-13'],
    ['an ISO date', '<c t="d"><v>2026-01-13T00:00:00Z</v></c>', '2026-01-13'],
    ['an uncalculated formula', '<c><f>1230-282</f><v></v></c>', '=1230-282'],
    ['inline text and a value', '<c t="inlineStr"><v>948</v><is><t>948</t></is></c>', '948'],
    ['a formula', '<c><f>A1*2</f><v>946.50000000000011</v></c>', 946.5],
    ['an error', '<c t="e"><v>#DIV/0!</v></c>', '#DIV/0!'],
    ['inline text', '<c t="inlineStr"><is><t>a_x000D_b &amp; _x005F_x0041_</t></is></c>', 'a\rb & _x0041_'],
    ['shared rich text', '<c t="s"><v>0</v></c>', 'very keen'],
  ])('reads a cell with %s', async (_description, cellXml, expected) => {
    const stringsXml = '<si><r><t>very </t></r><r><t>keen</t></r><rPh><t>kiin</t></rPh></si>';
    const file = createRawXlsxFile(`<row><c><v>1</v></c>${cellXml}</row>`, { stringsXml });
    expect((await readWorkbook(file)).suggestedSheet.dataRows).toEqual([
      { lineNumber: 1, cells: [1, expected] },
    ]);
  });

  it.each([
    ['0 &quot;gms&quot;', '948 g'],
    ['General\\ \\g', '948 g'],
    ['# ?/8&quot; oz&quot;', '948 oz'],
    ['0.000,&quot; kg&quot;', 948],
    ['0&quot; days&quot;', 948],
  ])('reads 948 in the number format %s as %j', async (formatCode, expected) => {
    const file = createRawXlsxFile('<row><c><v>1</v></c><c s="2"><v>948</v></c></row>', { formatCode });
    expect((await readWorkbook(file)).suggestedSheet.dataRows[0]?.cells).toEqual([1, expected]);
  });

  it.each([
    ['repeats a merged date', 'A1:A2', '<c r="B2"><v>940</v></c>', ['2026-01-13', 940]],
    ['does not repeat a merged weight', 'B1:B2', '<c s="1"><v>46036</v></c>', ['2026-01-14', '']],
  ])('%s', async (_description, mergedRange, cellXml, expected) => {
    const rowsXml = `<row><c s="1"><v>46035</v></c><c><v>948</v></c></row><row>${cellXml}</row>`;
    const { suggestedSheet } = await readWorkbook(createRawXlsxFile(rowsXml, { mergedRange }));
    expect(suggestedSheet.dataRows[1]?.cells).toEqual(expected);
  });

  it('suggests a visible sheet before a hidden one', async () => {
    const rows = [HEADER.split(','), ['2026-01-13', 948]];
    const parts = unzipSync(await createWorkbookBytes({ Old: rows, Log: rows }));
    const xml = strFromU8(parts['xl/workbook.xml']!).replace('name="Old"', 'name="Old" state="hidden"');
    const file = createMemoryFile('log.xlsx', zipSync({ ...parts, 'xl/workbook.xml': strToU8(xml) }));
    expect((await readWorkbook(file)).suggestedSheet.name).toBe('Log');
  });

  it('reads the 1904 date system', async () => {
    const file = createRawXlsxFile('<row><c s="1"><v>44573</v></c><c><v>948</v></c></row>', { date1904: 1 });
    expect((await readWorkbook(file)).suggestedSheet.dataRows[0]?.cells).toEqual(['2026-01-13', 948]);
  });

  it('offers values under a blank title as a column', async () => {
    const file = await createXlsxFile({
      Log: [
        ['Date', 'Weight (g)'],
        ['2026-01-13', 948, 'keen'],
      ],
    });
    expect((await readWorkbook(file)).suggestedSheet.columns[2]).toMatchObject({
      title: '',
      samples: ['keen'],
    });
  });

  it('keeps a note that looks escaped', async () => {
    const file = await createXlsxFile({ Log: [HEADER.split(','), ['2026-01-13', 948, "'=keen"]] });
    expect((await readSpreadsheet(file)).rows).toMatchObject([{ note: "'=keen" }]);
  });

  it("reports an error with the sheet's row number", async () => {
    const file = await createXlsxFile({ Log: [['Log'], [], HEADER.split(','), ['2026-01-13', -5]] });
    expect((await readSpreadsheet(file)).rowErrors).toMatchObject([{ lineNumber: 4 }]);
  });

  it('suggests the sheet that has weights', async () => {
    const file = await createXlsxFile({
      Costs: [
        ['Date', 'Bells'],
        ['2026-01-13', 18],
      ],
      Log: [HEADER.split(','), ['2026-01-13', 948]],
    });
    expect((await readWorkbook(file)).suggestedSheet.name).toBe('Log');
  });
});

describe('refuses', () => {
  it.each([
    ['Windows-1252', [0x74, 0x72, 0xe8, 0x73]],
    ['UTF-16', [0xff, 0xfe, 0x44, 0x00]],
    ['XLS', [0xd0, 0xcf, 0x11, 0xe0]],
  ])('%s, and names the formats to save as', (_name, bytes) =>
    expectRefusal(createMemoryFile('log', Uint8Array.from(bytes)), /“CSV UTF-8” or XLSX/),
  );

  it.each(['', HEADER, 'Dear diary'])('a file of only %j', (text) =>
    expectRefusal(createCsvFile(text), /no weights/),
  );

  it('an archive that is not a workbook', () =>
    expectRefusal(
      createMemoryFile('log.ods', zipSync({ 'content.xml': strToU8('<a/>') })),
      /not an Excel workbook/,
    ));

  it('a workbook with a corrupted value', () => {
    const bytes = Buffer.from(readPickedFile(createRawXlsxFile('<row><c><v>948</v></c></row>'), 1));
    bytes.write('148', bytes.indexOf('948'));
    return expectRefusal(createMemoryFile('log.xlsx', bytes), /damaged/);
  });

  it('a truncated workbook', async () => {
    const bytes = await createWorkbookBytes({ Log: [HEADER.split(',')] });
    await expectRefusal(createMemoryFile('log.xlsx', bytes.slice(0, 500)), /damaged/);
  });

  it('a file above the size limit', () =>
    expectRefusal(
      createMemoryFile('log.csv', new Uint8Array(MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE + 1)),
      /20 MB/,
    ));

  it('one row above the row limit', () =>
    expectRefusal(createCsvFile(HEADER, '2026-01-13,948,\n'.repeat(MAX_ROW_COUNT + 1)), /200,000 rows/));

  it('a workbook that declares too large an unpacked size', () => {
    const bytes = zipSync({ 'sheet.xml': strToU8('<a/>') }, { level: 0 });
    const centralHeaderOffset = Buffer.from(bytes).indexOf('PK\x01\x02');
    new DataView(bytes.buffer).setUint32(centralHeaderOffset + 24, 200 * BYTES_PER_MEGABYTE, true);
    return expectRefusal(createMemoryFile('log.xlsx', bytes), /once unpacked/);
  });

  it('a workbook with a value in its last column', () =>
    expectRefusal(createRawXlsxFile('<row><c r="XFD1"><v>1</v></c></row>'), /256 columns/));

  it('a workbook whose sheet is malformed', () => expectRefusal(createRawXlsxFile('<row><c>'), /damaged/));
});
