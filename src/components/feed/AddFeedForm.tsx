import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { saveWeightLog } from '../../database/weightLogRepository';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useFormatter } from '../../hooks/useFormatter';
import { useWeighInHistory } from '../../hooks/weights/useWeighInHistory';
import { useWeightCodecs } from '../../hooks/weights/useWeightCodecs';
import { createAddFeedFormSchema } from '../../models/feedForm';
import type { FeedTarget } from '../../services/feedTargets';
import { showToast } from '../../utils/toast';
import { BirdPicker } from '../birds/BirdPicker';
import { SaveErrorBanner } from '../form/SaveErrorBanner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ENTRY_ICONS } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { BandBadge } from '../weight/BandBadge';

import { FeedFields } from './FeedFields';

interface AddFeedFormProps {
  targets: readonly FeedTarget[];
  initialTarget: FeedTarget;
}

export function AddFeedForm({ targets, initialTarget }: AddFeedFormProps) {
  const navigation = useNavigation();
  const { database } = useAppContext();
  const { formatWeight, formatAmount, formatFeed, formatDayAndTime } = useFormatter();
  const { feedCodec } = useWeightCodecs();
  const [birdId, setBirdId] = useState(initialTarget.bird.id);
  const { bird, weighIn } = targets.find((target) => target.bird.id === birdId) ?? initialTarget;
  const history = useWeighInHistory(weighIn);

  const form = useForm({
    resolver: zodResolver(createAddFeedFormSchema(feedCodec, weighIn)),
    defaultValues: { feedG: '', foodType: '' },
  });
  const { submit, saveError } = useFormSubmit({
    form,
    async save(totalFeed) {
      await saveWeightLog(database, { ...weighIn, ...totalFeed, updatedAt: Date.now() });
      return totalFeed.feedG;
    },
  });

  function closeForm(totalFeedG: number) {
    showToast(
      'success',
      'Feed added',
      `${bird.name} has had ${formatAmount(totalFeedG)} since the weigh-in.`,
    );
    navigation.goBack();
  }

  const footer = (
    <>
      <SaveErrorBanner error={saveError} />
      <Button label="Add feed" onPress={() => submit(closeForm)} />
    </>
  );
  return (
    <Screen title="Add Feed" footer={footer}>
      <BirdPicker birds={targets.map((target) => target.bird)} birdId={bird.id} onChange={setBirdId} />
      <Card isList>
        <ListRow
          icon={ENTRY_ICONS.weight}
          title={formatWeight(weighIn.weightG)}
          subtitle={formatDayAndTime(weighIn.loggedAt)}
          trailing={<BandBadge isShort weightG={weighIn.weightG} targets={bird} />}
        />
        <ListRow
          icon={ENTRY_ICONS.feed}
          title={weighIn.feedG === null ? 'No feed yet' : formatFeed(weighIn)}
          subtitle="Since this weight"
        />
      </Card>
      <Card>
        <FormProvider {...form}>
          <FeedFields bird={bird} weighIn={weighIn} history={history} />
        </FormProvider>
      </Card>
    </Screen>
  );
}
