import { StyleSheet, View } from 'react-native';

import type { EntryCounts } from '../../database/journal/summaryQueries';
import { useFormatter } from '../../hooks/useFormatter';
import { ENTRY_KINDS } from '../../models/journal/entry';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const TILE_LABELS = { flight: 'Flights', weight: 'Weight/feed logs', health: 'Health events' };
const MIN_LONG_COUNT = 1000;

export function EntryCountTiles({ counts }: { counts: EntryCounts }) {
  const { formatInteger } = useFormatter();
  const hasLongCount = Object.values(counts).some((count) => count >= MIN_LONG_COUNT);
  return (
    <View style={styles.row}>
      {ENTRY_KINDS.map((kind) => {
        const countText = formatInteger(counts[kind]);
        return (
          <Card key={kind} accessible aria-label={`${TILE_LABELS[kind]}: ${countText}`} style={styles.tile}>
            <AppText
              variant={hasLongCount ? 'title' : 'largeTitle'}
              numberOfLines={1}
              adjustsFontSizeToFit
              isCompact
            >
              {countText}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCompact>
              {TILE_LABELS[kind]}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: 0, padding: spacing.ms, paddingRight: spacing.xs },
});
