import { formatBedSize } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useUnits } from '../../../api/snapshot';
import { Row } from '../../ui/Row';
import { usePlanner } from '../state/usePlanner';
import { ToolbarChip } from './ToolbarChip';

const ICON_BY_SUN_CLASS = { full: 'sunny', partial: 'partly-sunny', shade: 'cloudy' } as const;
const MINIMUM_WIDTH_FOR_SUN_LABEL = 375;

export function PlannerToolbar(): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { width, fontScale } = useWindowDimensions();
  const { editor, arranging, sheets } = usePlanner();
  const { plan } = editor;
  const size = formatBedSize(plan, useUnits());
  const sun = t(`common:sunClasses.${plan.sunClass}`);

  return (
    <Row>
      <Row fill>
        <ToolbarChip
          icon="resize"
          label={size}
          accessibilityLabel={t('sizeButton', { size })}
          onPress={() => sheets.openSheet('details')}
        />
        <ToolbarChip
          icon={ICON_BY_SUN_CLASS[plan.sunClass]}
          label={width / fontScale >= MINIMUM_WIDTH_FOR_SUN_LABEL ? sun : undefined}
          accessibilityLabel={t('sunButton', { sun })}
          tone="warning"
          onPress={() => sheets.openSheet('details')}
        />
      </Row>
      {plan.plants.length === 0 ? (
        <ToolbarChip
          icon="color-wand"
          label={t('ideas')}
          accessibilityLabel={t('ideas')}
          tone="primary"
          onPress={() => sheets.openSheet('starterPlans')}
        />
      ) : (
        <ToolbarChip
          icon="sparkles"
          label={t('arrange')}
          accessibilityLabel={t('arrange')}
          tone="primary"
          onPress={arranging.arrangePlants}
        />
      )}
    </Row>
  );
}
