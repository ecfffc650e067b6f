import { getCropIds } from '@plotling/core/care/plantCycle';
import type { Plant } from '@plotling/core/contracts/plants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestValue } from '../../hooks/useLatestValue';
import { useLogCare } from '../../hooks/useLogCare';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CropChecklist } from './CropChecklist';

interface ClearingSheetProps {
  /** An empty list closes the sheet. */
  plants: Plant[];
  onClose: () => void;
}

/** Asks which of `plants` have finished, and ends those. Either answer logs the chore, which postpones the next question. */
export function ClearingSheet({ plants, onClose }: ClearingSheetProps): ReactElement {
  const { t } = useTranslation('care');
  const logCare = useLogCare();
  const queueWrite = useQueueWrite();
  const showToast = useToast();
  const isOpen = plants.length > 0;
  const latestPlants = useLatestValue(isOpen ? plants : null) ?? [];
  const [checkedCropIds, setCheckedCropIds] = useState<string[]>([]);
  const checkedPlants = latestPlants.filter(({ cropId }) => checkedCropIds.includes(cropId));
  const count = checkedPlants.length;

  function endPlant({ id, lastHarvestOn }: Plant): Promise<boolean> {
    return queueWrite({
      type: 'updatePlant',
      plantId: id,
      changes: { status: lastHarvestOn ? 'harvested' : 'removed' },
    });
  }

  async function saveAnswer(): Promise<void> {
    onClose();
    const bedIds = [...new Set(plants.map(({ bedId }) => bedId))];
    const isLogged = await logCare(
      ...bedIds.map((bedId) => ({ bedId, type: 'other', choreId: 'clearPlants' }) as const),
    );
    if (!isLogged || count === 0) return;
    const results = await Promise.all(checkedPlants.map(endPlant));
    if (!results.includes(false)) showToast({ message: t('clearing.savedToast', { count }) });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onHidden={() => setCheckedCropIds([])}
      title={t('clearing.title')}
      footer={
        <Button
          label={count > 0 ? t('clearing.save', { count }) : t('clearing.keepAll')}
          variant={count > 0 ? 'filled' : 'outlined'}
          tone={count > 0 ? 'danger' : 'primary'}
          onPress={saveAnswer}
        />
      }
    >
      <Text variant="label" color="textMuted">
        {t('clearing.hint')}
      </Text>
      <CropChecklist
        cropIds={getCropIds(latestPlants)}
        checkedCropIds={checkedCropIds}
        onChange={setCheckedCropIds}
      />
    </Sheet>
  );
}
