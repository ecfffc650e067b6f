import { hide as hideSplashScreen } from 'expo-splash-screen';
import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          illustration="error"
          title={t('crashTitle')}
          message={t('crashMessage')}
          action={{ label: t('retry'), onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
