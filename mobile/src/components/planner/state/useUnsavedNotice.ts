import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../hooks/useToast';

/** While `isEnabled`, leaving the screen shows a toast that says the draft was kept but not saved. */
export function useUnsavedNotice(isEnabled: boolean): void {
  const { t } = useTranslation('planner');
  const navigation = useNavigation();
  const showToast = useToast();
  useEffect(() => {
    if (!isEnabled) return;
    return navigation.addListener('beforeRemove', () => showToast({ message: t('draftKept') }));
  }, [isEnabled, navigation, showToast, t]);
}
