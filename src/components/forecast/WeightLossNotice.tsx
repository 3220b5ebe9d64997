import type { Bird } from '../../models/bird';

export function WeightLossNotice(_props: { bird: Bird }) {
  return null;
}
