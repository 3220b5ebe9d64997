import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import type { System } from '../device/system';
import { useSettingsStore } from '../stores/settingsStore';
import { darkPalette, lightPalette } from '../theme/palettes';
import { PaletteContext } from '../theme/themeContext';

export function ThemeProvider({ system, children }: { system: System; children: ReactNode }) {
  const theme = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const palette = (theme === 'system' ? systemScheme : theme) === 'dark' ? darkPalette : lightPalette;

  useEffect(() => system.setColorScheme(theme), [system, theme]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palette.background }}>{children}</View>
    </PaletteContext>
  );
}
