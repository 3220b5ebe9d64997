import { assignRole } from '../columns';
import { detectLayout } from '../detectLayout';

function detectLines(...lines: string[]) {
  return detectLayout({
    name: null,
    rows: lines.map((line, index) => ({ lineNumber: index + 1, cells: line.split('|') })),
  });
}

const detectRoles = (...lines: string[]) =>
  detectLines(...lines)
    .columns.map(({ role }) => role)
    .join(' ');

describe('roles', () => {
  it.each([
    ['Remarks|WT|Hawk|DAY', 'keen|948|Bracken|2026-01-13', 'note weight bird date'],
    ['Datum|Uhrzeit|Gewicht|Bemerkung', '13.01.2026|7:30|948|gut', 'date time weight note'],
    ['birdName|weight_g|foodType|feedG|date', 'Pip|212|Mouse|22|2026-01-13', 'bird weight food feed date'],
    ['Day|Date|Weight', 'Tue|2026-01-13|948', 'ignored date weight'],
    ['Date|Scale weight', '2026-01-13|948', 'date weight'],
    ['Time|Grams', '2026-01-13 07:30|948', 'date weight'],
    ['Date|Target weight|Weight|Weight change', '2026-01-13|950|948|-2', 'date ignored weight ignored'],
    ['Date|Weight|Food', '2026-01-13|948|70', 'date weight feed'],
    ['Date|Weight|Feed (g)|Food', '2026-01-13|948||2', 'date weight feed food'],
    ['Date|Weight|Feed', '2026-01-13|948|2 DOC', 'date weight food'],
    ['Date|Weight|Food weight|Feed time', '2026-01-13|948|70|17:00', 'date weight feed ignored'],
    ['Date|Bird ID|Bird|Weight', '2026-01-13|A1|Pip|212', 'date ignored bird weight'],
    ['Date|Lb|Oz', '2026-01-13|2|1.25', 'date pounds weight'],
    ['Date|Bracken|Morning Star|Temp', '2026-01-13|948|212|6', 'date birdWeight birdWeight ignored'],
    ['Date|Night Hawk (g)|Pip (g)', '2026-01-13|948|212', 'date birdWeight birdWeight'],
    ['Date|Bracken|Pip|Feed', '2026-01-13|948|212|70', 'date birdWeight birdWeight ignored'],
    [
      'Date|Weight|Response|Casting|Mutes',
      '2026-01-13|948|4|None|Green',
      'date weight response casting mutes',
    ],
    ['Date|Weight|Response', '2026-01-13|948|came at once', 'date weight note'],
    ['Date|Weight|Response (1-10)', '2026-01-13|948|4', 'date weight note'],
    ['Date|Weight|Fed weight|Flying time', '2026-01-13|948|1018|0:45', 'date weight ignored ignored'],
    ['Date|Weight|AM feed|PM feed', '2026-01-13|948|20|50', 'date weight note note'],
    ['Date|Handler name|Which bird?|Weight', '2026-01-13|Sam|Pip|212', 'date ignored bird weight'],
    ['Date|Gross|Tare|Net', '2026-01-13|1230|282|948', 'date ignored ignored weight'],
    ['Date|Weight with bells', '2026-01-13|948', 'date weight'],
    [
      'Datum|Beizvogel|Körpergewicht|Futtermenge|Futterart',
      '13.01.2026|Pip|212|22|Maus',
      'date bird weight feed food',
    ],
    ['Date|Poids cible|Poids du jour (g)|Repas', '13/01/2026|950|948|70', 'date ignored weight feed'],
  ])('of %j with %j are %j', (header, row, expected) => {
    expect(detectRoles(header, row)).toBe(expected);
  });

  it('come from the values in a sheet without a header', () => {
    expect(detectRoles('Tue|2026-01-13|07:30|Pip|212|keen')).toBe('ignored date time bird weight note');
  });

  it.each([
    'Date|AM|PM',
    'Date|Value1|Value2',
    'Date|A|B',
    'Date|Weight (g)|Weight (oz)',
    'Date|Weight before feed|Weight after feed',
    'Date|Top weight|Fat weight',
    'Date|Flying weight|Actual',
    'Datum|Gewicht vor Atzung|Gewicht nach Atzung',
    'Date|Poids matin|Poids soir',
    'Date|Weight 1|Weight 2',
    '2026-01-12|946|70',
  ])('leave the weight open under %j', (firstLine) => {
    expect(detectRoles(firstLine, '2026-01-13|948|33')).toBe('date ignored ignored');
  });
});

describe('the table', () => {
  it.each([
    ['a title', 'Weight log 2026||'],
    ['export details', 'Export date|2026-01-14|'],
    ["a bird's details", 'Hatched|2023-05-01|950'],
    ['labelled values', 'Bird: Bracken|Flying weight: 950 g|'],
  ])('starts below %s', (_description, line) => {
    expect(detectLines(line, 'Date|Weight|Notes', '2026-01-13|948|').headerRow?.lineNumber).toBe(2);
  });

  it('keeps an invalid first row of a sheet without a header', () => {
    expect(detectLines('not a date|946', '2026-01-13|948').dataRows).toHaveLength(2);
  });

  it('takes units from a row below the header', () => {
    const { columns } = detectLines('Date|Weight|Feed', '|(oz)|g', '2026-01-13|33|70');
    expect(columns.map(({ header }) => header.unit)).toEqual([null, 'oz', 'g']);
  });

  it.each([
    ['|Bracken||Pip|', 'Date|Weight|Feed|Weight|Feed'],
    ['Date|Bracken||Pip|', '|Weight|Feed|Weight|Feed'],
  ])('takes bird names from the header rows %j and %j', (...headerLines) => {
    const { columns } = detectLines(...headerLines, '2026-01-13|948|70|212|22');
    expect(columns.slice(1).map(({ role, header }) => `${header.qualifier} ${role}`)).toEqual([
      'Bracken birdWeight',
      'Bracken feed',
      'Pip birdWeight',
      'Pip feed',
    ]);
  });
});

it('takes a role from its previous column when it is assigned to another', () => {
  const { columns } = detectLines('Date|Weight|Scale', '2026-01-13|948|950');
  expect(assignRole(columns, columns[2]!, 'weight').map(({ role }) => role)).toEqual([
    'date',
    'ignored',
    'weight',
  ]);
});
