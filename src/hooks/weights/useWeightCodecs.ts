import { createWeightCodec } from '../../models/quantityCodec';
import type { WeightCodecs } from '../../models/weightLogForm';
import { useFormatter } from '../useFormatter';

export function useWeightCodecs(): WeightCodecs {
  const { weightUnit, scalarWeightUnit, locale } = useFormatter();
  return {
    weightCodec: createWeightCodec(weightUnit, locale.decimalSeparator),
    feedCodec: createWeightCodec(scalarWeightUnit, locale.decimalSeparator),
  };
}
