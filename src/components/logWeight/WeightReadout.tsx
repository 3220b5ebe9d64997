import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsShortScreen } from '../../hooks/weights/useIsShortScreen';
import { useTypedWeight, type WeightLogFormState } from '../../hooks/weights/useWeightLogForm';
import { getBand } from '../../models/band';
import type { Bird } from '../../models/bird';
import { splitPoundsText } from '../../models/quantityCodec';
import type { WeightLog } from '../../models/weightLog';
import { spacing } from '../../theme/tokens';
import type { Formatter } from '../../utils/formatter';
import { joinQuantityParts, type QuantityPart } from '../../utils/quantityFormatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QuantityText } from '../ui/QuantityText';
import { BandBadge } from '../weight/BandBadge';
import { BandGauge } from '../weight/BandGauge';

function getTypedParts(text: string, unit: string): QuantityPart[] {
  const { poundsText, ouncesText } = splitPoundsText(text);
  const lastPart = { value: ouncesText || '0', unit };
  return poundsText === '' ? [lastPart] : [{ value: poundsText, unit: 'lb' }, lastPart];
}

function describeChange(formatter: Formatter, weightG: number | null, previousLog: WeightLog | null): string {
  if (previousLog === null) return weightG === null ? 'Type the weight' : 'First weigh-in';
  const { formatWeight, formatWeightChange, formatDay, formatTime, formatDayAndTime, today } = formatter;
  if (weightG === null)
    return `Last: ${formatWeight(previousLog.weightG)} · ${formatDayAndTime(previousLog.loggedAt)}`;
  const daysAgo = differenceInCalendarDays(today, previousLog.loggedAt);
  const since = [formatTime(previousLog.loggedAt), 'yesterday'][daysAgo] ?? formatDay(previousLog.loggedAt);
  return `${formatWeightChange(weightG - previousLog.weightG)} since ${since}`;
}

interface WeightReadoutProps {
  state: WeightLogFormState;
  bird: Bird;
  /** Null for the bird's first weigh-in; undefined while loading or after a failed read. */
  previousLog: WeightLog | null | undefined;
}

export function WeightReadout({ state, bird, previousLog }: WeightReadoutProps) {
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control: state.form.control, name: 'weightG' });
  const weightG = useTypedWeight(state);
  const band = getBand(bird);
  const parts = getTypedParts(field.value, formatter.scalarWeightUnit);
  const isShortScreen = useIsShortScreen();
  // "13 lb 15.75 oz" does not fit on one line at the display size.
  const isNumberSmall = isShortScreen || formatter.weightUnit === 'lboz';

  return (
    <Card style={isShortScreen ? styles.shortCard : styles.card}>
      <QuantityText
        testID="typed-weight"
        aria-live="polite"
        aria-label={field.value === '' ? 'Weight, empty' : `Weight, ${joinQuantityParts(parts)}`}
        parts={parts}
        variant="display"
        unitVariant="title"
        color={field.value === '' ? 'textSecondary' : 'text'}
        isCentered
        style={isNumberSmall && styles.smallNumber}
      />
      <View style={styles.feedback}>
        {fieldState.error ? (
          <AppText role="alert" variant="label" color="error" isCentered>
            {fieldState.error.message}
          </AppText>
        ) : (
          <>
            {weightG !== null && <BandBadge weightG={weightG} targets={bird} />}
            <AppText variant="detail" color="textSecondary" isCentered>
              {previousLog !== undefined && describeChange(formatter, weightG, previousLog)}
            </AppText>
          </>
        )}
      </View>
      {band && !isShortScreen && <BandGauge weightG={weightG} band={band} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.ms },
  shortCard: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
  smallNumber: { fontSize: 42, lineHeight: 48 },
  feedback: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
