import { useFormatter } from '../../hooks/useFormatter';
import type { Bird } from '../../models/bird';
import type { WeightLog } from '../../models/weightLog';
import { formatDuration } from '../../utils/duration';
import { preventUnitBreaks } from '../../utils/nonBreakingUnits';
import { ENTRY_ICONS } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { BandBadge } from '../weight/BandBadge';

interface FlyingWeightRowProps {
  bird: Bird;
  weightLog: WeightLog;
  /** Omit for a flight that has not started. */
  flownAt?: number;
}

export function FlyingWeightRow({ bird, weightLog: { weightG, loggedAt }, flownAt }: FlyingWeightRowProps) {
  const { formatWeight, formatTime } = useFormatter();
  const { title, subtitle } =
    flownAt === undefined
      ? { title: formatWeight(weightG), subtitle: `Weighed at ${formatTime(loggedAt)}` }
      : {
          title: `Flew at ${formatWeight(weightG)}`,
          subtitle: `Weighed ${formatDuration((flownAt - loggedAt) / 1000)} before`,
        };
  return (
    <ListRow
      title={preventUnitBreaks(title)}
      subtitle={preventUnitBreaks(subtitle)}
      icon={ENTRY_ICONS.weight}
      trailing={<BandBadge isShort weightG={weightG} targets={bird} />}
    />
  );
}
