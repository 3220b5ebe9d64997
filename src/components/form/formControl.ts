import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a component to the field `name` of a react-hook-form, whose input type there is `Value`. */
export interface FormControlProps<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
}
