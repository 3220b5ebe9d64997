import type { Bird } from '../../models/bird';
import type { WeightLog } from '../../models/weightLog';

interface FeedPlanOfferProps {
  bird: Bird;
  /** The weigh-in that the feed belongs to, which may not be saved yet. Its feedG is what is already logged. */
  weighIn: Pick<WeightLog, 'id' | 'loggedAt' | 'weightG' | 'feedG'>;
  /** Receives the amount still to feed. */
  onAccept: (amountG: number) => void;
}

export function FeedPlanOffer(_props: FeedPlanOfferProps) {
  return null;
}
