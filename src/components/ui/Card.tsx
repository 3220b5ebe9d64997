import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';

interface CardProps extends ViewProps {
  /** The uppercase accent label. */
  label?: string;
  /** Tighter spacing, for a card of ListRow children. */
  isList?: boolean;
}

export function Card({ label, isList, style, children, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, isList && styles.list, style]}>
      {label !== undefined && (
        <AppText role="heading" variant="overline" color="accentText" style={isList && styles.listLabel}>
          {label}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    backgroundColor: palette.surfaceCard,
    borderColor: palette.border,
    borderWidth: 0.5,
    borderRadius: radii.lg,
    padding: spacing.md,
    gap: spacing.ms,
  },
  list: { paddingVertical: spacing.sm, gap: 0 },
  listLabel: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
