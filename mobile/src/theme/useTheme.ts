import { type StyleSheet, useColorScheme } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_THEME);
  const darkStyles = buildStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
