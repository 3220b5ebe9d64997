import { NoBirdsState } from '../components/birds/NoBirdsState';
import { HealthNoteForm } from '../components/health/HealthNoteForm';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { useCurrentBirds } from '../hooks/birds/useBirds';
import { useLatestFeatherConditions } from '../hooks/health/useHealthNotes';
import type { Bird } from '../models/bird';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Health Note';

export function HealthNoteScreen({ route }: ScreenProps<'HealthNote'>) {
  const birdsQuery = useCurrentBirds();
  const conditionsQuery = useLatestFeatherConditions();

  function renderForm(birds: Bird[]) {
    const bird = birds.find(({ id }) => id === route.params?.birdId) ?? birds[0];
    if (bird === undefined) {
      return (
        <Screen title={TITLE}>
          <NoBirdsState />
        </Screen>
      );
    }
    return (
      <QueryView query={conditionsQuery} screenTitle={TITLE}>
        {(latestConditions) => (
          <HealthNoteForm
            title={TITLE}
            birds={birds}
            storedNote={null}
            birdId={bird.id}
            latestConditions={latestConditions}
          />
        )}
      </QueryView>
    );
  }

  return (
    <QueryView query={birdsQuery} screenTitle={TITLE}>
      {renderForm}
    </QueryView>
  );
}
