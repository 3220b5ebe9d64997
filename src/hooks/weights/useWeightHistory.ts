import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listPerformanceSamples } from '../../database/flyingWeightQueries';
import { analyzeFlyingWeight } from '../../models/flyingWeight';
import { GRAMS_PER_UNIT } from '../../models/units';
import type { ChartRange } from '../../models/weightHistory';
import { loadWeightHistory } from '../../services/weightHistory';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';

export function useWeightHistory(birdId: string, range: ChartRange) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['weightHistory', birdId, range],
    queryFn: () => loadWeightHistory(database, birdId, range),
    // Keeps the chart on screen while another range loads.
    placeholderData: keepPreviousData,
  });
}

export function useFlyingWeight(birdId: string) {
  const { database } = useAppContext();
  const gramsPerUnit = GRAMS_PER_UNIT[useFormatter().scalarWeightUnit];
  return useQuery({
    queryKey: ['flyingWeight', birdId, gramsPerUnit],
    queryFn: async () => analyzeFlyingWeight(await listPerformanceSamples(database, birdId), gramsPerUnit),
  });
}
