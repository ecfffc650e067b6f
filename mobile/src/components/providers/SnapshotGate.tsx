import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshotQuery } from '../../api/snapshot';
import { useAppSelector } from '../../hooks/useAppSelector';
import { Screen } from '../layout/Screen';
import { QueryFallback } from '../ui/QueryFallback';
import { Text } from '../ui/Text';

const SKELETON_HEIGHTS = [148, 196, 88, 96];

/** Renders its children from the cached snapshot at once. Only the first sign-in on a phone waits for the request. */
export function SnapshotGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshotQuery();
  const hasSnapshot = useAppSelector((state) => state.account.serverSnapshot !== null);

  if (hasSnapshot) return children;
  return (
    <Screen
      header={
        <Text variant="title" role="heading">
          {t('tabs.Today')}
        </Text>
      }
    >
      <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} />
    </Screen>
  );
}
