import { Screen } from '../components/ui/Screen';

export function EditFlightScreen() {
  return <Screen title="EditFlight">{null}</Screen>;
}
