import { useMutation, useQuery } from '@tanstack/react-query';

import { countRows } from '../../database/backupQueries';
import {
  confirmBackup,
  dismissBackupPrompt,
  getLastBackupAt,
  isBackupPromptDue,
} from '../../services/backup/backupStatus';
import { exportJson } from '../../services/backup/exportJson';
import type { SnapshotFile } from '../../services/backup/writeSnapshot';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';
import { useProgressMutation } from '../useProgressMutation';

const ZIP_FILE_TYPE = { mimeType: 'application/zip', uti: 'public.zip-archive' };
const JSON_FILE_TYPE = { mimeType: 'application/json', uti: 'public.json' };

export function useLastBackupText(): string {
  const { database } = useAppContext();
  const { formatDayAndTime } = useFormatter();
  const { data } = useQuery({ queryKey: ['lastBackupAt'], queryFn: () => getLastBackupAt(database) });
  if (data === undefined) return 'Everything in one file';
  return data === null ? 'No backup yet' : `Last backup: ${formatDayAndTime(data)}`;
}

export function useRowCounts() {
  const { database } = useAppContext();
  return useQuery({ queryKey: ['rowCounts'], queryFn: () => countRows(database) });
}

export function useBackupPrompt() {
  const { database } = useAppContext();
  const { today } = useFormatter();
  const query = useQuery({
    queryKey: ['isBackupPromptDue', today],
    queryFn: () => isBackupPromptDue(database, Date.now()),
  });
  const dismissal = useMutation({ mutationFn: () => dismissBackupPrompt(database, Date.now()) });
  return { isDue: query.data === true, dismiss: () => dismissal.mutate() };
}

/** `creation` writes a backup and resolves when the share sheet closes. The caller shows every error. */
export function useBackupFlow() {
  const context = useAppContext();
  const meta = { hasInlineError: true };
  const shareBackup = (file: SnapshotFile) => context.sharing.shareFile(file, ZIP_FILE_TYPE);

  const creation = useProgressMutation(async (_: void, onProgress) => {
    const { createBackup } = await import('../../services/backup/createBackup');
    const file = await createBackup(context, onProgress);
    onProgress(1);
    await shareBackup(file);
    return file;
  });
  const repeatedShare = useMutation({ mutationFn: shareBackup, meta });
  const confirmation = useMutation({
    mutationFn: (file: SnapshotFile) => confirmBackup(context.database, file.exportedAt),
    meta,
  });
  return { creation, repeatedShare, confirmation };
}

/** Writes a JSON export and resolves when the share sheet closes. */
export function useShareJsonExport() {
  const context = useAppContext();
  return useProgressMutation(async (_: void, onProgress) => {
    const file = await exportJson(context, onProgress);
    onProgress(1);
    await context.sharing.shareFile(file, JSON_FILE_TYPE);
  });
}
