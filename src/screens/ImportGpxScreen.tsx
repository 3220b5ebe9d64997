import { Screen } from '../components/ui/Screen';

export function ImportGpxScreen() {
  return <Screen title="ImportGpx">{null}</Screen>;
}
