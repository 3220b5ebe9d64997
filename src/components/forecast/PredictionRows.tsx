import { useState } from 'react';
import { View } from 'react-native';

import { useSaveChosenTime } from '../../hooks/forecast/useForecast';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import type { IdentifiedWeighIn, Prediction } from '../../models/forecast/forecast';
import { getHorizonEnd } from '../../models/forecast/prediction';
import { createStyleHook } from '../../theme/themeContext';
import { spacing } from '../../theme/tokens';
import { DateTimeRow } from '../form/DateTimeRow';
import { ENTRY_ICONS } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { BandBadge } from '../weight/BandBadge';

import { describeBandPeriod } from './forecastText';

interface PredictionRowsProps {
  bird: Bird;
  weighIn: IdentifiedWeighIn;
  prediction: Prediction;
  now: number;
}

/** The chosen time, the weight predicted for it, and when the bird is in its band. */
export function PredictionRows({ bird, weighIn, prediction, now }: PredictionRowsProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const saveChosenTime = useSaveChosenTime(bird.id);
  const [isTimeRefused, setIsTimeRefused] = useState(false);
  const horizonEnd = getHorizonEnd(weighIn);
  const bandText =
    prediction.bandPeriod && describeBandPeriod(prediction.bandPeriod, weighIn, now, formatter);
  const timeError = `Choose a time between now and ${formatter.formatDayMonth(horizonEnd)} at ${formatter.formatTime(horizonEnd)}.`;

  function chooseTime(at: number) {
    const isInRange = at >= now && at <= horizonEnd;
    setIsTimeRefused(!isInRange);
    if (isInRange) saveChosenTime({ weighInId: weighIn.id, at });
  }

  return (
    <View style={styles.rows}>
      <DateTimeRow
        label="Forecast time"
        value={prediction.at}
        onChange={chooseTime}
        getMaximum={() => horizonEnd}
        error={isTimeRefused ? timeError : undefined}
      />
      <ListRow
        icon={ENTRY_ICONS.weight}
        title={`About ${formatter.formatWeight(prediction.weightG)}`}
        subtitle={weighIn.feedG ? 'With no more food' : 'If not fed'}
        trailing={<BandBadge isShort weightG={prediction.weightG} targets={bird} />}
      />
      {bandText && <ListRow icon="target" title={bandText.title} subtitle={bandText.detail} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  rows: { paddingTop: spacing.sm, borderTopWidth: 0.5, borderColor: palette.border },
}));
