import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { WeightTargets } from '../../models/bird';
import { type ChartRange, getWeightExtent, type WeightHistory } from '../../models/weightHistory';
import { spacing } from '../../theme/tokens';
import { preventUnitBreaks } from '../../utils/nonBreakingUnits';
import { joinDetails } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QuantityText } from '../ui/QuantityText';
import { type Option, SegmentedControl } from '../ui/SegmentedControl';
import { BandBadge } from '../weight/BandBadge';

import { TargetLabel } from './TargetLabel';
import { WeightChart } from './WeightChart';

const RANGE_OPTIONS: Option<ChartRange>[] = [
  { value: 'last30', label: 'Last 30' },
  { value: 'threeMonths', label: '3M' },
  { value: 'oneYear', label: '1Y' },
  { value: 'all', label: 'All' },
];

interface WeightChartCardProps {
  targets: WeightTargets;
  history: WeightHistory;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
}

/** Renders nothing for an empty `history`. */
export function WeightChartCard({ targets, history, range, onRangeChange }: WeightChartCardProps) {
  const { formatCount, formatDay, formatWeight, getWeightParts } = useFormatter();
  const { points, weightCount } = history;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const { lowestG, highestG } = getWeightExtent(points);
  const summary =
    weightCount === 1
      ? '1 weight'
      : joinDetails([
          formatCount(weightCount, 'weight'),
          `Low\u00a0${formatWeight(lowestG)}`,
          `High\u00a0${formatWeight(highestG)}`,
        ]);
  const description = (weightCount === 1 ? [last] : [first, last])
    .map(({ weightG, loggedAt }) => `${formatWeight(weightG)}, ${formatDay(loggedAt)}`)
    .join(', to ');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.lastWeight}>
          <QuantityText parts={getWeightParts(last.weightG)} />
          <BandBadge weightG={last.weightG} targets={targets} />
        </View>
        <TargetLabel targets={targets} />
      </View>
      <WeightChart points={points} targets={targets} label={`Weight chart: ${description}`} />
      <SegmentedControl label="Chart range" options={RANGE_OPTIONS} value={range} onChange={onRangeChange} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {preventUnitBreaks(summary)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.ms },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  lastWeight: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
