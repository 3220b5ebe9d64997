import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { type BirdChanges, type EntryCounts, hasChanges } from '../../services/backup/restoreSummary';
import { spacing } from '../../theme/tokens';
import type { Formatter } from '../../utils/formatter';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';

function describeEntryCounts(counts: EntryCounts, { formatCount }: Formatter) {
  return [
    counts.weightLogs > 0 && formatCount(counts.weightLogs, 'weight'),
    counts.flights > 0 && formatCount(counts.flights, 'flight'),
    counts.healthNotes > 0 && formatCount(counts.healthNotes, 'health note'),
  ];
}

function StatusBadge({ changes }: { changes: BirdChanges }) {
  if (changes.profile === 'added') return <Badge icon="plus" label="New bird" color="success" />;
  if (hasChanges(changes)) return <Badge icon="update" label="Changes" color="accentText" />;
  return <Badge icon="check" label="Up to date" color="textSecondary" />;
}

function ChangeLine({ verb, parts }: { verb: string; parts: readonly (string | false)[] }) {
  // Non-breaking spaces, so that a line wraps only between parts.
  const text = parts.flatMap((part) => (part ? part.replace(/ /g, '\u00A0') : [])).join(', ');
  return text === '' ? null : (
    <AppText variant="detail">
      <AppText variant="label">{verb}</AppText> {text}
    </AppText>
  );
}

/** What a restore will do to one bird. */
export function BirdChangesCard({ changes }: { changes: BirdChanges }) {
  const formatter = useFormatter();
  const { bird, profile, isPhotoRestored, isPhotoMissing, hasNameConflict, added, updated } = changes;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.names}>
          <AppText role="heading" variant="heading">
            {bird.name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {joinDetails([bird.species, bird.archiveReason])}
          </AppText>
        </View>
        <View>
          <StatusBadge changes={changes} />
        </View>
      </View>
      <ChangeLine
        verb="Adds"
        parts={[...describeEntryCounts(added, formatter), isPhotoRestored && 'the photo']}
      />
      <ChangeLine
        verb="Updates"
        parts={[profile === 'updated' && 'the profile', ...describeEntryCounts(updated, formatter)]}
      />
      {isPhotoMissing && (
        <AppText variant="detail" color="textSecondary">
          The photo is not in this file.
        </AppText>
      )}
      {hasNameConflict && (
        <Banner
          title="Same name, different bird"
          message={`This phone already has a ${bird.name}. You will have both, each with its own entries.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  names: { flex: 1 },
});
