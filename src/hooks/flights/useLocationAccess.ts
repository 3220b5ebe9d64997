import { useQuery } from '@tanstack/react-query';

import type { LocationPermission } from '../../device/location';
import { useAppContext } from '../useAppContext';
import { useOnForeground } from '../useOnForeground';

export type LocationAccess = LocationPermission | 'servicesOff';

/** Android's quick settings switch location on or off without the app leaving the foreground. */
const POLL_INTERVAL_MS = 5000;

export function useLocationAccess() {
  const { location } = useAppContext();
  const query = useQuery({
    queryKey: ['locationAccess'],
    // Services come first, because iOS reports every permission as denied while they are off.
    queryFn: async (): Promise<LocationAccess> =>
      (await location.hasServicesEnabled()) ? location.getPermission() : 'servicesOff',
    refetchInterval: POLL_INTERVAL_MS,
  });
  useOnForeground(() => void query.refetch());
  return query;
}
