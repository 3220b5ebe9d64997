import type { ComponentProps } from 'react';
import { useFormContext } from 'react-hook-form';

import { useFormatter } from '../../hooks/useFormatter';
import { type FeedInput, useFillFeed } from '../../hooks/weights/useFillFeed';
import type { WeighInHistory } from '../../services/weighInHistory';
import { FeedPlanOffer } from '../forecast/FeedPlanOffer';
import { TextField } from '../form/TextField';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface FeedFieldsProps extends Pick<ComponentProps<typeof FeedPlanOffer>, 'bird'> {
  /** Null until a valid weight is typed. */
  weighIn: ComponentProps<typeof FeedPlanOffer>['weighIn'] | null;
  history: WeighInHistory | undefined;
}

/** The `feedG` and `foodType` fields of the surrounding FormProvider. */
export function FeedFields({ bird, weighIn, history }: FeedFieldsProps) {
  const { control } = useFormContext<FeedInput>();
  const { scalarWeightUnit, formatFeed } = useFormatter();
  const fillFeed = useFillFeed();
  const lastFeed = history?.lastFeed;
  return (
    <>
      <TextField
        control={control}
        name="feedG"
        label="Feed amount"
        unit={scalarWeightUnit}
        keyboardType="decimal-pad"
      />
      {lastFeed && (
        <ChipRow>
          <Chip
            icon="history"
            label={`Last time: ${formatFeed(lastFeed)}`}
            onPress={() => fillFeed(lastFeed)}
          />
        </ChipRow>
      )}
      {weighIn && <FeedPlanOffer bird={bird} weighIn={weighIn} onAccept={(feedG) => fillFeed({ feedG })} />}
      <TextField control={control} name="foodType" label="Food type" suggestions={history?.foodSuggestions} />
    </>
  );
}
