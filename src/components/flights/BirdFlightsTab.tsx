import type { Bird } from '../../models/bird';

export function BirdFlightsTab(_props: { bird: Bird }) {
  return null;
}
