import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { Button } from '../ui/Button';
import { FooterNote } from './FooterNote';
import { useJourneyNavigation } from './useJourneyNavigation';

/** For a step that lacks a bed or plants. Opens the earlier step that supplies them. */
export function PrerequisiteFooter({ note }: { note: string }): ReactElement {
  const { t } = useTranslation('journey');
  const { openStep } = useJourneyNavigation();
  const stepName = useSnapshot(({ beds }) => (beds.length === 0 ? 'bed' : 'crops'));
  return (
    <>
      <FooterNote text={note} />
      <Button label={t(`openStep.${stepName}`)} onPress={() => openStep(stepName)} />
    </>
  );
}
