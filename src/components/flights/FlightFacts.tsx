import { useWeighInBeforeFlight } from '../../hooks/flights/useFlights';
import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import type { Flight } from '../../models/flight';
import { formatWeather } from '../../utils/weatherSummary';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

import { FlyingWeightRow } from './FlyingWeightRow';

function QuarryRow({ quarryType, success }: Flight) {
  const outcomeBadge = success ? (
    <Badge icon="check" label="Taken" color="success" />
  ) : (
    <Badge icon="minus" label="No kill" color="textSecondary" />
  );
  return (
    <ListRow
      icon="rabbit"
      title={quarryType ?? 'Not recorded'}
      subtitle="Quarry"
      trailing={success === null ? undefined : outcomeBadge}
    />
  );
}

/** A card of a flight's quarry and weather, and the weight that the bird flew at. */
export function FlightFacts({ flight, bird }: { flight: Flight; bird: Bird }) {
  const formatter = useFormatter();
  const { data: weightLog } = useWeighInBeforeFlight(bird.id, flight.startedAt);
  const [weatherTitle = 'Not recorded', weatherDetail = 'Weather'] = formatWeather(flight, formatter);
  return (
    <Card isList>
      <QuarryRow {...flight} />
      <ListRow icon="weather-partly-cloudy" title={weatherTitle} subtitle={weatherDetail} />
      {weightLog && <FlyingWeightRow bird={bird} weightLog={weightLog} flownAt={flight.startedAt} />}
    </Card>
  );
}
