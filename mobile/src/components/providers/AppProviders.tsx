import '../../locales/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { createQueryClient } from '../../api/queryClient';
import { RuntimeContext } from '../../hooks/useRuntime';
import type { Runtime } from '../../store/runtime';
import { ErrorBoundary } from '../layout/ErrorBoundary';
import { SheetStackProvider } from './SheetStackProvider';
import { StartupGate } from './StartupGate';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastProvider';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactElement {
  // Serves the sign-in screens. Each account has its own client.
  const [guestQueryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>
            <QueryClientProvider client={guestQueryClient}>
              <ThemeProvider>
                <ErrorBoundary>
                  <StartupGate>
                    <SheetStackProvider>
                      <ToastProvider>{children}</ToastProvider>
                    </SheetStackProvider>
                  </StartupGate>
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
