import type { BedLayout } from '@plotling/core/contracts/beds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BedGrid } from '../beds/BedGrid';
import { Section } from '../layout/Section';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useJourneyNavigation } from './useJourneyNavigation';

const MAXIMUM_GRID_HEIGHT = 220;

interface BedPreviewProps {
  title: string;
  layout: BedLayout;
  caption: string;
}

/** The journey's bed, with a button that returns to the planner. */
export function BedPreview({ title, layout, caption }: BedPreviewProps): ReactElement {
  const { t } = useTranslation('journey');
  const { openStep } = useJourneyNavigation();
  return (
    <Section
      title={title}
      trailing={<Button label={t('editBed')} variant="text" isCompact onPress={() => openStep('bed')} />}
    >
      <Card>
        <BedGrid bed={layout} maximumHeight={MAXIMUM_GRID_HEIGHT} />
        <Text variant="label" color="textMuted" align="center">
          {caption}
        </Text>
      </Card>
    </Section>
  );
}
