import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EVENT_STYLES } from '../../../theme/eventStyles';
import { Section } from '../../layout/Section';
import { Column } from '../../ui/Column';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

const TOPICS = [
  { topic: 'planting', eventStyle: EVENT_STYLES.other },
  { topic: 'care', eventStyle: EVENT_STYLES.water },
  { topic: 'ripeness', eventStyle: EVENT_STYLES.harvest },
] as const;

export function CropGuidance({ crop }: { crop: Crop }): ReactElement {
  const { t } = useTranslation('crops');
  return (
    <Section title={t('guidance.title')}>
      <Column gap="md">
        {TOPICS.map(({ topic, eventStyle }) => (
          <Row key={topic} gap="md" align="flex-start">
            <IconTile {...eventStyle} />
            <Column fill>
              <Text variant="bodyStrong">{t(`guidance.${topic}`)}</Text>
              <Text variant="label">{crop.guidance[topic]}</Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Section>
  );
}
