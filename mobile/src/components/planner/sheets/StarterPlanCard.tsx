import { getCrop } from '@plotling/core/catalogue/crops';
import { formatDate } from '@plotling/core/dates/formatDate';
import type { BedPlan } from '@plotling/core/planner/mergeBedPlans';
import type { StarterPlan, StarterTheme } from '@plotling/core/planner/starterPlans';
import { formatList } from '@plotling/core/text/formatList';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/spacing';
import { BedFrame } from '../../beds/BedFrame';
import { fitCellSize } from '../../beds/bedGeometry';
import { BedGridPlant } from '../../beds/BedGridPlant';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const PREVIEW_BOUNDS = { width: 112, height: 112 };
const CARD_STYLE = { paddingHorizontal: spacing.md, paddingVertical: spacing.md };

interface StarterPlanCardProps {
  theme: StarterTheme;
  starterPlan: StarterPlan<BedPlan>;
  onPress: () => void;
}

export function StarterPlanCard({ theme, starterPlan, onPress }: StarterPlanCardProps): ReactElement {
  const { t } = useTranslation('planner');
  const Container = useHasLargeText() ? Column : Row;
  const { layout, cropIds, startDate } = starterPlan;
  const cellSize = fitCellSize(layout, PREVIEW_BOUNDS);
  const title = t(`starterPlans.${theme}`);
  const contents = t('starterPlans.contents', {
    crops: formatList(cropIds.map((cropId) => getCrop(cropId).pluralName)),
  });
  const timing =
    startDate === useToday() ? t('picker.plantSoon') : t('picker.plantFrom', { date: formatDate(startDate) });

  return (
    <Touchable accessibilityLabel={`${title}. ${contents} ${timing}`} onPress={() => onPress()}>
      <Card style={CARD_STYLE}>
        <Container gap="md">
          <BedFrame size={layout} cellSize={cellSize}>
            {layout.plants.map((plant) => (
              <BedGridPlant key={`${plant.cellX},${plant.cellY}`} plant={plant} cellSize={cellSize} />
            ))}
          </BedFrame>
          <Column gap="xs" fill>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="label" color="textMuted">
              {contents}
            </Text>
            <Text variant="labelStrong" color="primary">
              {timing}
            </Text>
          </Column>
        </Container>
      </Card>
    </Touchable>
  );
}
