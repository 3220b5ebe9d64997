import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export function TabScrollView({ children }: { children: ReactNode }) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.ms, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
