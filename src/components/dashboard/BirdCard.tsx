import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BirdWithLastWeight } from '../../database/dashboardQueries';
import { useFormatter } from '../../hooks/useFormatter';
import { getBand } from '../../models/band';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { BirdAvatar } from '../birds/BirdAvatar';
import { WeightLossNotice } from '../forecast/WeightLossNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ENTRY_ICONS } from '../ui/Icon';
import { QuantityText } from '../ui/QuantityText';
import { Touchable } from '../ui/Touchable';
import { BandBadge } from '../weight/BandBadge';
import { BandGauge } from '../weight/BandGauge';

function LastWeight({ bird }: { bird: BirdWithLastWeight }) {
  const { getWeightParts } = useFormatter();
  if (bird.lastWeightG === null) return <AppText color="textSecondary">Not weighed yet</AppText>;
  return (
    <>
      <QuantityText isCompact parts={getWeightParts(bird.lastWeightG)} />
      <BandBadge weightG={bird.lastWeightG} targets={bird} />
    </>
  );
}

interface BirdCardProps {
  bird: BirdWithLastWeight;
  isWeighedToday: boolean;
}

/** Memoized, so that a saved weight renders one card and not all of them. */
export const BirdCard = memo(function BirdCard({ bird, isWeighedToday }: BirdCardProps) {
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const band = getBand(bird);
  const lastWeighInTime = bird.lastLoggedAt === null ? null : formatDayAndTime(bird.lastLoggedAt);
  const details = joinDetails([bird.status, bird.species]);
  const openDetail = () => navigation.navigate('BirdDetail', { birdId: bird.id });

  return (
    <Touchable accessible={false} role={undefined} tabIndex={-1} onPress={openDetail}>
      <Card style={styles.card}>
        <Touchable
          aria-label={`Open ${bird.name}`}
          accessibilityHint={joinDetails([details, lastWeighInTime && `Last weighed ${lastWeighInTime}`])}
          onPress={openDetail}
          style={styles.header}
        >
          <BirdAvatar photoUri={bird.photoUri} size={48} />
          <View style={styles.identity}>
            <View style={styles.nameRow}>
              <AppText variant="heading">{bird.name}</AppText>
              {lastWeighInTime !== null && (
                <AppText variant="caption" color="textSecondary">
                  {lastWeighInTime}
                </AppText>
              )}
            </View>
            <AppText variant="detail" color="textSecondary" numberOfLines={2}>
              {details}
            </AppText>
          </View>
        </Touchable>
        <View style={styles.weightRow}>
          <View style={styles.lastWeight}>
            <LastWeight bird={bird} />
          </View>
          <Chip
            label="Weigh"
            accessibilityLabel={`Weigh ${bird.name}`}
            icon={ENTRY_ICONS.weight}
            isEmphasized={!isWeighedToday}
            onPress={() => navigation.navigate('LogWeight', { birdId: bird.id })}
          />
        </View>
        {band && <BandGauge weightG={bird.lastWeightG} band={band} />}
        <WeightLossNotice bird={bird} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.ms, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  identity: { flex: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  weightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lastWeight: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
