import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { getBand } from '../../models/band';
import type { Bird } from '../../models/bird';
import { buildForecast, type Forecast, type ForecastRecords } from '../../models/forecast/forecast';
import type { Formatter } from '../../utils/formatter';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ENTRY_ICONS } from '../ui/Icon';
import { type Stat, StatRow } from '../ui/StatRow';

import { CardHeadline } from './CardHeadline';
import { ForecastWorkingSheet } from './ForecastWorkingSheet';
import { PredictionRows } from './PredictionRows';
import {
  BLOCKER_HEADLINES,
  describeMissingHistory,
  describePlan,
  getLossRatePart,
  LIMIT_TEXTS,
} from './forecastText';

const CARD_LABEL = 'Forecast and feed plan';

function listStats({ lossGPerHour, usualError, intervals }: Forecast, formatter: Formatter): Stat[] {
  // A forecast is never exact, so the error is shown as at least one gram.
  const errorPart = usualError && formatter.getAmountPart(Math.max(1, usualError.errorG));
  return [
    { label: 'Loss per hour', ...getLossRatePart(lossGPerHour, formatter) },
    { label: 'Usual error', value: errorPart ? `±${errorPart.value}` : '–', unit: errorPart?.unit },
    { label: 'Based on', value: String(intervals.length), unit: 'feeds' },
  ];
}

function AddFeedButton({ birdId }: { birdId: string }) {
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon={ENTRY_ICONS.feed}
      label="Add feed"
      onPress={() => navigation.navigate('AddFeed', { birdId })}
    />
  );
}

export function ForecastCard({ bird, records }: { bird: Bird; records: ForecastRecords }) {
  const formatter = useFormatter();
  const now = useNow();
  const [isWorkingOpen, setIsWorkingOpen] = useState(false);
  const result = buildForecast(records, getBand(bird), now);

  if (result.forecast === null) {
    return (
      <Card label={CARD_LABEL}>
        <CardHeadline {...describeMissingHistory(result.usableIntervalCount, formatter)} />
        <AddFeedButton birdId={bird.id} />
      </Card>
    );
  }
  const { forecast } = result;
  const { weighIn, prediction, plan, blocker } = forecast;
  return (
    <Card label={CARD_LABEL}>
      <CardHeadline {...(plan ? describePlan(plan, weighIn, formatter) : BLOCKER_HEADLINES[blocker])} />
      {plan?.limit && <Banner icon="shield-check-outline" title={LIMIT_TEXTS[plan.limit]} />}
      <StatRow stats={listStats(forecast, formatter)} />
      {prediction && (
        <PredictionRows key={weighIn.id} bird={bird} weighIn={weighIn} prediction={prediction} now={now} />
      )}
      <ButtonRow>
        <AddFeedButton birdId={bird.id} />
        <Button variant="text" label="See working" onPress={() => setIsWorkingOpen(true)} />
      </ButtonRow>
      {isWorkingOpen && <ForecastWorkingSheet forecast={forecast} onClose={() => setIsWorkingOpen(false)} />}
    </Card>
  );
}
