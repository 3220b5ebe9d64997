import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, TINT_OPACITY } from '../../theme/palettes';
import { usePalette } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const TONES = {
  notice: { icon: 'information-outline', color: 'accentText', tint: 'accent' },
  error: { icon: 'alert-circle-outline', color: 'error', tint: 'error' },
  success: { icon: 'check-circle-outline', color: 'success', tint: 'success' },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title: string;
  message?: string;
  onDismiss?: () => void;
  /** Actions, each a Chip with `isEmphasized`. */
  children?: ReactNode;
}

export function Banner({ tone = 'notice', icon, title, message, onDismiss, children }: BannerProps) {
  const { color, tint, icon: toneIcon } = TONES[tone];
  const backgroundColor = applyOpacity(usePalette()[tint], TINT_OPACITY);
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.content}>
        <AppText variant="label">{title}</AppText>
        {message ? <AppText variant="detail">{message}</AppText> : null}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" color="textSecondary" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.ms, padding: spacing.ms, borderRadius: radii.md },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
  dismiss: { margin: -spacing.ms },
});
