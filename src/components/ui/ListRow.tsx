import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Replaces the subtitle, in the error colour. */
  error?: string;
  icon?: IconName;
  /** Shown instead of an icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  error,
  icon,
  leading,
  trailing,
  onPress,
  disabled,
  isDestructive,
}: ListRowProps) {
  const detail = error ?? subtitle;
  const content = (
    <>
      {icon ? <IconTile name={icon} isDestructive={isDestructive} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color={error ? 'error' : 'textSecondary'}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" size={22} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
