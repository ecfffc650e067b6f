import type { Crop } from '@plotling/core/catalogue/cropSchema';
import { getFamilyName } from '@plotling/core/catalogue/families';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CropTile } from '../../illustrations/CropTile';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

const TILE_SIZE = 88;
const DIFFICULTY_TONES = { easy: 'primary', moderate: 'warning', hard: 'harvest' } as const;

export function CropSummary({ crop }: { crop: Crop }): ReactElement {
  const { t } = useTranslation('crops');
  return (
    <Column gap="md">
      <Row gap="md">
        <CropTile cropId={crop.id} size={TILE_SIZE} />
        <Column fill>
          <Text variant="eyebrow" color="textMuted">
            {t(`types.${crop.type}`)}
          </Text>
          <Text variant="bodyStrong">{t('family', { family: getFamilyName(crop.family) })}</Text>
          {crop.regionalNames.length > 0 && (
            <Text variant="label" color="textMuted">
              {t('alsoCalled', { names: crop.regionalNames.join(', ') })}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap>
        <Tag label={t(`difficulty.${crop.difficulty}`)} tone={DIFFICULTY_TONES[crop.difficulty]} />
        {crop.frostTender && <Tag label={t('frostTender')} icon="snow" tone="info" />}
        {crop.lifecycle === 'perennial' && <Tag label={t('perennial')} icon="refresh" />}
      </Row>
    </Column>
  );
}
