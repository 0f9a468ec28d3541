import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PALETTES, type Palette } from '../constants/colors';
import type { AppTheme } from '../constants/themes';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/**
 * Returns a hook for a style sheet that uses the theme's colours. It is for components with many
 * instances: a browser compiles a style sheet once, but an inline style on each render.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme: { light?: Styles; dark?: Styles } = {};
  return function useStyles() {
    const scheme = useAppTheme().dark ? 'dark' : 'light';
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(PALETTES[scheme])));
  };
}
