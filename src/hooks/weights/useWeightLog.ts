import { useQuery } from '@tanstack/react-query';

import { getWeightLog } from '../../database/weightLogRepository';
import { useAppContext } from '../useAppContext';

export function useWeightLog(weightLogId: string) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['weightLog', weightLogId],
    queryFn: () => getWeightLog(database, weightLogId),
  });
}
