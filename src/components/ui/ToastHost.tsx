import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ColorName } from '../../theme/palettes';
import { createStyleHook } from '../../theme/themeContext';
import { BUTTON_HEIGHT, radii, spacing } from '../../theme/tokens';
import type { ToastTone } from '../../utils/toast';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES: Record<ToastTone, { icon: IconName; color: ColorName }> = {
  success: { icon: 'check-circle', color: 'success' },
  info: { icon: 'information', color: 'accentText' },
  error: { icon: 'alert-circle', color: 'error' },
  under: { icon: 'arrow-down-circle', color: 'bandUnder' },
  in: { icon: 'check-circle', color: 'bandIn' },
  over: { icon: 'arrow-up-circle', color: 'bandOver' },
};

function ToastCard({ text1, text2, props, isVisible, hide }: ToastConfigParams<{ tone: ToastTone }>) {
  const styles = useStyles();
  const { icon, color } = TONES[props.tone];
  return (
    <Touchable
      role="alert"
      testID="toast"
      aria-hidden={!isVisible}
      onPress={() => hide()}
      style={styles.card}
    >
      <Icon name={icon} size={28} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" isCompact>
          {text1}
        </AppText>
        {text2 ? (
          <AppText variant="detail" color="textSecondary" isCompact>
            {text2}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = { app: (parameters) => <ToastCard {...parameters} /> };

const SLIDE_MS = 180;

export function ToastHost() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced), []);

  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : SLIDE_MS }}
      topOffset={useSafeAreaInsets().top}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    alignSelf: 'stretch',
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.ms,
    paddingVertical: 6,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.isDark ? palette.surfaceRaised : palette.surfaceCard,
    boxShadow: `0 6px 20px ${palette.shadow}`,
  },
  text: { flex: 1 },
}));
