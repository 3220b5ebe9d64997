import { useNavigation } from '@react-navigation/native';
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

export function BirdCard({ bird, isWeighedToday }: { bird: BirdWithLastWeight; isWeighedToday: boolean }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const band = getBand(bird);
  const openDetail = () => navigation.navigate('BirdDetail', { birdId: bird.id });

  return (
    <Touchable accessible={false} role={undefined} tabIndex={-1} onPress={openDetail}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Touchable
            aria-label={`Open ${bird.name}`}
            accessibilityHint={joinDetails([bird.species, bird.status])}
            onPress={openDetail}
            style={styles.identity}
          >
            <BirdAvatar photoUri={bird.photoUri} size={48} />
            <View style={styles.names}>
              <AppText variant="heading" numberOfLines={2}>
                {bird.name}
              </AppText>
              <AppText variant="detail" color="textSecondary" numberOfLines={1}>
                {joinDetails([bird.status, bird.species])}
              </AppText>
            </View>
          </Touchable>
          <Chip
            label="Weigh"
            accessibilityLabel={`Weigh ${bird.name}`}
            icon={ENTRY_ICONS.weight}
            isEmphasized={!isWeighedToday}
            onPress={() => navigation.navigate('LogWeight', { birdId: bird.id })}
          />
        </View>
        {bird.lastWeightG === null ? (
          <AppText color="textSecondary">Not weighed yet</AppText>
        ) : (
          <View style={styles.weightRow}>
            <QuantityText parts={formatter.getWeightParts(bird.lastWeightG)} />
            <BandBadge weightG={bird.lastWeightG} targets={bird} />
            <AppText variant="caption" color="textSecondary" style={styles.age}>
              {formatter.formatDayAndTime(bird.lastLoggedAt)}
            </AppText>
          </View>
        )}
        {band && <BandGauge weightG={bird.lastWeightG} band={band} />}
        <WeightLossNotice bird={bird} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.ms },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  names: { flex: 1 },
  weightRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  age: { marginLeft: 'auto' },
});
