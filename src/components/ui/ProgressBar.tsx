import { View } from 'react-native';

import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="detail" color="textSecondary">
          {percent}%
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  track: { height: 8, borderRadius: radii.full, backgroundColor: palette.surfaceRaised, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radii.full, backgroundColor: palette.accent },
}));
