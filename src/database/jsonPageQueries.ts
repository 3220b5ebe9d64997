import { RECORD_TABLES, type RecordTableName } from './backupQueries';
import type { SqlExecutor } from './connection';

const PAGE_ROW_COUNT = 1000;
const BOOLEAN_COLUMNS: readonly string[] = ['success'];

export interface JsonPage {
  /** One JSON object per line, separated by commas. */
  json: string;
  rowCount: number;
}

/** The JSON functions of SQLite 3.50 print 15 significant digits, and a double needs 17. */
function createRealExpression(column: string): string {
  return `CASE WHEN ${column} = CAST(${column} AS INTEGER) THEN CAST(${column} AS INTEGER)
               WHEN ${column} IS NOT NULL THEN json(printf('%!.17g', ${column})) END`;
}

function createBooleanExpression(column: string): string {
  return `CASE ${column} WHEN 1 THEN json('true') WHEN 0 THEN json('false') END`;
}

async function createObjectExpression(executor: SqlExecutor, tableName: RecordTableName): Promise<string> {
  const realColumns = await executor.getAll<{ name: string }>(
    "SELECT name FROM pragma_table_info(?) WHERE type = 'REAL'",
    [tableName],
  );
  function createValueExpression(column: string): string {
    if (realColumns.some(({ name }) => name === column)) return createRealExpression(column);
    return BOOLEAN_COLUMNS.includes(column) ? createBooleanExpression(column) : column;
  }
  const fields = RECORD_TABLES[tableName].columns.map(
    (column) => `'${column}', ${createValueExpression(column)}`,
  );
  return `json_object(${fields.join()})`;
}

/** Reads a table in insertion order. SQLite serializes each page, so that it arrives as one string. */
export async function forEachJsonPage(
  executor: SqlExecutor,
  tableName: RecordTableName,
  handlePage: (page: JsonPage, pageIndex: number) => Promise<void>,
): Promise<void> {
  // A rowid range is faster than a subquery with LIMIT, which copies every row.
  const sql = `
    SELECT group_concat(${await createObjectExpression(executor, tableName)}, ',\n') AS json,
           count(*) AS rowCount, max(rowid) AS lastRowId
    FROM ${tableName} WHERE rowid > ? AND rowid <= coalesce(
      (SELECT rowid FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT 1 OFFSET ${PAGE_ROW_COUNT - 1}),
      (SELECT max(rowid) FROM ${tableName}))`;
  let lastRowId = 0;
  for (let pageIndex = 0; ; pageIndex += 1) {
    const page = await executor.getFirst<JsonPage & { lastRowId: number }>(sql, [lastRowId, lastRowId]);
    if (page === null || page.rowCount === 0) return;
    await handlePage(page, pageIndex);
    lastRowId = page.lastRowId;
  }
}
