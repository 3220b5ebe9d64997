import { type FieldValues, useController } from 'react-hook-form';

import { OptionGrid, type OptionGridProps } from './OptionGrid';
import type { FormControlProps } from './formControl';

type OptionGridFieldProps<Input extends FieldValues, Output, Value> = FormControlProps<
  Input,
  Output,
  Value | null
> &
  Pick<OptionGridProps<Value>, 'options' | 'columnCount'>;

export function OptionGridField<Input extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: OptionGridFieldProps<Input, Output, Value>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <OptionGrid {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
