import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, type Palette } from './palettes';

export const PaletteContext = createContext(darkPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook for a style sheet that is built once per palette and shared by all instances. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(buildStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(usePalette());
  };
}
