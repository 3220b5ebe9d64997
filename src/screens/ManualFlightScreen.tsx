import { Screen } from '../components/ui/Screen';

export function ManualFlightScreen() {
  return <Screen title="ManualFlight">{null}</Screen>;
}
