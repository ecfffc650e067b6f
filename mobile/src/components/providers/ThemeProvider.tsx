import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { ThemeContext, THEMES } from '../../theme/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector((state) => state.session.appearance);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = appearance === 'system' ? systemTheme : THEMES[appearance];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
