import { getCropIds } from '@plotling/core/care/plantCycle';
import type { Season } from '@plotling/core/contracts/seasons';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeasonBedsQuery } from '../../api/seasons';
import { useToday } from '../../hooks/useToday';
import { sizes } from '../../theme/spacing';
import { CropTile } from '../illustrations/CropTile';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { formatSeasonDates } from './seasonText';

const MAXIMUM_CROP_TILES = 12;

/** The crop tiles appear once they have loaded. The season's own screen reports a failed request. */
export function PastSeasonCard({ season }: { season: Season }): ReactElement {
  const { t } = useTranslation('garden');
  const navigation = useNavigation();
  const plants = useSeasonBedsQuery(season.id).data?.flatMap((bed) => bed.plants) ?? [];
  const title = t('season', { name: season.name });
  const dates = formatSeasonDates(season, useToday());

  return (
    <Touchable
      accessibilityLabel={`${title}, ${dates}`}
      onPress={() => navigation.navigate('Season', { seasonId: season.id })}
    >
      <Card gap="md">
        <Row>
          <Column fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="label" color="textMuted">
              {dates}
            </Text>
          </Column>
          <Icon name="chevron-forward" color="textMuted" />
        </Row>
        {plants.length > 0 && (
          <Row wrap>
            {getCropIds(plants)
              .slice(0, MAXIMUM_CROP_TILES)
              .map((cropId) => (
                <CropTile key={cropId} cropId={cropId} size={sizes.tile} />
              ))}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}
