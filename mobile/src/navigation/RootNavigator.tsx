import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';
import { AccountProvider } from '../components/providers/AccountProvider';
import { useAppSelector } from '../hooks/useAppSelector';
import { useTheme } from '../theme/theme';
import { AccountNavigator } from './AccountNavigator';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator(): ReactElement {
  const userId = useAppSelector((state) => state.session.userId);
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  return (
    // The key discards one account's navigation state when another signs in.
    <NavigationContainer key={userId} theme={navigationTheme} onReady={hideSplashScreen}>
      {userId ? (
        <AccountProvider userId={userId}>
          <AccountNavigator />
        </AccountProvider>
      ) : (
        <SignInNavigator />
      )}
    </NavigationContainer>
  );
}
