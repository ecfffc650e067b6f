import { getCrop } from '@plotling/core/catalogue/crops';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { PlacementSource } from '../state/placementSource';
import { usePlanner } from '../state/usePlanner';
import { MAXIMUM_PLANNER_FONT_SCALE } from '../useIsCompact';

/** Says what a tap on a cell will do. */
export function SelectionBar({ selection }: { selection: PlacementSource }): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { placement, sheets } = usePlanner();
  const crop = getCrop(selection.cropId);
  const isMoving = selection.plantId !== null;

  return (
    <Row fill>
      <Column fill aria-live="polite">
        <Text variant="labelStrong" numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_PLANNER_FONT_SCALE}>
          {crop.name}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAXIMUM_PLANNER_FONT_SCALE}>
          {t(isMoving ? 'selection.move' : 'selection.add')}
        </Text>
      </Column>
      <IconButton
        icon="information"
        accessibilityLabel={t('selection.about', { crop: crop.pluralName })}
        onPress={() => sheets.inspectCrop(crop.id)}
      />
      <Button
        label={t(isMoving ? 'common:cancel' : 'common:done')}
        variant="tinted"
        isCompact
        onPress={() => placement.setSelection(null)}
      />
    </Row>
  );
}
