import type { Bird } from '../../models/bird';
import type { Flight } from '../../models/flight';
import {
  convertToDisplayUnit,
  type DisplayUnit,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
} from '../../models/flights/flightUnits';
import type { HealthNote } from '../../models/healthNote';
import type { Settings } from '../../models/settings';
import { getScalarWeightUnit, GRAMS_PER_UNIT, METRES_PER_UNIT, roundToDecimals } from '../../models/units';
import type { WeightLog } from '../../models/weightLog';

export type ExportUnits = Pick<Settings, 'weightUnit' | 'distanceUnit'>;

/** The value of a 'date' or 'time' cell is a timestamp. A 'decimal' is displayed with two decimals. */
export type CellType = 'text' | 'date' | 'time' | 'number' | 'decimal';
export type CellValue = string | number | null;

export interface ColumnFormat {
  header: string;
  type: CellType;
  /** In characters. */
  width: number;
}

export interface Column<Row> extends ColumnFormat {
  getValue(row: Row, bird: Bird): CellValue;
}

/** Enough to write a weight that was typed in ounces exactly in grams. */
const DECIMAL_COUNT = 6;

const DEFAULT_WIDTHS: Record<CellType, number> = { text: 16, date: 12, time: 8, number: 8, decimal: 8 };
const NOTES_WIDTH = 60;
/** Room for the filter button in a header cell. */
const HEADER_PADDING = 4;

function createColumn<Row>(
  header: string,
  type: CellType,
  getValue: Column<Row>['getValue'],
  width = DEFAULT_WIDTHS[type],
): Column<Row> {
  return { header, type, getValue, width: Math.max(width, header.length + HEADER_PADDING) };
}

function createQuantityColumn<Row>(
  name: string,
  type: 'number' | 'decimal',
  unit: DisplayUnit,
  getStoredValue: (row: Row) => number | null,
): Column<Row> {
  return createColumn(`${name} (${unit.symbol})`, type, (row) => {
    const value = getStoredValue(row);
    return value === null ? null : roundToDecimals(convertToDisplayUnit(value, unit), DECIMAL_COUNT);
  });
}

function createWeightColumn<Row>(name: string, units: ExportUnits, getGrams: (row: Row) => number | null) {
  const symbol = getScalarWeightUnit(units.weightUnit);
  const type = symbol === 'g' ? 'number' : 'decimal';
  return createQuantityColumn(name, type, { symbol, scale: GRAMS_PER_UNIT[symbol], offset: 0 }, getGrams);
}

function createEntryColumns<Row>(getTimestamp: (row: Row) => number): Column<Row>[] {
  return [
    createColumn('Date', 'date', getTimestamp),
    createColumn('Time', 'time', getTimestamp),
    createColumn('Bird', 'text', (_row, bird) => bird.name),
  ];
}

export function createBirdColumns(units: ExportUnits): Column<Bird>[] {
  return [
    createColumn('Name', 'text', (bird) => bird.name),
    createColumn('Species', 'text', (bird) => bird.species, 24),
    createColumn('Sex', 'text', (bird) => bird.sex, 10),
    createColumn('Hatch year', 'number', (bird) => bird.hatchYear),
    createColumn('Ring/ID', 'text', (bird) => bird.ringId),
    createColumn('Training stage', 'text', (bird) => bird.trainingStage),
    createColumn('Status', 'text', (bird) => bird.status, 10),
    createWeightColumn('Target min', units, (bird) => bird.targetMinG),
    createWeightColumn('Target max', units, (bird) => bird.targetMaxG),
    createColumn('Archived as', 'text', (bird) => bird.archiveReason),
    createColumn('Archived on', 'date', (bird) => bird.archivedAt),
  ];
}

/** The weight importer recognizes each of these headers. */
export function createWeightLogColumns(units: ExportUnits): Column<WeightLog>[] {
  return [
    ...createEntryColumns<WeightLog>((log) => log.loggedAt),
    createWeightColumn('Weight', units, (log) => log.weightG),
    createWeightColumn('Feed', units, (log) => log.feedG),
    createColumn('Food', 'text', (log) => log.foodType),
    createColumn('Notes', 'text', (log) => log.note, NOTES_WIDTH),
    createColumn('Response', 'number', (log) => log.response),
    createColumn('Casting', 'text', (log) => log.casting, 10),
    createColumn('Mutes', 'text', (log) => log.mutes, 10),
  ];
}

function formatSuccess(success: boolean | null): string | null {
  if (success === null) return null;
  return success ? 'Yes' : 'No';
}

export function createFlightColumns({ distanceUnit }: ExportUnits): Column<Flight>[] {
  const minutes = { symbol: 'min', scale: 60, offset: 0 };
  const distance = { symbol: distanceUnit, scale: METRES_PER_UNIT[distanceUnit], offset: 0 };
  return [
    ...createEntryColumns<Flight>((flight) => flight.startedAt),
    createQuantityColumn('Duration', 'decimal', minutes, (flight) => flight.durationSec),
    createQuantityColumn('Distance', 'decimal', distance, (flight) => flight.distanceM),
    createColumn('Source', 'text', (flight) => flight.source, 10),
    createColumn('Quarry', 'text', (flight) => flight.quarryType),
    createColumn('Kill', 'text', (flight) => formatSuccess(flight.success), 8),
    createColumn('Weather', 'text', (flight) => flight.weatherCondition),
    createQuantityColumn(
      'Temperature',
      'decimal',
      TEMPERATURE_UNITS[distanceUnit],
      (flight) => flight.weatherTempC,
    ),
    createQuantityColumn('Wind', 'decimal', SPEED_UNITS[distanceUnit], (flight) => flight.weatherWindKph),
    createColumn('Wind from', 'text', (flight) => flight.weatherWindDir, 10),
    createColumn('Humidity (%)', 'number', (flight) => flight.weatherHumidity),
    createColumn('Notes', 'text', (flight) => flight.notes, NOTES_WIDTH),
  ];
}

export const HEALTH_NOTE_COLUMNS: Column<HealthNote>[] = [
  ...createEntryColumns<HealthNote>((note) => note.notedAt),
  createColumn('Plumage', 'text', (note) => note.plumage),
  createColumn('Molt', 'text', (note) => note.moltStage, 10),
  createColumn('Wellness (1–5)', 'number', (note) => note.wellness),
  createColumn('Notes', 'text', (note) => note.notes, NOTES_WIDTH),
];
