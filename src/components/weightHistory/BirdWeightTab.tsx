import { useState } from 'react';

import { useForecastRecords } from '../../hooks/forecast/useForecast';
import { useFlyingWeight, useWeightHistory } from '../../hooks/weights/useWeightHistory';
import type { Bird } from '../../models/bird';
import type { ChartRange, WeightHistory } from '../../models/weightHistory';
import { ForecastCard } from '../forecast/ForecastCard';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ENTRY_ICONS } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';

import { FlyingWeightCard } from './FlyingWeightCard';
import { TargetLabel } from './TargetLabel';
import { WeightChartCard } from './WeightChartCard';

function NoWeightsCard({ bird }: { bird: Bird }) {
  const message =
    bird.archivedAt === null
      ? 'Tap Weight below to log the first one. The chart starts there, and a feed plan follows after a few days.'
      : 'No weights were logged for this bird.';
  return (
    <Card>
      <EmptyState icon={ENTRY_ICONS.weight} title="No weights yet" message={message}>
        <TargetLabel targets={bird} isCentered />
      </EmptyState>
    </Card>
  );
}

export function BirdWeightTab({ bird }: { bird: Bird }) {
  const [range, setRange] = useState<ChartRange>('last30');
  const historyQuery = useWeightHistory(bird.id, range);
  // Started here rather than in their cards, so that they do not wait for the chart to render.
  const forecastQuery = useForecastRecords(bird.id);
  const flyingWeightQuery = useFlyingWeight(bird.id);

  function renderCards(history: WeightHistory) {
    if (history.weightCount === 0) return <NoWeightsCard bird={bird} />;
    return (
      <>
        <WeightChartCard targets={bird} history={history} range={range} onRangeChange={setRange} />
        {bird.archivedAt === null && (
          <QueryView query={forecastQuery}>
            {(records) => <ForecastCard bird={bird} records={records} />}
          </QueryView>
        )}
        <QueryView query={flyingWeightQuery}>
          {(flyingWeight) => <FlyingWeightCard targets={bird} flyingWeight={flyingWeight} />}
        </QueryView>
      </>
    );
  }
  return <QueryView query={historyQuery}>{renderCards}</QueryView>;
}
