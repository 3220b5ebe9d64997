import { Screen } from '../components/ui/Screen';

export function HealthNoteScreen() {
  return <Screen title="HealthNote">{null}</Screen>;
}
