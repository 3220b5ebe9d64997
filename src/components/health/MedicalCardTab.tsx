import type { Bird } from '../../models/bird';

export function MedicalCardTab(_props: { bird: Bird }) {
  return null;
}
