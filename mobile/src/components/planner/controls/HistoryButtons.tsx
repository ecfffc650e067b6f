import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { usePlanner } from '../state/usePlanner';

export function HistoryButtons(): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { canUndo, canRedo, undoChange, redoChange } = usePlanner().editor;
  return (
    <Row>
      <IconButton
        icon="arrow-undo-outline"
        accessibilityLabel={t('common:undo')}
        isDisabled={!canUndo}
        onPress={undoChange}
      />
      <IconButton
        icon="arrow-redo-outline"
        accessibilityLabel={t('redo')}
        isDisabled={!canRedo}
        onPress={redoChange}
      />
    </Row>
  );
}
