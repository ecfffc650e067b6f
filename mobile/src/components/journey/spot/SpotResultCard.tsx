import type { SpotResult } from '@plotling/core/journey/assessSpot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/spacing';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { CropIllustrationRow } from '../CropIllustrationRow';

/** The card sits in the footer, which does not scroll. */
const MAXIMUM_FONT_SCALE = 1.4;

const STYLE_BY_SUN_CLASS = {
  full: { icon: 'sunny', tone: 'warning', exampleCropIds: ['tomato', 'pepper', 'eggplant'] },
  partial: { icon: 'partly-sunny', tone: 'primary', exampleCropIds: ['lettuce', 'radish', 'pea'] },
  shade: { icon: 'cloud', tone: 'info', exampleCropIds: ['spinach', 'mint', 'arugula'] },
} as const;

export function SpotResultCard({ result }: { result: SpotResult }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, exampleCropIds } = STYLE_BY_SUN_CLASS[result.sunClass];
  return (
    <Card tone={tone} gap="xs" aria-live="polite" style={styles.card}>
      <Row>
        <Icon name={result.hasMismatch ? 'help-circle' : icon} color={tone} />
        <Text variant="heading" role="heading" fill>
          {t(`sunClasses.${result.sunClass}`)}
        </Text>
        <CropIllustrationRow cropIds={exampleCropIds} />
      </Row>
      <Text variant="label" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {result.notes}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
