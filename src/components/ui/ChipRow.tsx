import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface ChipRowProps {
  isScrollable?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Wraps chips onto further lines, or with `isScrollable` keeps one line that runs to the parent's edges. */
export function ChipRow({ isScrollable, ref, children }: ChipRowProps) {
  if (!isScrollable) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
