import { skipToken, useQuery } from '@tanstack/react-query';

import type { Recording } from '../../models/recording/recording';
import { fetchWeather } from '../../services/flights/fetchWeather';
import { useSettingsStore } from '../../stores/settingsStore';
import { useAppContext } from '../useAppContext';

const HINTS = {
  pending: 'Fetching the weather. You can type it or save without waiting.',
  success: 'Filled in automatically.',
  error: 'The weather could not be fetched. Enter it by hand if you like.',
};

/** Fetches the weather at the route's end, once, if the user has turned that on. */
export function useAutoWeather({ flight, lastPoint }: Recording) {
  const context = useAppContext();
  const isEnabled = useSettingsStore((settings) => settings.autoWeather) && lastPoint !== null;
  const { data, status } = useQuery({
    queryKey: ['weather', flight.id, flight.endedAt],
    queryFn: isEnabled ? () => fetchWeather(context, lastPoint, flight.endedAt) : skipToken,
    staleTime: 'static',
  });
  return { fetchedWeather: data, weatherHint: isEnabled ? HINTS[status] : undefined };
}
