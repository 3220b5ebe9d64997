import type { Bird } from '../models/bird';
import type { Flight } from '../models/flight';
import type { HealthNote } from '../models/healthNote';
import type { WeightLog } from '../models/weightLog';

import type { SqlExecutor } from './connection';
import { convertFlightRow, type FlightRow } from './flightRepository';

const PAGE_ROW_COUNT = 250;

/** Receives one page of rows. The next page is read when it resolves. */
export type PageListener<Row> = (rows: Row[]) => Promise<void>;

/** Reads all of a bird's entries of one kind, oldest first. Other queries can run between pages. */
export type EntryReader<Row> = (
  executor: SqlExecutor,
  birdId: string,
  onPage: PageListener<Row>,
) => Promise<void>;

function createEntryReader<Row>(tableName: string, timeColumn: string, condition = 'TRUE'): EntryReader<Row> {
  const sql = `
    SELECT *, ${timeColumn} AS cursorTime, rowid AS cursorRowId FROM ${tableName}
    WHERE birdId = ? AND (${timeColumn}, rowid) > (?, ?) AND ${condition}
    ORDER BY ${timeColumn}, rowid LIMIT ${PAGE_ROW_COUNT}`;

  return async (executor, birdId, onPage) => {
    let cursor = { cursorTime: Number.MIN_SAFE_INTEGER, cursorRowId: 0 };
    while (true) {
      const rows = await executor.getAll<Row & typeof cursor>(sql, [
        birdId,
        cursor.cursorTime,
        cursor.cursorRowId,
      ]);
      const lastRow = rows.at(-1);
      if (lastRow === undefined) return;
      await onPage(rows);
      cursor = lastRow;
    }
  };
}

export const readWeightLogPages = createEntryReader<WeightLog>('weightLogs', 'loggedAt');
export const readHealthNotePages = createEntryReader<HealthNote>('healthNotes', 'notedAt');

const readFlightRowPages = createEntryReader<FlightRow>('flights', 'startedAt', "state = 'Saved'");

export const readFlightPages: EntryReader<Flight> = (executor, birdId, onPage) =>
  readFlightRowPages(executor, birdId, (rows) => onPage(rows.map(convertFlightRow)));

interface EntryCounts {
  weightLogCount: number;
  flightCount: number;
  healthNoteCount: number;
}

export async function countEntries(executor: SqlExecutor, birds: readonly Bird[]): Promise<EntryCounts> {
  const counts = await executor.getFirst<EntryCounts>(
    `WITH birdIds AS (SELECT value FROM json_each(?))
     SELECT (SELECT count(*) FROM weightLogs WHERE birdId IN birdIds) AS weightLogCount,
            (SELECT count(*) FROM flights WHERE birdId IN birdIds AND state = 'Saved') AS flightCount,
            (SELECT count(*) FROM healthNotes WHERE birdId IN birdIds) AS healthNoteCount`,
    [JSON.stringify(birds.map(({ id }) => id))],
  );
  return counts ?? { weightLogCount: 0, flightCount: 0, healthNoteCount: 0 };
}
