import { type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useFormatter } from '../../hooks/useFormatter';
import { joinPoundsText, splitPoundsText } from '../../models/quantityCodec';
import { ButtonRow } from '../ui/ButtonRow';

import { Field } from './Field';
import { TextBox } from './TextBox';
import type { FormControlProps } from './formControl';

interface WeightFieldProps<Input extends FieldValues, Output> extends FormControlProps<
  Input,
  Output,
  string
> {
  /** A field to validate again whenever this one changes. */
  dependentName: FieldPath<Input>;
}

/** A weight in the current unit: one box, or two for lb + oz. */
export function WeightField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  dependentName,
}: WeightFieldProps<Input, Output>) {
  const { weightUnit } = useFormatter();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { deps: dependentName } });
  const boxProps = { keyboardType: 'decimal-pad', hasError: error !== undefined } as const;
  const { poundsText, ouncesText } = splitPoundsText(value);

  return (
    <Field label={label} error={error?.message}>
      {weightUnit === 'lboz' ? (
        <ButtonRow>
          <TextBox
            {...boxProps}
            ref={ref}
            label={`${label}, pounds`}
            unit="lb"
            value={poundsText}
            onChangeText={(text) => onChange(joinPoundsText(text, ouncesText))}
          />
          <TextBox
            {...boxProps}
            label={`${label}, ounces`}
            unit="oz"
            value={ouncesText}
            onChangeText={(text) => onChange(joinPoundsText(poundsText, text))}
          />
        </ButtonRow>
      ) : (
        <TextBox
          {...boxProps}
          ref={ref}
          label={label}
          unit={weightUnit}
          value={value}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}
