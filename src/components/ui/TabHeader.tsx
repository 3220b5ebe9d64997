import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

import { AppText } from './AppText';

interface TabHeaderProps {
  overline?: string;
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The large title of a tab. Its parent supplies the horizontal padding. */
export function TabHeader({ overline, title, children }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText variant="overline" color="accentText">
            {overline}
          </AppText>
        )}
        <AppText role="heading" variant="largeTitle" isCompact>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', marginTop: spacing.ms },
  titles: { flexGrow: 1, flexShrink: 1 },
});
