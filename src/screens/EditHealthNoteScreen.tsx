import { Screen } from '../components/ui/Screen';

export function EditHealthNoteScreen() {
  return <Screen title="EditHealthNote">{null}</Screen>;
}
