import { getFindingGuide } from '@plotling/core/photos/findings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedTip } from '../../journey/IllustratedTip';
import { ListCard } from '../../ui/ListCard';

export function AnomalyDetails({ findingCode }: { findingCode: string | null }): ReactElement {
  const { t } = useTranslation('alerts');
  const guide = findingCode === null ? null : getFindingGuide(findingCode);
  return (
    <ListCard>
      <IllustratedTip
        illustration="technique-pest-check"
        title={guide?.name ?? t('anomaly.inspect.title')}
        text={guide?.howToTell ?? t('anomaly.inspect.text')}
      />
      {guide && <IllustratedTip illustration="step-routine" title={t('detail.howTo')} text={guide.advice} />}
      <IllustratedTip
        illustration="weekly-photo"
        title={t('anomaly.photo.title')}
        text={t('anomaly.photo.text')}
      />
    </ListCard>
  );
}
