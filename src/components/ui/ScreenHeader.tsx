import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** Buttons or a badge at the trailing edge. */
  headerActions?: ReactNode;
  /** Defaults to closing the screen. */
  onBack?: () => void;
}

export function ScreenHeader({ title, headerActions, onBack }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={onBack ?? (() => navigation.goBack())} />
      <AppText role="heading" variant="heading" numberOfLines={1} isCompact style={styles.title}>
        {title}
      </AppText>
      {headerActions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
