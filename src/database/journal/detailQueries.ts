import type { Bird } from '../../models/bird';
import type { HealthNote } from '../../models/healthNote';
import type { WeightLog } from '../../models/weightLog';
import { getBird } from '../birdRepository';
import type { SqlExecutor } from '../connection';
import { getHealthNote } from '../healthNoteRepository';
import { getWeightLog } from '../weightLogRepository';

export type EntryDetail = { bird: Bird } & (
  | { kind: 'weight'; record: WeightLog; previousLog: WeightLog | null }
  | { kind: 'health'; record: HealthNote }
);

/** Of two logs with equal times, the one inserted first is the previous one. */
function getPreviousWeightLog(executor: SqlExecutor, { id, birdId, loggedAt }: WeightLog) {
  return executor.getFirst<WeightLog>(
    `SELECT * FROM weightLogs
     WHERE birdId = ? AND (loggedAt, rowid) < (?, (SELECT rowid FROM weightLogs WHERE id = ?))
     ORDER BY loggedAt DESC, rowid DESC LIMIT 1`,
    [birdId, loggedAt, id],
  );
}

/** Returns null when the entry does not exist. */
export async function getEntryDetail(
  executor: SqlExecutor,
  kind: EntryDetail['kind'],
  entryId: string,
): Promise<EntryDetail | null> {
  if (kind === 'health') {
    const record = await getHealthNote(executor, entryId);
    const bird = record && (await getBird(executor, record.birdId));
    return record && bird && { kind, record, bird };
  }
  const record = await getWeightLog(executor, entryId);
  const bird = record && (await getBird(executor, record.birdId));
  return record && bird && { kind, record, bird, previousLog: await getPreviousWeightLog(executor, record) };
}
