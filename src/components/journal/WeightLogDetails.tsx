import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { getBand } from '../../models/band';
import type { Bird } from '../../models/bird';
import { getResponseLabel, type WeightLog } from '../../models/weightLog';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { ENTRY_ICONS } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { QuantityText } from '../ui/QuantityText';
import { BandBadge } from '../weight/BandBadge';
import { BandGauge } from '../weight/BandGauge';

interface WeightLogDetailsProps {
  weightLog: WeightLog;
  previousLog: WeightLog | null;
  bird: Bird;
}

function WeightChangeRow({ weightG, previousLog }: { weightG: number; previousLog: WeightLog | null }) {
  const { formatWeight, formatWeightChange, formatDayAndTime } = useFormatter();
  if (previousLog === null) {
    return <ListRow icon="flag-outline" title="First weight" subtitle="Nothing earlier to compare" />;
  }
  return (
    <ListRow
      icon="swap-vertical"
      title={formatWeightChange(weightG - previousLog.weightG)}
      subtitle={joinDetails([
        `From ${formatWeight(previousLog.weightG)}`,
        formatDayAndTime(previousLog.loggedAt),
      ])}
    />
  );
}

export function WeightLogDetails({ weightLog, previousLog, bird }: WeightLogDetailsProps) {
  const { getWeightParts, formatFeed } = useFormatter();
  const { weightG, response, casting, mutes } = weightLog;
  const band = getBand(bird);
  const weightParts = getWeightParts(weightG);
  return (
    <>
      <Card>
        <View style={styles.weight}>
          <QuantityText
            variant={weightParts.length > 1 ? 'largeTitle' : 'display'}
            unitVariant="heading"
            parts={weightParts}
          />
          <BandBadge weightG={weightG} targets={bird} />
        </View>
        {band && <BandGauge weightG={weightG} band={band} />}
      </Card>
      <Card isList>
        <WeightChangeRow weightG={weightG} previousLog={previousLog} />
        <ListRow icon={ENTRY_ICONS.feed} title={formatFeed(weightLog) || 'Not recorded'} subtitle="Feed" />
        {response !== null && (
          <ListRow
            icon="lightning-bolt-outline"
            title={getResponseLabel(response)}
            subtitle={`Response, ${response} of 5`}
          />
        )}
        {casting !== null && <ListRow icon="egg-outline" title={casting} subtitle="Casting" />}
        {mutes !== null && <ListRow icon="water-outline" title={mutes} subtitle="Mutes" />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  weight: { alignItems: 'center', gap: spacing.xs },
});
