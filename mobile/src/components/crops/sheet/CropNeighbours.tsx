import { getPairingGroups, type Pairing } from '@plotling/core/catalogue/pairings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../../theme/spacing';
import { Section } from '../../layout/Section';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { NeighbourCard } from './NeighbourCard';

const BASIS_ICONS = { evidence: 'school-outline', tradition: 'chatbubbles-outline' } as const;

interface CropNeighboursProps {
  cropId: string;
  relation: Pairing['relation'];
  onCropPress: (cropId: string) => void;
}

export function CropNeighbours({ cropId, relation, onCropPress }: CropNeighboursProps): ReactElement | null {
  const { t } = useTranslation('crops');
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = getPairingGroups(cropId, relation);

  if (groups.length === 0) return null;
  return (
    <Section
      title={t(`neighbours.${relation}`)}
      trailing={
        <Button
          label={t(isExpanded ? 'neighbours.hideReasons' : 'neighbours.showReasons')}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      {isExpanded ? (
        groups.map(({ partnerIds, reason, basis }) => (
          <NeighbourCard key={reason} cropIds={partnerIds} relation={relation} onCropPress={onCropPress}>
            <Text variant="label">{reason}</Text>
            <Row gap="xs">
              <Icon name={BASIS_ICONS[basis]} color="textMuted" size={sizes.iconSmall} />
              <Text variant="caption" color="textMuted">
                {t(`neighbours.${basis}`)}
              </Text>
            </Row>
          </NeighbourCard>
        ))
      ) : (
        <NeighbourCard
          cropIds={groups.flatMap(({ partnerIds }) => partnerIds)}
          relation={relation}
          onCropPress={onCropPress}
        />
      )}
    </Section>
  );
}
