import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeSqlDriver } from '../../../dev/node/nodeSqlDriver';
import { openTestDatabase } from '../../../test/database';
import { createDatabaseGetter } from '../openDatabase';

it('opens a file with WAL, full synchronization, foreign keys and secure delete', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tiercel-'));
  const database = await openTestDatabase(path.join(directory, 'tiercel.db'));
  const pragmas = await database.getFirst(
    'SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys, pragma_secure_delete',
  );
  await database.close();
  rmSync(directory, { recursive: true });
  expect(pragmas).toEqual({ journal_mode: 'wal', synchronous: 2, foreign_keys: 1, secure_delete: 1 });
});

it('opens one connection for concurrent callers', async () => {
  const getDatabase = createDatabaseGetter(async () => openNodeSqlDriver());
  const [first, second] = await Promise.all([getDatabase(), getDatabase()]);
  expect(first).toBe(second);
});

it('opens again after a failure', async () => {
  const openDriver = jest
    .fn(async () => openNodeSqlDriver())
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const getDatabase = createDatabaseGetter(openDriver);
  await expect(getDatabase()).rejects.toThrow('disk I/O error');
  expect(await (await getDatabase()).getAll('SELECT * FROM birds')).toEqual([]);
});
