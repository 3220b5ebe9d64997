import { Screen } from '../components/ui/Screen';

export function FlightReviewScreen() {
  return <Screen title="FlightReview">{null}</Screen>;
}
