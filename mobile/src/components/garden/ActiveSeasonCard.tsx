import type { Season } from '@plotling/core/contracts/seasons';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../care/recordText';
import { Column } from '../ui/Column';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatSeasonDates } from './seasonText';

export function ActiveSeasonCard({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const title = t('season', { name: season.name });
  const subtitle = joinDetails(formatSeasonDates(season, useToday()), t('seasons.seePlants'));
  return (
    <Touchable
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('Season', { seasonId: season.id })}
    >
      <HeroCard>
        <Row>
          <Column fill gap="xs">
            <Text variant="eyebrow" color="onHeroMuted">
              {t('seasons.current')}
            </Text>
            <Text variant="title" color="onHero">
              {title}
            </Text>
            <Text variant="label" color="onHeroMuted">
              {subtitle}
            </Text>
          </Column>
          <Icon name="chevron-forward" color="onHero" />
        </Row>
      </HeroCard>
    </Touchable>
  );
}
