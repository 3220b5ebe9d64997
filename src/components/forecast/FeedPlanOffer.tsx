import { useForecastRecords } from '../../hooks/forecast/useForecast';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { getBand } from '../../models/band';
import type { Bird } from '../../models/bird';
import { getUserMessage } from '../../models/errors';
import { type IdentifiedWeighIn, planFeedForWeighIn } from '../../models/forecast/forecast';
import { preventUnitBreaks } from '../../utils/nonBreakingUnits';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chip';
import { ENTRY_ICONS } from '../ui/Icon';

import { describePlan, LIMIT_TEXTS } from './forecastText';

interface FeedPlanOfferProps {
  bird: Bird;
  /** The weigh-in that the feed belongs to, which may not be saved yet. Its feedG is what is already logged. */
  weighIn: IdentifiedWeighIn;
  /** Receives the amount still to feed. */
  onAccept: (amountG: number) => void;
}

/** Renders nothing when there is no plan. */
export function FeedPlanOffer({ bird, weighIn, onAccept }: FeedPlanOfferProps) {
  const formatter = useFormatter();
  const now = useNow();
  const { data: records, error } = useForecastRecords(bird.id);
  if (error)
    return <Banner tone="error" title="Could not load the feed plan" message={getUserMessage(error)} />;

  const plan = records && planFeedForWeighIn(records, weighIn, getBand(bird), now);
  if (!plan) return null;
  const { title, detail } = describePlan(plan, weighIn, formatter);
  return (
    <Banner
      icon={ENTRY_ICONS.feed}
      title={title}
      message={preventUnitBreaks(plan.limit ? `${detail} ${LIMIT_TEXTS[plan.limit]}` : detail)}
    >
      {plan.advice === 'feed' && (
        <Chip
          isEmphasized
          label={`Use ${formatter.formatAmount(plan.remainingG)}`}
          onPress={() => onAccept(plan.remainingG)}
        />
      )}
    </Banner>
  );
}
