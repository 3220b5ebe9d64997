import { useQuery } from '@tanstack/react-query';

import { useAppContext } from './useAppContext';
import { getWeightLog } from '../database/weightLogRepository';

export function useWeightLog(weightLogId: string) {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['weightLog', weightLogId],
    queryFn: () => getWeightLog(database, weightLogId),
  });
}
