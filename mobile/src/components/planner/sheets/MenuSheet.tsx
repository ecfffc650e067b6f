import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { usePlanner } from '../state/usePlanner';

const MENU_ITEMS = [
  { sheetName: 'starterPlans', icon: 'color-wand', tone: 'primary' },
  { sheetName: 'shopping', icon: 'cart', tone: 'harvest' },
  { sheetName: 'details', icon: 'resize', tone: 'info' },
  { sheetName: 'advice', icon: 'hammer', tone: 'warning' },
] as const;

export function MenuSheet(): ReactElement {
  const { t } = useTranslation('planner');
  const { editor, sheets } = usePlanner();

  function discardChanges(): void {
    editor.changePlan(editor.storedPlan);
    sheets.closeSheet();
  }

  return (
    <Sheet isOpen={sheets.sheetName === 'menu'} onClose={sheets.closeSheet} title={t('menu.title')}>
      <ListCard>
        {MENU_ITEMS.map(({ sheetName, icon, tone }) => (
          <ListRow
            key={sheetName}
            title={t(`${sheetName}.title`)}
            subtitle={t(`menu.${sheetName}`)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => sheets.openSheet(sheetName)}
          />
        ))}
        {editor.hasChanges && (
          <ListRow
            title={t('menu.discard')}
            titleColor="danger"
            subtitle={t('menu.discardHint')}
            leading={<IconTile icon="refresh" tone="danger" />}
            onPress={discardChanges}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
