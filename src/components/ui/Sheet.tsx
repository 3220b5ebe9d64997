import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  /** Omit while a job that cannot be interrupted is running. */
  onClose?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. It covers toasts, so show errors inside it. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose?.()}
    >
      <Pressable accessible={false} style={styles.scrim} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <View aria-modal style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            {onClose && <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.surfaceCard,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  content: { gap: spacing.ms, paddingHorizontal: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
}));
