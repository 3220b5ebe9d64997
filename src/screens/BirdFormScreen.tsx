import { BirdFields } from '../components/birds/BirdFields';
import { BirdPhotoField } from '../components/birds/BirdPhotoField';
import { BirdRemovalCard } from '../components/birds/BirdRemovalCard';
import { SaveErrorBanner } from '../components/form/SaveErrorBanner';
import { Button } from '../components/ui/Button';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { useBirdForm } from '../hooks/birds/useBirdForm';
import { useBird } from '../hooks/birds/useBirds';
import type { Bird } from '../models/bird';
import type { ScreenProps } from '../navigation/routes';

type Props = ScreenProps<'BirdForm'>;

const EDIT_TITLE = 'Edit Bird';

function BirdForm({ navigation, route, bird }: Props & { bird: Bird | null }) {
  const state = useBirdForm(bird, route.params?.draft);
  const { birdId, form, submit, saveError, allowLeave, isPickingPhoto } = state;

  function closeAfterDeletion() {
    allowLeave();
    navigation.popToTop();
  }

  const footer = (
    <>
      <SaveErrorBanner error={saveError} />
      {/* popTo replaces this screen when Bird Detail is not in the stack, as for a new bird. */}
      <Button
        label="Save"
        disabled={isPickingPhoto}
        onPress={() => submit(() => navigation.popTo('BirdDetail', { birdId }))}
      />
    </>
  );
  return (
    <Screen title={bird ? EDIT_TITLE : 'Add Bird'} footer={footer}>
      <BirdPhotoField {...state} />
      <BirdFields control={form.control} />
      {bird && <BirdRemovalCard bird={bird} onDeleted={closeAfterDeletion} />}
    </Screen>
  );
}

function StoredBirdForm({ birdId, ...props }: Props & { birdId: string }) {
  return (
    <QueryView query={useBird(birdId)} screenTitle={EDIT_TITLE}>
      {(bird) => <BirdForm {...props} bird={bird} />}
    </QueryView>
  );
}

export function BirdFormScreen(props: Props) {
  const birdId = props.route.params?.birdId;
  return birdId === undefined ? (
    <BirdForm {...props} bird={null} />
  ) : (
    <StoredBirdForm {...props} birdId={birdId} />
  );
}
