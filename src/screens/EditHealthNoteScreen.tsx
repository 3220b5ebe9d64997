import { HealthNoteForm } from '../components/health/HealthNoteForm';
import { QueryView } from '../components/ui/QueryView';
import { useSelectableBirds } from '../hooks/birds/useBirds';
import { useHealthNote } from '../hooks/health/useHealthNotes';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Edit Health Note';

export function EditHealthNoteScreen({ route }: ScreenProps<'EditHealthNote'>) {
  const noteQuery = useHealthNote(route.params.healthNoteId);
  const birdsQuery = useSelectableBirds(noteQuery.data?.birdId);
  return (
    <QueryView query={noteQuery} screenTitle={TITLE}>
      {(storedNote) => (
        <QueryView query={birdsQuery} screenTitle={TITLE}>
          {(birds) => <HealthNoteForm title={TITLE} birds={birds} storedNote={storedNote} />}
        </QueryView>
      )}
    </QueryView>
  );
}
