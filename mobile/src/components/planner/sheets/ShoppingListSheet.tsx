import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../../api/snapshot';
import { useServices } from '../../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { usePlanner } from '../state/usePlanner';
import { describeCropPurchases, describeMaterials, formatShoppingList } from './describeShoppingList';
import { ShoppingItemList } from './ShoppingItemList';

export function ShoppingListSheet(): ReactElement {
  const { t } = useTranslation('planner');
  const units = useUnits();
  const { sharing } = useServices();
  const { editor, sheets } = usePlanner();
  const { plan, growingPlantIds } = editor;
  // A bed in which something grows is already built.
  const [hasMaterials, setHasMaterials] = useState(growingPlantIds.size === 0);

  const materials = hasMaterials ? describeMaterials(plan, units) : [];
  const crops = describeCropPurchases(plan.plants.filter(({ id }) => !growingPlantIds.has(id)));
  const items = [...materials, ...crops];
  const text = formatShoppingList(t('shopping.shareTitle', { name: editor.bedName }), items);
  const shareMutation = useMutation({
    mutationFn: () => sharing.shareText({ title: t('shopping.title'), text }),
  });

  return (
    <Sheet
      isOpen={sheets.sheetName === 'shopping'}
      onClose={sheets.closeSheet}
      title={t('shopping.title')}
      footer={
        <>
          <ErrorBanner error={shareMutation.error} />
          <Button
            label={t('shopping.share')}
            icon="share-outline"
            isDisabled={items.length === 0}
            onPress={shareMutation.mutate}
          />
        </>
      }
    >
      <SwitchRow title={t('shopping.includeMaterials')} isOn={hasMaterials} onChange={setHasMaterials} />
      <ShoppingItemList title={t('shopping.materials')} items={materials} />
      <ShoppingItemList title={t('shopping.crops')} items={crops} />
      {items.length === 0 && (
        <EmptyState
          illustration="all-done"
          title={t('shopping.emptyTitle')}
          message={t('shopping.emptyMessage')}
          isCompact
        />
      )}
    </Sheet>
  );
}
