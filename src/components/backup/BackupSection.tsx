import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLastBackupText } from '../../hooks/backup/useBackup';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

import { BackupSheet } from './BackupSheet';
import { JsonExportSheet } from './JsonExportSheet';

export function BackupSection() {
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  const [openSheet, setOpenSheet] = useState<'backup' | 'json' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Section title="Backup">
      <Card isList>
        <ListRow
          icon="content-save-outline"
          title="Back up"
          subtitle={lastBackupText}
          onPress={() => setOpenSheet('backup')}
        />
        <ListRow
          icon="backup-restore"
          title="Restore"
          subtitle="From a ZIP or JSON file"
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="code-json"
          title="Export as JSON"
          subtitle="All records, without photos"
          onPress={() => setOpenSheet('json')}
        />
        {openSheet === 'backup' && <BackupSheet onClose={closeSheet} />}
        {openSheet === 'json' && <JsonExportSheet onClose={closeSheet} />}
      </Card>
    </Section>
  );
}
