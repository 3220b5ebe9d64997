import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useFillFeed } from '../../hooks/weights/useFillFeed';
import { useTypedWeight, type WeightLogFormState } from '../../hooks/weights/useWeightLogForm';
import type { Bird } from '../../models/bird';
import type { WeighInHistory } from '../../services/weighInHistory';
import { spacing } from '../../theme/tokens';
import { FeedFields } from '../feed/FeedFields';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ENTRY_ICONS } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const FIELD_NAMES = ['feedG', 'foodType'] as const;

interface FeedRowProps {
  state: WeightLogFormState;
  bird: Bird;
  history: WeighInHistory | undefined;
}

function FeedSheet({ state, bird, history, onClose }: FeedRowProps & { onClose: () => void }) {
  const { id, form } = state;
  const weightG = useTypedWeight(state);
  // The field holds the whole feed, so the plan starts from none.
  const weighIn =
    weightG === null ? null : { id, loggedAt: form.getValues('loggedAt'), weightG, feedG: null };

  async function closeIfValid() {
    if (await form.trigger(FIELD_NAMES)) onClose();
  }

  return (
    <Sheet title="Feed" onClose={onClose} footer={<Button label="Done" onPress={closeIfValid} />}>
      <FeedFields bird={bird} weighIn={weighIn} history={history} />
    </Sheet>
  );
}

export function FeedRow(props: FeedRowProps) {
  const { control } = props.state.form;
  const { scalarWeightUnit, formatFeed } = useFormatter();
  const fillFeed = useFillFeed();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [feedText, foodType] = useWatch({ control, name: FIELD_NAMES });
  const { errors } = useFormState({ control, name: FIELD_NAMES });
  const summary = `${feedText && `${feedText} ${scalarWeightUnit}`} ${foodType}`.trim();
  const repeatableFeed = summary === '' ? props.history?.lastFeed : null;

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          icon={ENTRY_ICONS.feed}
          title="Feed"
          subtitle={repeatableFeed ? `Last: ${formatFeed(repeatableFeed)}` : summary}
          error={(errors.feedG ?? errors.foodType)?.message}
          trailing={repeatableFeed ? false : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {repeatableFeed && (
        <Chip label="Repeat" accessibilityLabel="Repeat last feed" onPress={() => fillFeed(repeatableFeed)} />
      )}
      {isSheetOpen && <FeedSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: { flex: 1 },
});
