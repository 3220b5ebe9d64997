import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { loadDashboard } from '../services/dashboard';

import { useAppContext } from './useAppContext';
import { useFormatter } from './useFormatter';

export function useDashboard() {
  const { database } = useAppContext();
  const { today, locale } = useFormatter();
  return useQuery({
    queryKey: ['dashboard', today, locale.weekStartsOn],
    queryFn: () => loadDashboard(database, today, locale.weekStartsOn),
    // Keeps the screen mounted when the day changes.
    placeholderData: keepPreviousData,
  });
}
