import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { THEMES } from '../constants/themes';
import { usePreferencesStore } from '../store/preferencesStore';

/** The app uses neither the portal host nor the icons that `PaperProvider` adds to the theme. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const preference = usePreferencesStore(state => state.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'automatic' ? systemScheme : preference) === 'dark';

  // Applies the preference to the system's pickers, share sheet and navigation bar.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'automatic' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <PaperThemeProvider theme={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperThemeProvider>
  );
}
