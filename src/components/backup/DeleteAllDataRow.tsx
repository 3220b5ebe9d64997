import { useState } from 'react';

import { countRows } from '../../database/backupQueries';
import type { DialogRequest } from '../../device/dialogs';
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

  async function buildDialog(isBackedUp: boolean): Promise<DialogRequest<string>> {
    const title = 'Delete all data?';
    const rowCounts = await countRows(database);
    if (rowCounts.birds === 0) {
      const message = 'There are no birds. This resets your settings and reminders.';
      return { title, message, actions: [DELETE_ACTION] };
    }
    const birdsText = formatCount(rowCounts.birds, 'bird');
    const entriesText = formatCount(sumEntryCounts(rowCounts), 'entry', 'entries');
    const warning = `This deletes ${birdsText} and ${entriesText}, with every route, photo and setting. It cannot be undone.`;
    return isBackedUp
      ? { title, message: `${warning}\n\nYou have just saved a backup.`, actions: [DELETE_ACTION] }
      : { title, message: `${warning}\n\n${lastBackupText}.`, actions: [BACKUP_ACTION, DELETE_ACTION] };
  }

  async function confirmDeletion({ isBackedUp }: { isBackedUp: boolean }) {
    const choice = await buildDialog(isBackedUp).then(dialogs.showDialog).catch(showErrorToast);
    // The sheet closes only now, because iOS cannot present an alert while a Modal is closing.
    setIsBackupSheetOpen(choice === BACKUP_ACTION.value);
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
        onPress={() => confirmDeletion({ isBackedUp: false })}
      />
      {isBackupSheetOpen && (
        <BackupSheet
          onClose={() => setIsBackupSheetOpen(false)}
          onConfirmed={() => confirmDeletion({ isBackedUp: true })}
        />
      )}
    </>
  );
}
