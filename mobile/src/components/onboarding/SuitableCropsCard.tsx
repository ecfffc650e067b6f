import { getAnnualWindows } from '@plotling/core/calendar/annualWindows';
import { CROPS } from '@plotling/core/catalogue/crops';
import type { Climate } from '@plotling/core/contracts/climate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/spacing';
import { CropIllustration } from '../illustrations/CropIllustration';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const FAMILIAR_CROP_IDS = ['tomato', 'lettuce', 'carrot', 'radish', 'pepper', 'pea', 'basil'];
const ILLUSTRATION_COUNT = 3;

export function SuitableCropsCard({ climate }: { climate: Climate }): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const cropIds = CROPS.filter((crop) => getAnnualWindows(crop, climate).length > 0).map(({ id }) => id);
  if (cropIds.length === 0) return null;

  const illustratedIds = FAMILIAR_CROP_IDS.filter((id) => cropIds.includes(id)).slice(0, ILLUSTRATION_COUNT);
  return (
    <Card tone="warning" style={styles.card}>
      <Row gap="none">
        <Text variant="bodyStrong" fill>
          {t('suitableCrops', { count: cropIds.length })}
        </Text>
        {illustratedIds.map((cropId) => (
          <CropIllustration key={cropId} cropId={cropId} size={sizes.tile} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
