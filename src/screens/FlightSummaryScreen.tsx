import { FlightStats } from '../components/flights/FlightStats';
import { RouteMap } from '../components/flights/map/RouteMap';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { ENTRY_ICONS } from '../components/ui/Icon';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { useFlightDetail } from '../hooks/flights/useFlights';
import { useFormatter } from '../hooks/useFormatter';
import type { ScreenProps } from '../navigation/routes';
import { summarizeEntry } from '../utils/entrySummary';
import { joinDetails } from '../utils/text';

export function FlightSummaryScreen({ navigation, route }: ScreenProps<'FlightSummary'>) {
  const formatter = useFormatter();

  function renderActions(birdId: string) {
    return (
      <>
        <Button
          variant="text"
          icon={ENTRY_ICONS.feed}
          label="Add feed"
          onPress={() => navigation.replace('AddFeed', { birdId })}
        />
        <Button label="Done" onPress={() => navigation.goBack()} />
      </>
    );
  }

  return (
    <QueryView query={useFlightDetail(route.params.flightId)} screenTitle="">
      {({ flight, bird, points }) => (
        <Screen title="" footer={renderActions(bird.id)}>
          <EmptyState
            icon="check-bold"
            title="Flight saved"
            message={joinDetails([
              bird.name,
              summarizeEntry({ kind: 'flight', record: flight }, formatter).detail,
            ])}
          />
          <FlightStats durationSec={flight.durationSec} distanceM={flight.distanceM} />
          <RouteMap points={points} />
        </Screen>
      )}
    </QueryView>
  );
}
