import type { SpotResult } from '@plotling/core/journey/assessSpot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/spacing';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { CropIllustrationRow } from '../CropIllustrationRow';

const STYLE_BY_SUN_CLASS = {
  full: { icon: 'sunny', tone: 'warning', exampleCropIds: ['tomato', 'pepper', 'eggplant'] },
  partial: { icon: 'partly-sunny', tone: 'primary', exampleCropIds: ['lettuce', 'radish', 'pea'] },
  shade: { icon: 'cloud', tone: 'info', exampleCropIds: ['spinach', 'mint', 'arugula'] },
} as const;

export function SpotResultCard({ result }: { result: SpotResult }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, exampleCropIds } = STYLE_BY_SUN_CLASS[result.sunClass];
  const title = t(`sunClasses.${result.sunClass}`);
  useAnnouncement(`${title}. ${result.notes}`);
  return (
    <Card tone={tone} gap="xs" style={styles.card}>
      <Row>
        <Icon name={result.hasMismatch ? 'help-circle' : icon} color={tone} />
        <Text variant="heading" role="heading" fill>
          {title}
        </Text>
        <CropIllustrationRow cropIds={exampleCropIds} />
      </Row>
      <Text variant="label">{result.notes}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
