import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { StyleSheet, View } from 'react-native';

import { useWeightLossNotice } from '../../hooks/forecast/useWeightLossNotice';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import { getUserMessage } from '../../models/errors';
import { spacing } from '../../theme/tokens';
import type { Formatter } from '../../utils/formatter';
import { preventUnitBreaks } from '../../utils/nonBreakingUnits';
import { Banner } from '../ui/Banner';

/** Follows "since": a time today, "yesterday" or "12 Jan". */
function formatPeakTime(peakAt: number, { today, formatTime, formatDay }: Formatter): string {
  const ageDays = differenceInCalendarDays(today, peakAt);
  if (ageDays === 0) return `${formatTime(peakAt)} today`;
  return ageDays === 1 ? 'yesterday' : formatDay(peakAt);
}

export function WeightLossNotice({ bird }: { bird: Bird }) {
  const formatter = useFormatter();
  const { query, dismiss } = useWeightLossNotice(bird.id);
  const { data: weightLoss, error } = query;
  if (error)
    return <Banner tone="error" title="Could not check for weight loss" message={getUserMessage(error)} />;
  if (!weightLoss) return null;

  const { peak, percent } = weightLoss;
  return (
    <View style={styles.notice}>
      <Banner
        icon="trending-down"
        title={`Down ${Math.floor(percent)}% since ${formatPeakTime(peak.loggedAt, formatter)}`}
        message={preventUnitBreaks(
          `That is a quick drop from ${formatter.formatWeight(peak.weightG)}. Check the bird over, and consider seeing a vet.`,
        )}
        onDismiss={() => dismiss(weightLoss)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: spacing.xs } });
