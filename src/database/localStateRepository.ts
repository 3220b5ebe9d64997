import type { z } from 'zod';

import type { SqlExecutor } from './connection';

/** Names a JSON value that belongs to this phone and is not backed up. */
export interface LocalStateKey<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

export async function getLocalState<Value>(
  executor: SqlExecutor,
  key: LocalStateKey<Value>,
): Promise<Value | null> {
  const row = await executor.getFirst<{ value: string }>('SELECT value FROM localState WHERE key = ?', [
    key.name,
  ]);
  return row && key.schema.parse(JSON.parse(row.value));
}

export async function saveLocalState<Value>(
  executor: SqlExecutor,
  key: LocalStateKey<Value>,
  value: Value,
): Promise<void> {
  await executor.run('INSERT OR REPLACE INTO localState (key, value) VALUES (?, ?)', [
    key.name,
    JSON.stringify(value),
  ]);
}

export async function deleteLocalState<Value>(
  executor: SqlExecutor,
  key: LocalStateKey<Value>,
): Promise<void> {
  await executor.run('DELETE FROM localState WHERE key = ?', [key.name]);
}
