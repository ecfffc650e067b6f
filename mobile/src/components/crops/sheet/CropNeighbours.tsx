import { getPairingGroups, type Pairing } from '@plotling/core/catalogue/pairings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/spacing';
import { Section } from '../../layout/Section';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { NeighbourChip } from './NeighbourChip';

const RELATION_TONES = { companion: 'primary', antagonist: 'danger' } as const;
const BASIS_ICONS = { evidence: 'school-outline', tradition: 'chatbubbles-outline' } as const;

interface CropNeighboursProps {
  cropId: string;
  relation: Pairing['relation'];
  onCropPress: (cropId: string) => void;
}

export function CropNeighbours({ cropId, relation, onCropPress }: CropNeighboursProps): ReactElement | null {
  const { t } = useTranslation('crops');
  const groups = getPairingGroups(cropId, relation);

  if (groups.length === 0) return null;
  return (
    <Section title={t(`neighbours.${relation}`)}>
      {groups.map(({ partnerIds, reason, basis }) => (
        <Card key={reason} tone={RELATION_TONES[relation]} style={styles.card}>
          <Row wrap gap="xs">
            {partnerIds.map((partnerId) => (
              <NeighbourChip key={partnerId} cropId={partnerId} onPress={() => onCropPress(partnerId)} />
            ))}
          </Row>
          <Text variant="label">{reason}</Text>
          <Row gap="xs">
            <Icon name={BASIS_ICONS[basis]} color="textMuted" size={sizes.iconSmall} />
            <Text variant="caption" color="textMuted">
              {t(`neighbours.${basis}`)}
            </Text>
          </Row>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.md, paddingVertical: spacing.md } });
