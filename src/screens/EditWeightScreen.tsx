import { Screen } from '../components/ui/Screen';

export function EditWeightScreen() {
  return <Screen title="EditWeight">{null}</Screen>;
}
