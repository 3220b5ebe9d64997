import { useState } from 'react';

import { FlyingWeightCard } from './FlyingWeightCard';
import { TargetLabel } from './TargetLabel';
import { WeightChartCard } from './WeightChartCard';
import { useWeightHistory } from '../../hooks/useWeightHistory';
import type { Bird } from '../../models/bird';
import type { ChartRange } from '../../models/weightHistory';
import { ForecastCard } from '../forecast/ForecastCard';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ENTRY_ICONS } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';

function NoWeightsCard({ bird }: { bird: Bird }) {
  const message =
    bird.archivedAt === null
      ? 'Tap Weight below to log the first one. The chart starts there, and a feed plan follows after a few days.'
      : 'No weights were logged for this bird.';
  return (
    <Card>
      <TargetLabel targets={bird} isCentered />
      <EmptyState icon={ENTRY_ICONS.weight} title="No weights yet" message={message} />
    </Card>
  );
}

export function BirdWeightTab({ bird }: { bird: Bird }) {
  const [range, setRange] = useState<ChartRange>('last30');
  return (
    <QueryView query={useWeightHistory(bird.id, range)}>
      {(history) =>
        history.weightCount === 0 ? (
          <NoWeightsCard bird={bird} />
        ) : (
          <>
            <WeightChartCard targets={bird} history={history} range={range} onRangeChange={setRange} />
            {bird.archivedAt === null && <ForecastCard bird={bird} />}
            <FlyingWeightCard bird={bird} />
          </>
        )
      }
    </QueryView>
  );
}
