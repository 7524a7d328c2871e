import type { PropsWithChildren } from 'react';
import { THEMES } from '@/constants/theme';
import { ThemeContext, useTheme } from '@/hooks/use-theme';

/** Keeps its children dark in the light theme, for content over video and images. */
export default function DarkThemeScope({ children }: PropsWithChildren) {
  const theme = useTheme();
  return (
    <ThemeContext value={theme.colorScheme === 'dark' ? theme : THEMES.dark}>
      {children}
    </ThemeContext>
  );
}
