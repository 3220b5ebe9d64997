import { type FieldValues, useController } from 'react-hook-form';

import { DateTimeRow } from './DateTimeRow';
import type { FormControlProps } from './formControl';

interface PastTimeFieldProps<Input extends FieldValues, Output> extends FormControlProps<
  Input,
  Output,
  number
> {
  mode?: 'date' | 'datetime';
}

export function PastTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: PastTimeFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeRow
      {...props}
      value={field.value}
      onChange={field.onChange}
      getMaximum={Date.now}
      error={fieldState.error?.message}
    />
  );
}
