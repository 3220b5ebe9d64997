import { openNodeSqlDriver } from '../dev/node/nodeSqlDriver';
import type { Database } from '../src/database/connection';
import { openDatabase } from '../src/database/openDatabase';

/** Opens real SQLite with the app's schema, in memory unless `filePath` is given. */
export function openTestDatabase(filePath?: string): Promise<Database> {
  return openDatabase(openNodeSqlDriver(filePath));
}
