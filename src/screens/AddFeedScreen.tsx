import { Screen } from '../components/ui/Screen';

export function AddFeedScreen() {
  return <Screen title="AddFeed">{null}</Screen>;
}
