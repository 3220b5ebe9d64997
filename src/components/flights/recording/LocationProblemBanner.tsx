import { useMutation } from '@tanstack/react-query';

import type { LocationAccess } from '../../../hooks/flights/useLocationAccess';
import { useAppContext } from '../../../hooks/useAppContext';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';

const PROBLEMS = {
  denied: {
    title: 'Location is not allowed',
    message: 'To record routes, open Tiercel in device settings and allow Location while using the app.',
    actionLabel: 'Open settings',
  },
  deniedOnce: {
    title: 'Location is not allowed',
    message: 'To record routes, allow Location while using the app, here or in device settings.',
    actionLabel: 'Allow location',
  },
  approximate: {
    title: 'Location is only approximate',
    message: 'A route needs Precise location. Turn it on for Tiercel in device settings.',
    actionLabel: 'Open settings',
  },
  servicesOff: {
    title: 'Location services are off',
    message: 'To record routes, turn on Location in device settings.',
    actionLabel: 'Open settings',
  },
};

type LocationProblem = keyof typeof PROBLEMS;

export function getLocationProblem(access: LocationAccess | undefined): LocationProblem | null {
  return access === undefined || access === 'precise' || access === 'undetermined' ? null : access;
}

/** Says why no route can be recorded, with a button that leads to the remedy. */
export function LocationProblemBanner({ problem }: { problem: LocationProblem }) {
  const { location, system } = useAppContext();
  const { title, message, actionLabel } = PROBLEMS[problem];
  const { mutate: openRemedy } = useMutation({
    async mutationFn() {
      if (problem === 'servicesOff') await location.openServicesSettings();
      else if (problem === 'deniedOnce') await location.requestPermission();
      else await system.openAppSettings();
    },
  });
  return (
    <Banner icon="map-marker-off-outline" title={title} message={message}>
      <Chip isEmphasized label={actionLabel} onPress={() => openRemedy()} />
    </Banner>
  );
}
