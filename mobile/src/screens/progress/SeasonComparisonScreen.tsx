import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SeasonComparison } from '../../components/progress/comparison/SeasonComparison';
import { SeasonChips } from '../../components/progress/seasons/SeasonChips';
import { useStartedSeasons } from '../../components/progress/seasons/useStartedSeasons';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';

export function SeasonComparisonScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const seasons = useStartedSeasons();
  const [firstSeasonId, setFirstSeasonId] = useState<string>();
  const [secondSeasonId, setSecondSeasonId] = useState<string>();
  const firstSeason = seasons.find(({ id }) => id === firstSeasonId) ?? seasons[0];
  const otherSeasons = seasons.filter((season) => season !== firstSeason);
  const secondSeason = otherSeasons.find(({ id }) => id === secondSeasonId) ?? otherSeasons[0];
  const header = <StackHeader title={t('comparison.title')} />;

  if (!firstSeason || !secondSeason) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="seasons"
          title={t('comparison.emptyTitle')}
          message={t('comparison.emptyMessage')}
          action={{ label: t('comparison.emptyAction'), onPress: () => navigation.navigate('Seasons') }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {otherSeasons.length > 1 && (
        <Card gap="xs">
          <Text variant="eyebrow" color="textMuted">
            {t('comparison.firstSeason')}
          </Text>
          <SeasonChips seasons={seasons} selectedId={firstSeason.id} onSelect={setFirstSeasonId} />
          <Text variant="eyebrow" color="textMuted">
            {t('comparison.secondSeason')}
          </Text>
          <SeasonChips seasons={otherSeasons} selectedId={secondSeason.id} onSelect={setSecondSeasonId} />
        </Card>
      )}
      <SeasonComparison firstSeason={firstSeason} secondSeason={secondSeason} />
    </Screen>
  );
}
