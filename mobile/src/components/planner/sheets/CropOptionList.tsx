import { searchCropOptions } from '@plotling/core/planner/cropOptions';
import { findCellPairing } from '@plotling/core/planner/neighbourPairs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { usePlanner } from '../state/usePlanner';
import { CropOptionRow } from './CropOptionRow';

const INITIAL_ROW_COUNT = 20;
/** Keeps the sheet at full height, so that the search field stays in place as the results change. */
const MINIMUM_HEIGHT_RATIO = 0.75;
const RANK_BY_RELATION = { companion: 0, neutral: 1, antagonist: 2 } as const;

/** Without a `query`, good neighbours of the cell being planted come first. */
export function CropOptionList({
  query,
  onPick,
}: {
  query: string;
  onPick: (cropId: string) => void;
}): ReactElement {
  const { t } = useTranslation('planner');
  const { editor, crops, sheets } = usePlanner();
  const { cell } = sheets.subject;
  const minHeight = useWindowDimensions().height * MINIMUM_HEIGHT_RATIO;
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  const rows = searchCropOptions(crops.filteredOptions, query).map((option) => ({
    option,
    relation: cell && findCellPairing(editor.plan, option.crop.id, cell)?.relation,
  }));
  if (query === '') {
    rows.sort(
      (first, second) =>
        RANK_BY_RELATION[first.relation ?? 'neutral'] - RANK_BY_RELATION[second.relation ?? 'neutral'],
    );
  }

  return (
    <View style={{ minHeight }}>
      {rows.slice(0, rowCount).map((row) => (
        <CropOptionRow key={row.option.crop.id} {...row} onPress={() => onPick(row.option.crop.id)} />
      ))}
      {rows.length > rowCount && (
        <Button
          label={t('picker.showMore', { count: rows.length - rowCount })}
          variant="tinted"
          onPress={() => setRowCount(Infinity)}
        />
      )}
      {rows.length === 0 && (
        <EmptyState
          illustration="no-results"
          title={t('picker.noMatchTitle')}
          message={t('picker.noMatchMessage')}
          action={
            crops.filters.length > 0
              ? { label: t('picker.clearFilters'), onPress: () => crops.setFilters([]) }
              : undefined
          }
          isCompact
        />
      )}
    </View>
  );
}
