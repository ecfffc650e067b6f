import type { Bed } from '@plotling/core/contracts/beds';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteBedMutation } from '../../api/beds';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { RenameBedSheet } from './RenameBedSheet';

/** The header's options button, with the sheets that it leads to. */
export function BedMenu({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation(['garden', 'care']);
  const navigation = useNavigation();
  const showToast = useToast();
  const deletion = useDeleteBedMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function openScreen(routeName: 'BedPlanner' | 'Routine'): void {
    closeSheet();
    navigation.navigate(routeName, { bedId: bed.id });
  }

  function reportDeletion(): void {
    closeSheet();
    showToast({ message: t('bed.deletedToast') });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('bed.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} onHidden={deletion.reset} title={bed.name}>
        <ListCard>
          <ListRow
            title={t('bed.editLayout')}
            leading={<IconTile icon="grid" />}
            onPress={() => openScreen('BedPlanner')}
          />
          <ListRow
            title={t('care:routine.title')}
            leading={<IconTile icon="repeat" />}
            onPress={() => openScreen('Routine')}
          />
          <ListRow
            title={t('bed.rename')}
            leading={<IconTile icon="pencil" />}
            onPress={() => setOpenSheet('rename')}
          />
          <ListRow
            title={t('bed.delete')}
            titleColor="danger"
            leading={<IconTile icon="trash" tone="danger" />}
            onPress={() => setOpenSheet('delete')}
          />
        </ListCard>
      </Sheet>
      <RenameBedSheet bed={bed} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title={t('bed.deleteTitle', { name: bed.name })}
        message={t('bed.deleteMessage')}
        confirmLabel={t('bed.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(bed.id, { onSuccess: reportDeletion })}
        onClose={closeSheet}
      />
    </>
  );
}
