import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { findSuggestions } from '../../utils/text';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';
import type { FormControlProps } from './formControl';

type TextFieldProps<Input extends FieldValues, Output> = FormControlProps<Input, Output, string> &
  Omit<TextBoxProps, 'ref'> & {
    hint?: string;
    /** Offered as chips, narrowed by the typed text. Any other text is allowed too. */
    suggestions?: readonly string[];
  };

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suggestions = [],
  ...props
}: TextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const matches = findSuggestions(suggestions, value);
  return (
    <View style={styles.field}>
      <Field label={label} hint={hint} error={error?.message}>
        <TextBox
          {...props}
          ref={ref}
          label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          hasError={error !== undefined}
        />
      </Field>
      {matches.length > 0 && (
        <ChipRow isScrollable>
          {matches.map((match) => (
            <Chip key={match} label={match} onPress={() => onChange(match)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
