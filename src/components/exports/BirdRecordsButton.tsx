import type { Bird } from '../../models/bird';

export function BirdRecordsButton(_props: { bird: Bird }) {
  return null;
}
