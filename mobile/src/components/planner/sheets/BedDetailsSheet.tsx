import { MAXIMUM_BED_NAME_LENGTH, SUN_CLASSES } from '@plotling/core/contracts/beds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Column';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { usePlanner } from '../state/usePlanner';
import { BedSizeFields } from './BedSizeFields';

/** Each field edits the draft at once, so closing the sheet loses nothing. */
export function BedDetailsSheet(): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { editor, sheets } = usePlanner();
  const { plan } = editor;

  return (
    <Sheet
      isOpen={sheets.sheetName === 'details'}
      onClose={sheets.closeSheet}
      title={t('details.title')}
      footer={<Button label={t('common:done')} onPress={sheets.closeSheet} />}
    >
      <TextField
        label={t('details.name')}
        value={plan.name}
        placeholder={editor.storedPlan.name}
        maxLength={MAXIMUM_BED_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={editor.renameBed}
      />
      <BedSizeFields />
      <Column gap="xs">
        <Text variant="labelStrong">{t('details.sun')}</Text>
        <SegmentedControl
          accessibilityLabel={t('details.sun')}
          options={SUN_CLASSES.map((value) => ({ value, label: t(`common:sunClasses.${value}`) }))}
          value={plan.sunClass}
          onChange={(sunClass) => editor.changePlan({ ...plan, sunClass })}
        />
        <Text variant="caption" color="textMuted">
          {t(`details.sunHours.${plan.sunClass}`)}
        </Text>
      </Column>
    </Sheet>
  );
}
