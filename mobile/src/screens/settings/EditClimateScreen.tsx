import {
  createClimateDraft,
  restoreClimateDraft,
  toUserChanges,
  type ClimateDraft,
} from '@plotling/core/climate/climateDraft';
import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimateEstimateQuery } from '../../api/climate';
import { useSaveProfileMutation } from '../../api/profile';
import { useSnapshot } from '../../api/snapshot';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ClimateEditor } from '../../components/onboarding/ClimateEditor';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useDraft } from '../../hooks/useDraft';
import { useToast } from '../../hooks/useToast';
import { useRouteParams } from '../../navigation/useRouteParams';

const SKELETON_HEIGHTS = [168, 340];

export function EditClimateScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const { newEstimate } = useRouteParams<'EditClimate'>();
  const user = useSnapshot((snapshot) => snapshot.user);
  const savedCoordinates = user.lat === null || user.lon === null ? null : { lat: user.lat, lon: user.lon };
  const savedEstimateQuery = useClimateEstimateQuery(newEstimate ? null : savedCoordinates);
  const profileSave = useSaveProfileMutation();
  const { lat, lon } = newEstimate ?? user;
  const [editedDraft, setEditedDraft] = useDraft<ClimateDraft>(`climate:${lat},${lon}`);
  const followsLocationSearch = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'ChangeLocation'),
  );

  function getInitialDraft(): ClimateDraft | undefined {
    if (newEstimate) return createClimateDraft(newEstimate);
    if (!savedCoordinates) return restoreClimateDraft(user, null);
    return savedEstimateQuery.data && restoreClimateDraft(user, savedEstimateQuery.data);
  }

  function closeEditor(): void {
    showToast({ message: t('garden.saved') });
    setEditedDraft(undefined);
    navigation.dispatch(StackActions.pop(followsLocationSearch ? 2 : 1));
  }

  const draft = editedDraft ?? getInitialDraft();
  const footer = draft && (
    <>
      <ErrorBanner error={profileSave.error} />
      <Button
        label={t('common:save')}
        isLoading={profileSave.isPending}
        onPress={() => profileSave.mutate(toUserChanges(draft), { onSuccess: closeEditor })}
      />
      {editedDraft && (
        <Button
          label={t('garden.discard')}
          variant="text"
          isCompact
          onPress={() => setEditedDraft(undefined)}
        />
      )}
    </>
  );

  return (
    <Screen header={<StackHeader title={t('garden.climate')} />} footer={footer}>
      {draft ? (
        <ClimateEditor draft={draft} units={user.units} onChange={setEditedDraft} />
      ) : (
        <QueryFallback query={savedEstimateQuery} skeletonHeights={SKELETON_HEIGHTS} />
      )}
    </Screen>
  );
}
