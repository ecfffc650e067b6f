import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { usePlanner } from '../state/usePlanner';
import { CropFilterChips } from '../tray/CropFilterChips';
import { CropOptionList } from './CropOptionList';

/** Opened from an empty cell, it plants the chosen crop there. Opened from the tray, it selects the crop. */
export function CropPickerSheet(): ReactElement {
  const { t } = useTranslation('planner');
  const { crops, placement, sheets } = usePlanner();
  const { cell } = sheets.subject;
  const [query, setQuery] = useState('');

  function pickCrop(cropId: string): void {
    sheets.closeSheet();
    crops.pinCrop(cropId);
    if (cell) placement.placeSource({ cropId, plantId: null }, cell);
    else placement.setSelection({ cropId, plantId: null });
  }

  return (
    <Sheet
      isOpen={sheets.sheetName === 'picker'}
      onClose={sheets.closeSheet}
      onHidden={() => setQuery('')}
      title={t(cell ? 'picker.cellTitle' : 'picker.title')}
    >
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      <CropFilterChips />
      <CropOptionList query={query} onPick={pickCrop} />
    </Sheet>
  );
}
