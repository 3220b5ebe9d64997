import type { Bird } from '../../models/bird';

export function BirdWeightTab(_props: { bird: Bird }) {
  return null;
}
