import { Screen } from '../components/ui/Screen';

export function LogWeightScreen() {
  return <Screen title="LogWeight">{null}</Screen>;
}
