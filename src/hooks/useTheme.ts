import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {COLORS, type Colors, type ColorScheme} from '../styles/theme';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

/** Builds a style sheet per color scheme, and returns a hook that selects one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  return function useThemedStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
