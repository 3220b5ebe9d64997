import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { hasEntryUpdatedBetween } from '../../database/backupQueries';
import type { SqlExecutor } from '../../database/connection';
import { getLocalState, saveLocalState } from '../../database/localStateRepository';
import { timestampSchema } from '../../models/recordFields';

export const BACKUP_PROMPT_DAYS = 30;

const LAST_BACKUP_KEY = { name: 'lastBackupAt', schema: timestampSchema };
const PROMPT_DISMISSAL_KEY = { name: 'backupPromptDismissedAt', schema: timestampSchema };

/** Returns the `exportedAt` of the last confirmed backup. */
export function getLastBackupAt(executor: SqlExecutor): Promise<number | null> {
  return getLocalState(executor, LAST_BACKUP_KEY);
}

/** Records that the backup made at `exportedAt` exists outside this phone. */
export function confirmBackup(executor: SqlExecutor, exportedAt: number): Promise<void> {
  return saveLocalState(executor, LAST_BACKUP_KEY, exportedAt);
}

/** Hides the prompt for BACKUP_PROMPT_DAYS. */
export function dismissBackupPrompt(executor: SqlExecutor, now: number): Promise<void> {
  return saveLocalState(executor, PROMPT_DISMISSAL_KEY, now);
}

/** True when an entry was saved at least BACKUP_PROMPT_DAYS ago and is in no confirmed backup. */
export async function isBackupPromptDue(executor: SqlExecutor, now: number): Promise<boolean> {
  const cutoff = subDays(now, BACKUP_PROMPT_DAYS).getTime();
  // A time this far ahead came from a wrong clock, and would hide the prompt until it had passed.
  const latestValidTime = addDays(now, BACKUP_PROMPT_DAYS).getTime();
  const getValidTime = (time: number | null) =>
    time !== null && time <= latestValidTime ? time : Number.MIN_SAFE_INTEGER;

  const lastBackupAt = getValidTime(await getLastBackupAt(executor));
  if (lastBackupAt >= cutoff) return false;
  if (getValidTime(await getLocalState(executor, PROMPT_DISMISSAL_KEY)) > cutoff) return false;
  return hasEntryUpdatedBetween(executor, lastBackupAt, cutoff);
}
