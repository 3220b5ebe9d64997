import { useMutation, useQuery } from '@tanstack/react-query';

import type { WeightLoss } from '../../models/forecast/weightLoss';
import { dismissWeightLossNotice, loadWeightLossNotices } from '../../services/weightLossNotice';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';

/** Every bird's card shares one query. */
export function useWeightLossNotice(birdId: string) {
  const { database } = useAppContext();
  const { today } = useFormatter();
  const query = useQuery({
    queryKey: ['weightLossNotices', today],
    queryFn: () => loadWeightLossNotices(database, today),
    select: (notices) => notices.get(birdId),
  });
  const { mutate: dismiss } = useMutation({
    mutationFn: (weightLoss: WeightLoss) => dismissWeightLossNotice(database, birdId, weightLoss),
  });
  return { query, dismiss };
}
