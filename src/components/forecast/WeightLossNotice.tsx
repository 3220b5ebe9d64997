import { StyleSheet, View } from 'react-native';

import { useWeightLossNotice } from '../../hooks/forecast/useWeightLossNotice';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import { getUserMessage } from '../../models/errors';
import { spacing } from '../../theme/tokens';
import { Banner } from '../ui/Banner';

import { formatDayPhrase } from './forecastText';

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
        title={`Down ${Math.floor(percent)}% from ${formatter.formatWeight(peak.weightG)} ${formatDayPhrase(peak.loggedAt, formatter)}`}
        message="That is a quick drop. Check the bird over, and consider seeing a vet."
        onDismiss={() => dismiss(weightLoss)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: spacing.xs } });
