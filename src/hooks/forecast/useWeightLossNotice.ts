import { useMutation, useQuery } from '@tanstack/react-query';

import type { WeightLoss } from '../../models/forecast/weightLoss';
import { dismissWeightLossNotice, loadWeightLossNotice } from '../../services/weightLossNotice';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';

export function useWeightLossNotice(birdId: string) {
  const { database } = useAppContext();
  const { today } = useFormatter();
  const query = useQuery({
    queryKey: ['weightLossNotice', birdId, today],
    queryFn: () => loadWeightLossNotice(database, birdId, today),
  });
  const { mutate: dismiss } = useMutation({
    mutationFn: (weightLoss: WeightLoss) => dismissWeightLossNotice(database, birdId, weightLoss),
  });
  return { query, dismiss };
}
