import { useFormatter } from '../../hooks/useFormatter';
import type { Flight } from '../../models/flight';
import { convertToDisplayUnit, SPEED_UNITS } from '../../models/flights/flightUnits';
import { formatStopwatch } from '../../utils/duration';
import { Card } from '../ui/Card';
import { StatRow } from '../ui/StatRow';

const KPH_PER_METRE_PER_SECOND = 3.6;

/** A card of a flight's duration, distance and average speed. */
export function FlightStats({ durationSec, distanceM }: Pick<Flight, 'durationSec' | 'distanceM'>) {
  const { distanceUnit, getDistancePart, formatDecimal } = useFormatter();
  const speedUnit = SPEED_UNITS[distanceUnit];
  const speedKph = durationSec === 0 ? 0 : (distanceM / durationSec) * KPH_PER_METRE_PER_SECOND;
  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Duration', value: formatStopwatch(durationSec) },
          { label: 'Distance', ...getDistancePart(distanceM) },
          {
            label: 'Average speed',
            value: formatDecimal(convertToDisplayUnit(speedKph, speedUnit), 1),
            unit: speedUnit.symbol,
          },
        ]}
      />
    </Card>
  );
}
