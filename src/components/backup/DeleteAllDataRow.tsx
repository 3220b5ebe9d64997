import { useState } from 'react';

import { countRows } from '../../database/backupQueries';
import { useLastBackupText } from '../../hooks/backup/useBackup';
import { useDeleteAllData } from '../../hooks/backup/useDeleteAllData';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { sumEntryCounts } from '../../services/backup/restoreSummary';
import { showErrorToast } from '../../utils/toast';
import { ListRow } from '../ui/ListRow';

import { BackupSheet } from './BackupSheet';

const BACKUP_ACTION = { label: 'Back up first', value: 'backup' };
const DELETE_ACTION = { label: 'Delete everything', value: 'delete', isDestructive: true };

export function DeleteAllDataRow() {
  const { database, dialogs } = useAppContext();
  const { formatCount } = useFormatter();
  const lastBackupText = useLastBackupText();
  const deletion = useDeleteAllData();
  const [isBackupSheetOpen, setIsBackupSheetOpen] = useState(false);

  async function confirmDeletion() {
    const rowCounts = await countRows(database);
    const birdsText = formatCount(rowCounts.birds, 'bird');
    const entriesText = formatCount(sumEntryCounts(rowCounts), 'entry', 'entries');
    const choice = await dialogs.showDialog({
      title: 'Delete all data?',
      ...(rowCounts.birds === 0
        ? {
            message: 'There are no birds. This resets your settings and reminders.',
            actions: [DELETE_ACTION],
          }
        : {
            message: `This deletes ${birdsText} and ${entriesText}, with every route, photo and setting. It cannot be undone.\n\n${lastBackupText}.`,
            actions: [BACKUP_ACTION, DELETE_ACTION],
          }),
    });
    if (choice === BACKUP_ACTION.value) setIsBackupSheetOpen(true);
    if (choice === DELETE_ACTION.value) deletion.mutate();
  }

  return (
    <>
      <ListRow
        icon="delete-outline"
        title="Delete all data"
        subtitle={deletion.isPending ? 'Deleting…' : 'Birds, entries, settings'}
        isDestructive
        disabled={deletion.isPending}
        onPress={() => confirmDeletion().catch(showErrorToast)}
      />
      {isBackupSheetOpen && <BackupSheet onClose={() => setIsBackupSheetOpen(false)} />}
    </>
  );
}
