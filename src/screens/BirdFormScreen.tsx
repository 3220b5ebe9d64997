import { Screen } from '../components/ui/Screen';

export function BirdFormScreen() {
  return <Screen title="BirdForm">{null}</Screen>;
}
