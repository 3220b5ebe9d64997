import { type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Pinned at the bottom, above the keyboard and the inset. */
  footer?: ReactNode;
  /** Sets the footer on a card surface, for a keypad or a control panel. It does not follow the keyboard. */
  isFooterRaised?: boolean;
  /** Lets a form scroll to an error on a field that cannot take focus. */
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A stack screen with a header and scrolling content. The navigator applies the top inset. */
export function Screen({ footer, isFooterRaised, scrollViewRef, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.md + (footer ? 0 : bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView enabled={!isFooterRaised} offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              isFooterRaised && styles.raisedFooter,
              { paddingBottom: spacing.ms + bottom },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.ms, paddingHorizontal: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.ms,
    backgroundColor: palette.background,
  },
  raisedFooter: {
    boxShadow: `0 -1px 0 ${palette.border}`,
    paddingHorizontal: spacing.ms,
    paddingTop: spacing.ms,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: palette.surfaceCard,
  },
}));
