import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBadgesQuery, useSeasonFiguresQuery } from '../../api/progress';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ShareCard } from '../../components/progress/ShareCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../hooks/useRuntime';
import { useRouteParams } from '../../navigation/useRouteParams';
import { radii } from '../../theme/radii';

const IMAGE_FILE_NAME = 'plotling-progress.png';
const SKELETON_HEIGHTS = [520];

export function ShareProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const { seasonId, seasonName } = useRouteParams<'ShareProgress'>();
  const { sharing } = useServices();
  const card = useRef<View>(null);
  const figuresQuery = useSeasonFiguresQuery(seasonId);
  const badgesQuery = useBadgesQuery();
  const shareMutation = useMutation({ mutationFn: () => sharing.shareViewImage(card, IMAGE_FILE_NAME) });
  const header = <StackHeader title={t('share.title')} />;

  if (!figuresQuery.data || !badgesQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={figuresQuery.data ? badgesQuery : figuresQuery}
          skeletonHeights={SKELETON_HEIGHTS}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {shareMutation.isError && <Banner tone="danger" icon="alert-circle" message={t('share.failed')} />}
          <Button
            label={t('share.action')}
            icon="share-outline"
            isLoading={shareMutation.isPending}
            onPress={() => shareMutation.mutate()}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <ShareCard ref={card} seasonName={seasonName} figures={figuresQuery.data} badges={badgesQuery.data} />
      </View>
      <Text variant="label" color="textMuted" align="center">
        {t('share.privacy')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ preview: { borderRadius: radii.tabBar, overflow: 'hidden' } });
