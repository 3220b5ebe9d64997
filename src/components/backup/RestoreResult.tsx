import { StyleSheet, View } from 'react-native';

import type { EntryTableName } from '../../database/backupQueries';
import { hasChanges, type RestoreSummary } from '../../services/backup/restoreSummary';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

import { RecordTotals } from './RecordTotals';

export function RestoreResult({ summary }: { summary: RestoreSummary }) {
  const changedBirds = summary.birds.filter(hasChanges);
  const countEntries = (tableName: EntryTableName) =>
    changedBirds.reduce((count, { added, updated }) => count + added[tableName] + updated[tableName], 0);
  return (
    <View style={styles.container}>
      <View>
        <EmptyState icon="check" title="Backup restored" message="Your records are on this phone." />
      </View>
      <Card label="Added or updated">
        <RecordTotals
          counts={{
            birds: changedBirds.length,
            weightLogs: countEntries('weightLogs'),
            flights: countEntries('flights'),
            healthNotes: countEntries('healthNotes'),
          }}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
