import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { WeekDay } from '../../services/dashboard';
import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export function WeekStrip({ week }: { week: readonly WeekDay[] }) {
  const styles = useStyles();
  const { today, formatWeekdayInitial, formatLongDate, formatCount } = useFormatter();
  return (
    <View style={styles.strip}>
      {week.map(({ start, weighedBirdIds, isComplete }) => {
        const weighedCount = weighedBirdIds.length;
        const summary = isComplete ? 'every bird weighed' : `${formatCount(weighedCount, 'bird')} weighed`;
        return (
          <View
            key={start}
            accessible
            role="img"
            aria-label={`${formatLongDate(start)}: ${summary}`}
            style={styles.day}
          >
            <AppText
              variant="captionStrong"
              color={start === today ? 'accentText' : 'textSecondary'}
              isCompact
            >
              {formatWeekdayInitial(start)}
            </AppText>
            <View style={[styles.circle, start === today && styles.today, isComplete && styles.complete]}>
              {isComplete && <Icon name="check" size={18} color="onAccent" />}
              {!isComplete && weighedCount > 0 && (
                <AppText variant="captionStrong" color="accentText" isCompact>
                  {weighedCount}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: palette.border,
  },
  today: { borderColor: palette.accentText },
  complete: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
