import { Screen } from '../components/ui/Screen';

export function LogFlightScreen() {
  return <Screen title="LogFlight">{null}</Screen>;
}
