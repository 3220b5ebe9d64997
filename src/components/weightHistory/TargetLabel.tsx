import { useFormatter } from '../../hooks/useFormatter';
import { getBand } from '../../models/band';
import type { WeightTargets } from '../../models/bird';
import type { Formatter } from '../../utils/formatter';
import { AppText, type AppTextProps } from '../ui/AppText';

function formatTargets(targets: WeightTargets, { formatBand, formatWeight }: Formatter): string {
  const band = getBand(targets);
  if (band !== null) return `Target ${formatBand(band)}`;
  if (targets.targetMinG !== null) return `Minimum ${formatWeight(targets.targetMinG)}`;
  if (targets.targetMaxG !== null) return `Maximum ${formatWeight(targets.targetMaxG)}`;
  return 'No target band';
}

export function TargetLabel({ targets, ...props }: AppTextProps & { targets: WeightTargets }) {
  return (
    <AppText variant="caption" color="textSecondary" {...props}>
      {formatTargets(targets, useFormatter())}
    </AppText>
  );
}
