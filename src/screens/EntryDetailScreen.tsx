import { Screen } from '../components/ui/Screen';

export function EntryDetailScreen() {
  return <Screen title="EntryDetail">{null}</Screen>;
}
