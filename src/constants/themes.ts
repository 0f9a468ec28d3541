import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { PALETTES, type Palette } from './colors';
import { FONTS } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

/** Sets every Material colour role, so that none of Paper's default purple remains. */
function createTheme(base: MD3Theme, palette: Palette, inverse: Palette): AppTheme {
  const { surface, surfaceVariant, onSurface } = palette;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      ...palette,
      primaryContainer: palette.primary,
      onPrimaryContainer: palette.onPrimary,
      secondary: onSurface,
      onSecondary: surface,
      secondaryContainer: surfaceVariant,
      onSecondaryContainer: onSurface,
      tertiary: palette.info,
      onTertiary: surface,
      tertiaryContainer: palette.infoContainer,
      onTertiaryContainer: palette.info,
      onError: surface,
      onErrorContainer: palette.error,
      onBackground: onSurface,
      surfaceDisabled: surfaceVariant,
      onSurfaceDisabled: palette.outline,
      inverseSurface: inverse.surface,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primaryText,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const THEMES = {
  light: createTheme(MD3LightTheme, PALETTES.light, PALETTES.dark),
  dark: createTheme(MD3DarkTheme, PALETTES.dark, PALETTES.light),
};
