import { MAXIMUM_DISPLAY_NAME_LENGTH } from '@plotling/core/contracts/users';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const queueWrite = useQueueWrite();
  const { displayName, email } = useSnapshot(({ user }) => user);
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit } = useForm({ values: { name: displayName } });

  const saveName = handleSubmit(async ({ name }) => {
    const isSaved = await queueWrite({ type: 'updatePreferences', changes: { displayName: name.trim() } });
    if (isSaved) setIsEditing(false);
  });

  return (
    <>
      <ListCard>
        <ListRow
          title={displayName || t('profile.addName')}
          subtitle={email}
          leading={<IconTile icon="person" />}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('profile.sheetTitle')}
        footer={<Button label={t('common:save')} onPress={saveName} />}
      >
        <FormTextField
          control={control}
          name="name"
          label={t('profile.nameLabel')}
          maxLength={MAXIMUM_DISPLAY_NAME_LENGTH}
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => void saveName()}
        />
      </Sheet>
    </>
  );
}
