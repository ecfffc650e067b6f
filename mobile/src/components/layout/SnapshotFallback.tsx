import type { UseQueryResult } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutCard } from '../account/SignOutCard';
import { QueryFallback } from '../ui/QueryFallback';
import { Text } from '../ui/Text';
import { Screen } from './Screen';

const SKELETON_HEIGHTS = [148, 196, 88, 96];

/** Replaces the app until the first snapshot arrives. Settings is out of reach, so a failure offers sign-out. */
export function SnapshotFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen
      header={
        <Text variant="title" role="heading">
          {t('tabs.Today')}
        </Text>
      }
      footer={!query.isFetching && <SignOutCard />}
    >
      <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
    </Screen>
  );
}
