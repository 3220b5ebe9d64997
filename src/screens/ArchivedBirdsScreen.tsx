import { Screen } from '../components/ui/Screen';

export function ArchivedBirdsScreen() {
  return <Screen title="ArchivedBirds">{null}</Screen>;
}
