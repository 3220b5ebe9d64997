import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, with the error or the hint below it. */
export function Field({ label, hint, error, children }: FieldProps) {
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="detail"
          color={error ? 'error' : 'textSecondary'}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
