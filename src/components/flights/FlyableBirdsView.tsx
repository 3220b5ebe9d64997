import type { ReactNode } from 'react';

import { useFlyableBirds } from '../../hooks/flights/useFlights';
import type { Bird } from '../../models/bird';
import { NoBirdsState } from '../birds/NoBirdsState';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';

interface FlyableBirdsViewProps {
  screenTitle: string;
  requestedBirdId: string | undefined;
  children: (defaultBird: Bird, birds: Bird[]) => ReactNode;
}

/** Renders `children` once there is a bird to log a flight for. */
export function FlyableBirdsView({ screenTitle, requestedBirdId, children }: FlyableBirdsViewProps) {
  return (
    <QueryView query={useFlyableBirds(requestedBirdId)} screenTitle={screenTitle}>
      {({ birds, defaultBird }) =>
        defaultBird ? (
          children(defaultBird, birds)
        ) : (
          <Screen title={screenTitle}>
            <NoBirdsState />
          </Screen>
        )
      }
    </QueryView>
  );
}
