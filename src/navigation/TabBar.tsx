import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon, type IconName } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { applyOpacity } from '../theme/palettes';
import { createStyleHook, usePalette } from '../theme/themeContext';
import { BUTTON_HEIGHT } from '../theme/tokens';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Dashboard: 'view-dashboard',
  Journal: 'book-open-variant',
  Settings: 'cog',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { accent } = usePalette();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <LinearGradient
        colors={[accent, applyOpacity(accent, 0.3), accent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.rule}
      />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'textSecondary';
          function selectTab() {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          }
          return (
            <Touchable key={key} role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
              <Icon name={TAB_ICONS[name as keyof TabParamList]} size={24} color={color} />
              <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color} isCompact>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { backgroundColor: palette.background },
  rule: { height: 2 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: BUTTON_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
