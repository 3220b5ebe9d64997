export type SqlValue = string | number | null;

/** One SQLite connection. Each call is a native round trip on a phone. */
export interface SqlDriver {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, parameters: SqlValue[]): Promise<number>;
  getAll<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
