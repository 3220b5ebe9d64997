import { ExportGpxButton } from '../components/exports/ExportGpxButton';
import { FlightFacts } from '../components/flights/FlightFacts';
import { FlightStats } from '../components/flights/FlightStats';
import { RouteMap } from '../components/flights/map/RouteMap';
import { EntryScreen } from '../components/journal/EntryScreen';
import { AppText } from '../components/ui/AppText';
import { QueryView } from '../components/ui/QueryView';
import { useFlightDetail } from '../hooks/flights/useFlights';
import type { ScreenProps } from '../navigation/routes';

const NO_ROUTE_MESSAGES = {
  Manual: 'Entered by hand, so there is no route.',
  GPS: 'No route: GPS gave no usable position.',
};

export function FlightDetailScreen({ route }: ScreenProps<'FlightDetail'>) {
  return (
    <QueryView query={useFlightDetail(route.params.flightId)} screenTitle="Flight">
      {({ flight, bird, points }) => (
        <EntryScreen entry={{ kind: 'flight', record: flight }} bird={bird}>
          {points.length > 0 ? (
            <RouteMap points={points} />
          ) : (
            <AppText color="textSecondary">{NO_ROUTE_MESSAGES[flight.source]}</AppText>
          )}
          <FlightStats durationSec={flight.durationSec} distanceM={flight.distanceM} />
          <FlightFacts flight={flight} bird={bird} />
          {points.length > 0 && <ExportGpxButton flight={flight} />}
        </EntryScreen>
      )}
    </QueryView>
  );
}
