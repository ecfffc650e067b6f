import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { monitorConnectivity } from '../../api/connectivity';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useErrorBoundary } from '../../hooks/useErrorBoundary';
import { useRuntime } from '../../hooks/useRuntime';
import { restoreSession } from '../../store/runtime';
import { Splash } from '../layout/Splash';

const FONTS = { Fraunces_600SemiBold, NotoSans_400Regular, NotoSans_600SemiBold, ...Ionicons.font };

/** Renders its children once the bundled fonts and the stored session are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const reportError = useErrorBoundary();
  const isSessionRestored = useAppSelector((state) => state.session.isRestored);
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    monitorConnectivity(runtime.services.apiUrl);
    restoreSession(runtime).catch(reportError);
  }, [runtime, reportError]);

  return isSessionRestored && (areFontsLoaded || fontError) ? children : <Splash />;
}
