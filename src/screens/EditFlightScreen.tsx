import { FlightForm } from '../components/flights/form/FlightForm';
import { QueryView } from '../components/ui/QueryView';
import { saveFlight } from '../database/flightRepository';
import { useFlightDetail } from '../hooks/flights/useFlights';
import { useAppContext } from '../hooks/useAppContext';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Edit Flight';

export function EditFlightScreen({ navigation, route }: ScreenProps<'EditFlight'>) {
  const { database } = useAppContext();
  return (
    <QueryView query={useFlightDetail(route.params.flightId)} screenTitle={TITLE}>
      {({ flight, points }) => (
        <FlightForm
          title={TITLE}
          flight={flight}
          hasTimeFields
          hasDistanceField={points.length === 0}
          save={(editedFlight) => saveFlight(database, editedFlight)}
          onSaved={navigation.goBack}
        />
      )}
    </QueryView>
  );
}
