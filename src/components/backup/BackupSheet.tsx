import { useBackupFlow } from '../../hooks/backup/useBackup';
import { showToast } from '../../utils/toast';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

import { SnapshotSheet } from './SnapshotSheet';

interface BackupSheetProps {
  onClose: () => void;
  /** Called with the sheet still open. Defaults to closing it with a toast. */
  onConfirmed?: () => void;
}

/** The share sheet cannot tell a save from a cancel, so this asks once it has closed. */
export function BackupSheet({ onClose, onConfirmed }: BackupSheetProps) {
  const { creation, repeatedShare, confirmation } = useBackupFlow();
  const file = creation.data;

  function reportConfirmation() {
    onClose();
    showToast('success', 'Backup saved');
  }

  if (file === undefined) {
    return (
      <SnapshotSheet
        title="Back up"
        description="One ZIP file with every bird, entry, route and photo. Keep it somewhere other than this phone, such as a cloud drive or a computer."
        buttonLabel="Create backup"
        job={creation}
        onStart={() => creation.mutate()}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Did you save the backup?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Yes, it is saved"
            onPress={() => confirmation.mutate(file, { onSuccess: onConfirmed ?? reportConfirmation })}
          />
          <Button
            variant="text"
            label="No, share it again"
            disabled={repeatedShare.isPending}
            onPress={() => repeatedShare.mutate(file)}
          />
        </>
      }
    >
      <SaveErrorBanner error={confirmation.error ?? repeatedShare.error} />
      <AppText color="textSecondary">
        Tiercel cannot see where the file went. Check that it arrived, then confirm.
      </AppText>
      <ListRow icon="folder-zip-outline" title={file.name} />
    </Sheet>
  );
}
