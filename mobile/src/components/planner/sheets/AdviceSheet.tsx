import { formatCellLength } from '@plotling/core/planner/shoppingList';
import { formatBedSize } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../../api/snapshot';
import { SpotIllustration } from '../../illustrations/SpotIllustration';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { REACHABLE_SIDE_CELLS, STARTER_BED_SIZE } from '../bedSizes';
import { usePlanner } from '../state/usePlanner';

const ILLUSTRATION_WIDTH = 112;
const TOPICS = [
  { topic: 'size', illustration: 'step-design' },
  { topic: 'soil', illustration: 'technique-soil' },
  { topic: 'layout', illustration: 'technique-spacing' },
] as const;

export function AdviceSheet(): ReactElement {
  const { t } = useTranslation('planner');
  const units = useUnits();
  const { editor, sheets } = usePlanner();
  const values = {
    size: formatBedSize(STARTER_BED_SIZE, units),
    reach: formatCellLength(REACHABLE_SIDE_CELLS, units),
    cell: formatCellLength(1, units),
    depth: formatCellLength(1, units),
    side: editor.hemisphere,
  };

  return (
    <Sheet isOpen={sheets.sheetName === 'advice'} onClose={sheets.closeSheet} title={t('advice.title')}>
      {TOPICS.map(({ topic, illustration }) => (
        <Card key={topic}>
          <Row gap="md">
            <SpotIllustration name={illustration} width={ILLUSTRATION_WIDTH} />
            <Text variant="heading" role="heading" fill>
              {t(`advice.${topic}Title`)}
            </Text>
          </Row>
          <Text variant="label" color="textMuted">
            {t(`advice.${topic}Body`, values)}
          </Text>
        </Card>
      ))}
    </Sheet>
  );
}
