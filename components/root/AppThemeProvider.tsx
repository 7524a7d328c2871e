import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-theme';
import { useSettingsStore } from '@/store/settings-store';

export default function AppThemeProvider({ children }: PropsWithChildren) {
  const setting = useSettingsStore((state) => state.theme);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[setting === 'system' ? systemThemeName : setting];
  const isDark = theme.colorScheme === 'dark';

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={isDark ? DarkTheme : DefaultTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
