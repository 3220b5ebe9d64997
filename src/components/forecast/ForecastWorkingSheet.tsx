import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { FeedPlan } from '../../models/forecast/feedPlan';
import type { Forecast, Prediction } from '../../models/forecast/forecast';
import { DIGESTION_HOURS, getHoursBetween } from '../../models/forecast/history';
import { LOSS_WINDOW_DAYS, MAX_INTERVAL_HOURS, MIN_INTERVAL_HOURS } from '../../models/forecast/lossRate';
import { createStyleHook } from '../../theme/themeContext';
import { spacing } from '../../theme/tokens';
import { joinQuantityParts } from '../../utils/quantityFormatter';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

import { describeFullRation, formatTimePhrase, getLossRatePart, LIMIT_TEXTS } from './forecastText';

function WorkingRow({ label, value, isResult }: { label: string; value: string; isResult?: boolean }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.row, isResult && styles.resultRow]}>
      <AppText variant={isResult ? 'label' : 'detail'} style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isResult ? 'label' : 'detail'}
        color={isResult ? 'accentText' : 'text'}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

function Explanation({ children }: { children: string }) {
  return (
    <AppText variant="detail" color="textSecondary">
      {children}
    </AppText>
  );
}

function useLossLabel({ weighIn }: Forecast, until: number): string {
  return `Loss in ${useFormatter().formatDecimal(getHoursBetween(weighIn.loggedAt, until), 1)} hours`;
}

function PlanWorking({ forecast, plan }: { forecast: Forecast; plan: FeedPlan }) {
  const formatter = useFormatter();
  const { formatWeight, formatAmount } = formatter;
  const { weighIn, prediction } = forecast;
  const result = {
    feed: formatAmount(plan.remainingG),
    fedEnough: 'Fed enough',
    withinError: `${formatAmount(plan.remainingG)}, optional`,
    fullRation: describeFullRation(plan, weighIn.feedG),
  };
  return (
    <Section title="Feed plan">
      <WorkingRow
        label={`Aim ${formatTimePhrase(plan.targetAt, formatter)}`}
        value={formatWeight(plan.targetG)}
      />
      <WorkingRow
        label={useLossLabel(forecast, plan.targetAt)}
        value={`+ ${formatAmount(plan.expectedLossG)}`}
      />
      <WorkingRow label="Last weight" value={`− ${formatWeight(weighIn.weightG)}`} />
      <WorkingRow label="Feed logged" value={`− ${formatAmount(weighIn.feedG ?? 0)}`} />
      <WorkingRow isResult label="Still to feed" value={result[plan.advice]} />
      <Explanation>{plan.limit ? LIMIT_TEXTS[plan.limit] : 'The aim is the middle of the band.'}</Explanation>
      {prediction?.at !== plan.targetAt && (
        <Explanation>{`A feed takes about ${DIGESTION_HOURS} hours to digest, so the plan is not for the time you chose.`}</Explanation>
      )}
    </Section>
  );
}

function PredictionWorking({ forecast, prediction }: { forecast: Forecast; prediction: Prediction }) {
  const formatter = useFormatter();
  const { formatWeight, formatAmount } = formatter;
  const { weightG, feedG } = forecast.weighIn;
  return (
    <Section title="Forecast">
      <WorkingRow label="Last weight" value={formatWeight(weightG)} />
      <WorkingRow label="Feed logged" value={`+ ${formatAmount(feedG ?? 0)}`} />
      <WorkingRow
        label={useLossLabel(forecast, prediction.at)}
        value={`− ${formatAmount(weightG + (feedG ?? 0) - prediction.weightG)}`}
      />
      <WorkingRow
        isResult
        label={`Weight ${formatTimePhrase(prediction.at, formatter)}`}
        value={formatWeight(prediction.weightG)}
      />
    </Section>
  );
}

function LossRateWorking({ intervals, lossGPerHour }: Forecast) {
  const formatter = useFormatter();
  const formatRate = (gPerHour: number) => joinQuantityParts([getLossRatePart(gPerHour, formatter)]);
  return (
    <Section title="Loss per hour">
      {intervals.map(({ endedAt, lossG, hours, lossGPerHour: intervalRate }) => (
        <WorkingRow
          key={endedAt}
          label={`${formatter.formatDay(endedAt)}: ${formatter.formatAmount(lossG)} in ${formatter.formatDecimal(hours, 1)} hours`}
          value={formatRate(intervalRate)}
        />
      ))}
      <WorkingRow isResult label="Middle value" value={formatRate(lossGPerHour)} />
      <Explanation>
        {`Each loss is the previous weight, plus the feed, minus the next weight, for weigh-ins ${MIN_INTERVAL_HOURS}–${MAX_INTERVAL_HOURS} hours apart in the last ${LOSS_WINDOW_DAYS} days. Days with a blank feed, a kill or no loss are left out.`}
      </Explanation>
    </Section>
  );
}

export function ForecastWorkingSheet({ forecast, onClose }: { forecast: Forecast; onClose: () => void }) {
  const { plan, prediction, usualError } = forecast;
  return (
    <Sheet title="The working" onClose={onClose}>
      <Banner
        title="Cold and food type are not modelled"
        message="A cold night, hard flying or leaner food takes off more weight. Trust the scale and the bird over this estimate."
      />
      {plan && <PlanWorking forecast={forecast} plan={plan} />}
      {prediction && <PredictionWorking forecast={forecast} prediction={prediction} />}
      <LossRateWorking {...forecast} />
      <Section title="Usual error">
        <Explanation>
          {usualError
            ? `The average miss when each of ${usualError.predictionCount} recent weigh-ins is predicted from the ones before it. A single day can miss by more.`
            : 'Shown once a few more weigh-ins can be checked against their forecasts.'}
        </Explanation>
      </Section>
    </Sheet>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: spacing.ms },
  resultRow: { paddingTop: spacing.sm, borderTopWidth: 0.5, borderColor: palette.border },
  label: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
}));
