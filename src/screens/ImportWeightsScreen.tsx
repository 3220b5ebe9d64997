import { Screen } from '../components/ui/Screen';

export function ImportWeightsScreen() {
  return <Screen title="ImportWeights">{null}</Screen>;
}
