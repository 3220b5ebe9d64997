import { useFormatter } from '../../hooks/useFormatter';
import { getBand } from '../../models/band';
import type { WeightTargets } from '../../models/bird';
import type { FlyingWeight } from '../../models/flyingWeight';
import type { Formatter } from '../../utils/formatter';
import { CardHeadline } from '../forecast/CardHeadline';
import { Card } from '../ui/Card';

import { FlyingWeightPlot } from './FlyingWeightPlot';

function describeFlyingWeight(
  { bins, keenestBin, mostSuccessfulBin: successBin }: FlyingWeight,
  { formatWeight }: Formatter,
) {
  const successText = successBin && `Most successful at about ${formatWeight(successBin.weightG)}`;
  const flightsText = successBin && `${successBin.successCount} of ${successBin.flightCount} flights`;
  if (keenestBin) {
    return {
      title: `Keenest at about ${formatWeight(keenestBin.weightG)}`,
      detail: successText ? `${successText}: ${flightsText}.` : 'From the responses noted at weigh-ins.',
    };
  }
  if (successText) return { title: successText, detail: `${flightsText} ended in a kill.` };
  return {
    title: bins.length === 0 ? 'Find the real flying weight' : 'No best weight yet',
    detail: 'Note the response at weigh-ins and the outcome of flights to see which weight works best.',
  };
}

export function FlyingWeightCard({
  targets,
  flyingWeight,
}: {
  targets: WeightTargets;
  flyingWeight: FlyingWeight;
}) {
  return (
    <Card label="Flying weight">
      <CardHeadline {...describeFlyingWeight(flyingWeight, useFormatter())} />
      {flyingWeight.bins.length > 0 && <FlyingWeightPlot {...flyingWeight} band={getBand(targets)} />}
    </Card>
  );
}
