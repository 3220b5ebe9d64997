import { FlyableBirdsView } from '../components/flights/FlyableBirdsView';
import { FlightSetup } from '../components/flights/recording/FlightSetup';
import { LiveFlight } from '../components/flights/recording/LiveFlight';
import { QueryView } from '../components/ui/QueryView';
import { useLocationAccess } from '../hooks/flights/useLocationAccess';
import type { ScreenProps } from '../navigation/routes';
import { useRecordingStore } from '../stores/recordingStore';

const TITLE = 'Log Flight';

function NewFlight({ birdId }: { birdId: string | undefined }) {
  const accessQuery = useLocationAccess();
  return (
    <FlyableBirdsView screenTitle={TITLE} requestedBirdId={birdId}>
      {(defaultBird, birds) => (
        <QueryView query={accessQuery} screenTitle={TITLE}>
          {(access) => <FlightSetup birds={birds} defaultBird={defaultBird} access={access} />}
        </QueryView>
      )}
    </FlyableBirdsView>
  );
}

/** Only one flight can be in progress, so while there is one this shows it, whichever bird was asked for. */
export function LogFlightScreen({ route }: ScreenProps<'LogFlight'>) {
  const flyingBirdId = useRecordingStore(({ recording }) => recording?.flight.birdId);
  return flyingBirdId ? <LiveFlight birdId={flyingBirdId} /> : <NewFlight birdId={route.params?.birdId} />;
}
