import { type FieldValues, useController } from 'react-hook-form';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { type Option, SegmentedControl } from '../ui/SegmentedControl';

import { Field } from './Field';
import type { FormControlProps } from './formControl';

interface ChoiceFieldProps<Input extends FieldValues, Output, Value> extends FormControlProps<
  Input,
  Output,
  Value | null
> {
  options: readonly Option<Value>[];
  /** A segmented control suits up to about three short labels. */
  appearance?: 'chips' | 'segments';
  /** Pressing the selected option again sets the field to null. */
  isOptional?: boolean;
  hint?: string;
}

export function ChoiceField<Input extends FieldValues, Output, Value>({
  control,
  name,
  label,
  options,
  appearance = 'chips',
  isOptional,
  hint,
}: ChoiceFieldProps<Input, Output, Value>) {
  const { field, fieldState } = useController({ control, name });
  const selectValue = (value: Value) => field.onChange(isOptional && value === field.value ? null : value);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {appearance === 'segments' ? (
        <SegmentedControl label={label} options={options} value={field.value} onChange={selectValue} />
      ) : (
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              accessibilityLabel={`${label}: ${option.label}`}
              isSelected={option.value === field.value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
