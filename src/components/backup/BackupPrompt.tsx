import { useState } from 'react';

import { useBackupPrompt } from '../../hooks/backup/useBackup';
import { BACKUP_PROMPT_DAYS } from '../../services/backup/backupStatus';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

import { BackupSheet } from './BackupSheet';

export function BackupPrompt() {
  const { isDue, dismiss } = useBackupPrompt();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isDue && (
        <Banner
          icon="content-save-alert-outline"
          title="Time for a backup"
          message={`Some of your entries have gone ${BACKUP_PROMPT_DAYS} days without a backup.`}
          onDismiss={dismiss}
        >
          <Button isCompact label="Back up now" onPress={() => setIsSheetOpen(true)} />
        </Banner>
      )}
      {isSheetOpen && <BackupSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
