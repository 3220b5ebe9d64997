import type { SqlValue } from '../device/sqlDriver';

import type { SqlExecutor } from './connection';

type FieldValue = SqlValue | boolean;
type Fields<Row> = { [Column in keyof Row]: FieldValue };

/** A table whose column names are the field names of `Row`. */
export interface Table<Row> {
  name: string;
  columns: readonly (keyof Row & string)[];
}

/** SQLite's limit on bound parameters per statement. */
const MAX_PARAMETER_COUNT = 32_766;
const MAX_BATCH_ROW_COUNT = 1000;

export function defineTable<Row>(name: string, fields: Record<keyof Row & string, unknown>): Table<Row> {
  return { name, columns: Object.keys(fields) as (keyof Row & string)[] };
}

function convertToSqlValue(value: FieldValue): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

/**
 * Inserts `rows` with one statement per batch. Pass a transaction when there may be several batches.
 * `conflictClause` is trusted SQL, such as "ON CONFLICT (id) DO NOTHING". Returns the number of changed rows.
 */
export async function insertRows<Row extends Fields<Row>>(
  executor: SqlExecutor,
  { name, columns }: Table<Row>,
  rows: readonly Row[],
  conflictClause = '',
): Promise<number> {
  const batchSize = Math.min(MAX_BATCH_ROW_COUNT, Math.floor(MAX_PARAMETER_COUNT / columns.length));
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;
  let changeCount = 0;
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(convertToSqlValue(row[column]));
    }
    const placeholders = batch.map(() => rowPlaceholders).join();
    changeCount += await executor.run(
      `INSERT INTO ${name} (${columns.join()}) VALUES ${placeholders} ${conflictClause}`,
      parameters,
    );
  }
  return changeCount;
}

/**
 * INSERT OR REPLACE would delete the row and cascade to its children. `updatedAt` always increases, so that
 * an edit made after the clock moved back still wins a merge against the version that it replaced.
 */
export function createUpsertClause<Row>({ columns }: Table<Row>): string {
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) =>
      column === 'updatedAt'
        ? 'updatedAt = max(excluded.updatedAt, updatedAt + 1)'
        : `${column} = excluded.${column}`,
    );
  return `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`;
}

/** Inserts `row`, or updates the row with the same id. */
export async function upsertRow<Row extends Fields<Row>>(
  executor: SqlExecutor,
  table: Table<Row>,
  row: Row,
): Promise<void> {
  await insertRows(executor, table, [row], createUpsertClause(table));
}

export function getRowById<Row>(executor: SqlExecutor, table: Table<Row>, id: string): Promise<Row | null> {
  return executor.getFirst<Row>(`SELECT * FROM ${table.name} WHERE id = ?`, [id]);
}

export async function deleteRowById<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  id: string,
): Promise<void> {
  await executor.run(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
