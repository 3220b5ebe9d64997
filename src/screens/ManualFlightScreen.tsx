import { useState } from 'react';

import { FlyableBirdsView } from '../components/flights/FlyableBirdsView';
import { FlightForm } from '../components/flights/form/FlightForm';
import { saveFlight } from '../database/flightRepository';
import { useLeaveFlightScreens } from '../hooks/flights/useLeaveFlightScreens';
import { useAppContext } from '../hooks/useAppContext';
import { createEmptyFlight } from '../models/flight';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Enter Flight';

function ManualFlightForm({ birdId }: { birdId: string }) {
  const { database, system } = useAppContext();
  const leaveFlightScreens = useLeaveFlightScreens();
  const [flight] = useState(() =>
    createEmptyFlight({ id: system.createId(), birdId, startedAt: Date.now(), source: 'Manual' }),
  );
  return (
    <FlightForm
      title={TITLE}
      flight={flight}
      hasTimeFields
      hasDistanceField
      save={(enteredFlight) => saveFlight(database, enteredFlight)}
      onSaved={() => leaveFlightScreens(flight.id)}
    />
  );
}

export function ManualFlightScreen({ route }: ScreenProps<'ManualFlight'>) {
  return (
    <FlyableBirdsView screenTitle={TITLE} requestedBirdId={route.params?.birdId}>
      {(defaultBird) => <ManualFlightForm birdId={defaultBird.id} />}
    </FlyableBirdsView>
  );
}
