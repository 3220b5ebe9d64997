import { useFormContext } from 'react-hook-form';

import type { WeightLogFormInput } from '../../models/weightLogForm';

import { useWeightCodecs } from './useWeightCodecs';

export type FeedInput = Pick<WeightLogFormInput, 'feedG' | 'foodType'>;

/** Returns a function that fills the feed fields of the surrounding FormProvider. */
export function useFillFeed(): (feed: { feedG: number; foodType?: string | null }) => void {
  const { setValue } = useFormContext<FeedInput>();
  const { feedCodec } = useWeightCodecs();
  return ({ feedG, foodType }) => {
    setValue('feedG', feedCodec.formatValue(feedG), { shouldDirty: true, shouldValidate: true });
    if (foodType) setValue('foodType', foodType, { shouldDirty: true });
  };
}
