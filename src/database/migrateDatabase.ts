import { UserFacingError } from '../models/errors';

import type { Database } from './connection';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';

/** Append only: the migration at index N upgrades schema version N to N + 1. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

/** Commits each pending migration together with its version number. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const row = await database.getFirst<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new UserFacingError(
      `schemaVersion ${schemaVersion} exceeds supported version ${migrations.length}`,
      'These records were saved by a newer Tiercel. Update the app to open them.',
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.execute(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
