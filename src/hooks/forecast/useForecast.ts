import { useMutation, useQuery } from '@tanstack/react-query';

import type { ChosenTime } from '../../models/forecast/forecast';
import { loadForecastRecords, saveChosenTime } from '../../services/forecast';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';

export function useForecastRecords(birdId: string) {
  const { database } = useAppContext();
  const { today } = useFormatter();
  return useQuery({
    queryKey: ['forecastRecords', birdId, today],
    queryFn: () => loadForecastRecords(database, birdId, today),
  });
}

export function useSaveChosenTime(birdId: string): (chosenTime: ChosenTime) => void {
  const { database } = useAppContext();
  return useMutation({ mutationFn: (chosenTime: ChosenTime) => saveChosenTime(database, birdId, chosenTime) })
    .mutate;
}
