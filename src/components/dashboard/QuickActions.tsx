import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useOpenLogScreen } from '../../hooks/useOpenLogScreen';
import { createStyleHook } from '../../theme/themeContext';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ENTRY_ICONS, Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface QuickActionProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function QuickAction({ icon, label, isPrimary, onPress }: QuickActionProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.action, isPrimary && styles.primary]}>
      <Icon name={icon} size={26} color={isPrimary ? 'onAccent' : 'accentText'} />
      <AppText variant="captionStrong" color={isPrimary ? 'onAccent' : 'text'} isCentered isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

export function QuickActions() {
  const styles = useStyles();
  const navigation = useNavigation();
  const openLogScreen = useOpenLogScreen();
  return (
    <View style={styles.dock}>
      <QuickAction icon={ENTRY_ICONS.flight} label="Log Flight" onPress={() => openLogScreen('LogFlight')} />
      <QuickAction
        icon={ENTRY_ICONS.weight}
        label="Log Weight"
        isPrimary
        onPress={() => openLogScreen('LogWeight')}
      />
      <QuickAction
        icon={ENTRY_ICONS.health}
        label="Health Note"
        onPress={() => openLogScreen('HealthNote')}
      />
      <QuickAction icon="plus" label="Add Bird" onPress={() => navigation.navigate('BirdForm')} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  dock: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  action: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.ms,
    paddingBottom: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 0.5,
    borderColor: palette.border,
    backgroundColor: palette.surfaceCard,
  },
  primary: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
