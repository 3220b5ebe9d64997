import { useFormatter } from '../../hooks/useFormatter';
import { getBand, getBandDeviation } from '../../models/band';
import type { WeightTargets } from '../../models/bird';
import { BAND_COLOR_NAMES } from '../../theme/palettes';
import { Badge } from '../ui/Badge';

const ICONS = { under: 'arrow-down', in: 'check', over: 'arrow-up' } as const;
const SHORT_LABELS = { under: 'Under', in: 'In', over: 'Over' };

interface BandBadgeProps {
  weightG: number;
  targets: WeightTargets;
  /** "Over" instead of "+7 g over max". */
  isShort?: boolean;
}

/** Renders nothing unless both targets are set. */
export function BandBadge({ weightG, targets, isShort }: BandBadgeProps) {
  const { formatBandDeviation } = useFormatter();
  const band = getBand(targets);
  if (band === null) return null;
  const deviation = getBandDeviation(weightG, band);
  const { status } = deviation;
  return (
    <Badge
      icon={ICONS[status]}
      color={BAND_COLOR_NAMES[status]}
      label={isShort ? SHORT_LABELS[status] : formatBandDeviation(deviation)}
    />
  );
}
