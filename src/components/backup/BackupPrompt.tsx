import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackupPrompt } from '../../hooks/backup/useBackup';
import { BACKUP_PROMPT_DAYS } from '../../services/backup/backupStatus';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

import { BackupSheet } from './BackupSheet';

/** One row rather than a Banner, which would push the birds down the Dashboard. */
export function BackupPrompt() {
  const { isDue, dismiss } = useBackupPrompt();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isDue && (
        <Card style={styles.card}>
          <View style={styles.action}>
            <ListRow
              icon="content-save-alert-outline"
              title="Back up now"
              subtitle={`${BACKUP_PROMPT_DAYS} days without a backup`}
              trailing={false}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
          <IconButton icon="close" label="Dismiss" color="textSecondary" onPress={dismiss} />
        </Card>
      )}
      {isSheetOpen && <BackupSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 0, paddingRight: spacing.xs },
  action: { flex: 1 },
});
