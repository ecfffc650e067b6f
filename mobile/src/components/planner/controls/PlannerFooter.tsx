import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { usePlanner } from '../state/usePlanner';
import { CropFilterChips } from '../tray/CropFilterChips';
import { CropTray } from '../tray/CropTray';
import { useIsCompact } from '../useIsCompact';
import { HistoryButtons } from './HistoryButtons';
import { SelectionBar } from './SelectionBar';

/** In the compact layout, the filters are in the search sheet and the selection is in the header. */
export function PlannerFooter(): ReactElement {
  const { t } = useTranslation('planner');
  const isCompact = useIsCompact();
  const { placement, saving, sheets } = usePlanner();
  const searchButton = (
    <IconButton
      icon="search"
      accessibilityLabel={t('picker.title')}
      onPress={() => sheets.openSheet('picker')}
    />
  );

  return (
    <>
      {!isCompact && !placement.selection && <CropFilterChips leading={searchButton} />}
      {!isCompact && placement.selection && (
        <Row>
          {searchButton}
          <SelectionBar selection={placement.selection} />
        </Row>
      )}
      <Row>
        {isCompact && searchButton}
        <CropTray />
      </Row>
      <Row>
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('menu.title')}
          onPress={() => sheets.openSheet('menu')}
        />
        {isCompact && <HistoryButtons />}
        <Column fill>
          <Button
            label={t('saveBed')}
            isCompact={isCompact}
            isLoading={saving.isSaving}
            onPress={saving.saveBed}
          />
        </Column>
      </Row>
    </>
  );
}
