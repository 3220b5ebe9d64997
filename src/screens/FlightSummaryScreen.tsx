import { Screen } from '../components/ui/Screen';

export function FlightSummaryScreen() {
  return <Screen title="FlightSummary">{null}</Screen>;
}
