import { getWellnessLabel } from '../../models/healthNote';
import { Badge } from '../ui/Badge';

const FAIR_WELLNESS = 3;

export function WellnessBadge({ wellness }: { wellness: number }) {
  const label = `${getWellnessLabel(wellness)} · ${wellness} of 5`;
  if (wellness < FAIR_WELLNESS) return <Badge icon="alert" color="error" label={label} />;
  if (wellness === FAIR_WELLNESS) return <Badge icon="minus" color="accentText" label={label} />;
  return <Badge icon="heart" color="success" label={label} />;
}
