import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useRuntime';
import { ThemeContext, THEMES } from '../../theme/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { setSystemAppearance } = useServices();
  const appearance = useAppSelector((state) => state.session.appearance);
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const theme = appearance === 'system' ? systemTheme : THEMES[appearance];

  useEffect(() => {
    setSystemAppearance({
      colorScheme: appearance === 'system' ? 'unspecified' : theme.colorScheme,
      backgroundColor: theme.colors.background,
    });
  }, [appearance, theme, setSystemAppearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
