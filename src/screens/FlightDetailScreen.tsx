import { Screen } from '../components/ui/Screen';

export function FlightDetailScreen() {
  return <Screen title="FlightDetail">{null}</Screen>;
}
