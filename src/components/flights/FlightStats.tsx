import { useFormatter } from '../../hooks/useFormatter';
import type { Flight } from '../../models/flight';
import { convertToDisplayUnit, SPEED_UNITS } from '../../models/flights/flightUnits';
import { formatStopwatch } from '../../utils/duration';
import { Card } from '../ui/Card';
import { StatRow } from '../ui/StatRow';

const KPH_PER_METRE_PER_SECOND = 3.6;
const UNKNOWN_PART = { value: '–', unit: '' };

/** A card of a flight's duration, distance and average speed. A distance of zero is shown as unknown. */
export function FlightStats({ durationSec, distanceM }: Pick<Flight, 'durationSec' | 'distanceM'>) {
  const { distanceUnit, getDistancePart, formatDecimal } = useFormatter();

  function getSpeedPart() {
    if (distanceM === 0 || durationSec === 0) return UNKNOWN_PART;
    const unit = SPEED_UNITS[distanceUnit];
    const speedKph = (distanceM / durationSec) * KPH_PER_METRE_PER_SECOND;
    return { value: formatDecimal(convertToDisplayUnit(speedKph, unit), 1), unit: unit.symbol };
  }

  return (
    <Card>
      <StatRow
        stats={[
          { label: 'Duration', value: formatStopwatch(durationSec) },
          { label: 'Distance', ...(distanceM === 0 ? UNKNOWN_PART : getDistancePart(distanceM)) },
          { label: 'Average speed', ...getSpeedPart() },
        ]}
      />
    </Card>
  );
}
