import type { Column, ColumnRole } from './columns';
import { isAmount } from './parseAmount';
import { isDate } from './parseDate';
import { OBSERVATION_PARSERS } from './parseObservations';
import { parseTime } from './parseTime';
import type { Cell } from './sheet';

/** True when at least half of the samples satisfy `predicate`. */
function hasMostly({ samples }: Column, predicate: (cell: Cell) => boolean): boolean {
  return samples.length > 0 && samples.filter(predicate).length * 2 >= samples.length;
}

const hasDates = (column: Column) => hasMostly(column, isDate);
const hasAmounts = (column: Column) => hasMostly(column, isAmount);
const hasPlainTitle = ({ header }: Column) => header.qualifier === '' && !header.isReading;

/** Returns the one column of the first group that has any, or undefined if that group has several. */
function findSoleCandidate(...groups: Column[][]): Column | undefined {
  const candidates = groups.find((group) => group.length > 0);
  return candidates?.length === 1 ? candidates[0] : undefined;
}

function findDateColumn(columns: readonly Column[]): Column | undefined {
  const titled = columns.filter(({ header }) => header.topic === 'date');
  return findSoleCandidate(
    titled.filter((column) => hasDates(column) && hasPlainTitle(column)),
    titled.filter(hasDates),
    columns.filter((column) => column.header.topic !== 'unrelated' && hasDates(column)),
    titled,
  );
}

/** "Feed" and "Food" can each title the amount or the type. A unit decides, or else the first with numbers. */
function isFeedAmount(column: Column, columns: readonly Column[]): boolean {
  if (column.header.unit !== null || (column.header.isReading && hasAmounts(column))) return true;
  const rivals = columns.filter(
    ({ header }) => header.topic === 'feed' && header.qualifier === column.header.qualifier,
  );
  return rivals.every(({ header }) => header.unit === null) && column === rivals.find(hasAmounts);
}

/** Returns the role that a column's title gives it. Dates and weights depend on the other columns too. */
function getTitledRole(column: Column, columns: readonly Column[]): ColumnRole {
  const { topic } = column.header;
  switch (topic) {
    case 'feed':
      return isFeedAmount(column, columns) ? 'feed' : 'food';
    case 'response':
    case 'casting':
    case 'mutes': {
      const isOwnWording = !hasMostly(column, (cell) => OBSERVATION_PARSERS[topic](cell) !== null);
      const isOutOfTen = /\b10\b/.test(column.title);
      return isOutOfTen || (isOwnWording && column.samples.length > 0) ? 'note' : topic;
    }
    case 'bird':
    case 'time':
    case 'unit':
    case 'food':
    case 'note':
      return topic;
    default:
      return 'ignored';
  }
}

/** A name is capitalised unless the whole title is lower case: "Weight with bells" names no bird. */
function hasBirdNameInTitle({ title, header: { qualifier, isReading, topic } }: Column): boolean {
  const isDescription = topic === 'weight' && /^\p{Lu}/u.test(title) && /^\p{Ll}/u.test(qualifier);
  return /\p{L}/u.test(qualifier) && !isReading && !isDescription;
}

function detectWeightRoles(columns: readonly Column[], hasBirdColumn: boolean): [Column, ColumnRole][] {
  const titled = columns.filter(({ header }) => header.topic === 'weight');
  const plainlyTitled = titled.filter(hasPlainTitle);
  const pounds = plainlyTitled.find(({ header }) => header.unit === 'lb');
  const ounces = columns.find(({ index, header }) => index - 1 === pounds?.index && header.unit === 'oz');
  // With fractional pounds, the two columns are the same weight in two units.
  const isSplitWeight = ounces?.samples.every((cell) => !(parseFloat(String(cell)) >= 16));
  if (
    pounds &&
    ounces &&
    isSplitWeight &&
    pounds.samples.every((cell) => /^\d+( ?lbs?)?$/i.test(String(cell)))
  ) {
    return [
      [pounds, 'pounds'],
      [ounces, 'weight'],
    ];
  }

  const unrecognised = columns.filter((column) => column.header.topic === null && hasAmounts(column));
  const candidates = titled.length > 0 ? titled : unrecognised;
  if (!hasBirdColumn && candidates.every(hasBirdNameInTitle))
    return candidates.map((column) => [column, 'birdWeight']);

  const weight = findSoleCandidate(
    plainlyTitled.filter(({ samples }) => samples.length > 0),
    titled,
    unrecognised.length === 1 ? unrecognised.filter(({ title, header }) => !title || header.unit) : [],
  );
  return weight ? [[weight, 'weight']] : [];
}

/** Without a header, text before the first number names the bird, and text after it is a note. */
function getUntitledRole(column: Column, columns: readonly Column[]): ColumnRole {
  if (column.samples.length === 0 || hasAmounts(column) || hasDates(column)) return 'ignored';
  if (hasMostly(column, (cell) => parseTime(cell) !== null)) return 'time';
  if (hasMostly(column, (cell) => /^(g|kg|oz|lbs?)$/i.test(String(cell)))) return 'unit';
  if (hasMostly(column, (cell) => /^(mon|tue|wed|thu|fri|sat|sun)(\w*day)?$/i.test(String(cell))))
    return 'ignored';
  return columns.some((other) => other.index < column.index && hasAmounts(other) && !hasDates(other))
    ? 'note'
    : 'bird';
}

/** Keeps one column for each role but the note, preferring a plain title: "Bird" over "Bird ID". */
function removeRepeatedRoles(columns: readonly Column[]): Column[] {
  const birdNames = columns.filter(({ role }) => role === 'birdWeight').map(({ header }) => header.qualifier);
  return columns.map((column) => {
    const { role, header } = column;
    if (role === 'note' || birdNames.includes(header.qualifier)) return column;
    const rivals = columns.filter((other) => other.role === role);
    // One feed column does not say which of several birds ate.
    const isUnattributable = birdNames.length > 1 && role !== 'date' && role !== 'time';
    // Neither "AM feed" nor "PM feed" is the whole ration.
    if (role === 'feed' && !isUnattributable && rivals.length > 1 && !rivals.some(hasPlainTitle))
      return { ...column, role: 'note' };
    const isKept = !isUnattributable && column === (rivals.find(hasPlainTitle) ?? rivals[0]);
    return isKept ? column : { ...column, role: 'ignored' };
  });
}

/** Assigns roles from titles and samples. The date or the weight stays unassigned if several columns fit. */
export function detectRoles(columns: readonly Column[]): Column[] {
  const hasHeader = columns.some(({ title }) => title !== '');
  const roles = new Map(
    columns.map((column) => [
      column,
      hasHeader ? getTitledRole(column, columns) : getUntitledRole(column, columns),
    ]),
  );
  const dateColumn = findDateColumn(columns);
  if (dateColumn) roles.set(dateColumn, 'date');

  const unassigned = columns.filter((column) => roles.get(column) === 'ignored');
  const hasBirdColumn = [...roles.values()].includes('bird');
  for (const [column, role] of detectWeightRoles(unassigned, hasBirdColumn)) roles.set(column, role);

  return removeRepeatedRoles([...roles].map(([column, role]) => ({ ...column, role })));
}
