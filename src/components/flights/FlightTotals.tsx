import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { formatSeason } from '../../models/flights/season';
import type { BirdFlights } from '../../services/flights/birdFlights';
import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/duration';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { StatRow } from '../ui/StatRow';

/** The success rate leaves out flights with no recorded outcome, such as training flights. */
export function FlightTotals({ period, totals }: Pick<BirdFlights, 'period' | 'totals'>) {
  const styles = useStyles();
  const { formatInteger, formatCount, getDistancePart } = useFormatter();
  const { flightCount, outcomeCount, killCount, durationSec, distanceM } = totals;
  const hasOutcomes = outcomeCount > 0;
  const successRate = hasOutcomes ? `${Math.round((100 * killCount) / outcomeCount)}%` : '–';
  const stats = [
    { label: 'Flights', value: formatInteger(flightCount) },
    { label: 'Success rate', value: successRate },
    { label: 'Time', value: formatDuration(durationSec) },
    { label: 'Distance', ...getDistancePart(distanceM) },
  ];
  return (
    <Card label={period === 'allTime' ? 'All time' : `Season ${formatSeason(period)}`}>
      <View style={styles.stats}>
        {stats.map((stat) => (
          <View key={stat.label} style={styles.stat}>
            <StatRow stats={[stat]} />
          </View>
        ))}
      </View>
      <AppText variant="detail" color="textSecondary">
        {hasOutcomes
          ? `${formatCount(killCount, 'kill')} in ${formatCount(outcomeCount, 'flight')} with an outcome.`
          : 'Mark flights as Kill or No kill to see a success rate.'}
        {period !== 'allTime' && ' A season starts on 1 July.'}
      </AppText>
    </Card>
  );
}

export function HeadCounts({ headCounts }: Pick<BirdFlights, 'headCounts'>) {
  const styles = useStyles();
  const { formatInteger, formatCount } = useFormatter();
  const maxKillCount = headCounts[0]?.killCount;
  if (maxKillCount === undefined) return null;
  return (
    <Card label="Head count">
      {headCounts.map(({ quarryType, killCount, flightCount }) => {
        const name = quarryType ?? 'Unnamed quarry';
        const flights = `in ${formatCount(flightCount, 'flight')}`;
        return (
          <View key={name} accessible aria-label={`${name}: ${killCount} ${flights}`} style={styles.quarry}>
            <View style={styles.labels}>
              <AppText variant="bodyStrong" style={styles.name}>
                {name}
              </AppText>
              <AppText variant="bodyStrong">{formatInteger(killCount)}</AppText>
              <AppText variant="detail" color="textSecondary">
                {flights}
              </AppText>
            </View>
            <View style={[styles.bar, { width: `${(100 * killCount) / maxKillCount}%` }]} />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.ms },
  // Two columns, unless a figure is too wide for one.
  stat: { minWidth: '46%' },
  quarry: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  name: { flex: 1 },
  bar: { height: 8, minWidth: 8, borderRadius: radii.full, backgroundColor: palette.accent },
}));
