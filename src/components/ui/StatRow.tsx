import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { QuantityText } from './QuantityText';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Figures side by side, each above its label. Wraps when they do not fit. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit = '' }) => (
        <View key={label} accessible aria-label={`${label}: ${value} ${unit}`.trim()} style={styles.stat}>
          <QuantityText variant="title" parts={[{ value, unit }]} />
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
  stat: { flexGrow: 1 },
});
