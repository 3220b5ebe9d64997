import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '../../theme/palettes';
import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Mark } from './Mark';

interface EmptyStateProps {
  /** Defaults to the brand mark, which is drawn larger. */
  icon?: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.outerHalo}>
        <View style={styles.innerHalo}>
          {icon ? <Icon name={icon} size={36} color="accentText" /> : <Mark size={88} />}
        </View>
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  outerHalo: {
    padding: spacing.ms,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(palette.accent, 0.08),
  },
  innerHalo: {
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(palette.accent, 0.14),
  },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 280, gap: spacing.sm, marginTop: spacing.md },
}));
