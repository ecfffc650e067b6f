import { getCrop } from '@plotling/core/catalogue/crops';
import type { Alert } from '@plotling/core/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedTip } from '../../journey/IllustratedTip';
import { ListCard } from '../../ui/ListCard';
import { AnomalyDetails } from './AnomalyDetails';
import { DroughtDetails } from './DroughtDetails';
import { FrostDetails } from './FrostDetails';
import { PestDetails } from './PestDetails';

/** The evidence and advice of one alert type. */
export function AlertGuidance({ alert: { details, plants } }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  switch (details.type) {
    case 'frost':
      return <FrostDetails details={details} />;
    case 'drought':
      return <DroughtDetails details={details} plants={plants} />;
    case 'pest':
      return <PestDetails pestId={details.pestId} />;
    case 'harvest':
      return (
        <ListCard>
          {plants.map(({ id, cropId }) => (
            <IllustratedTip
              key={id}
              illustration="step-harvest"
              title={t('harvest.ripeness')}
              text={getCrop(cropId).guidance.ripeness}
            />
          ))}
        </ListCard>
      );
    case 'fertiliser':
      return (
        <ListCard>
          <IllustratedTip
            illustration="technique-feed"
            title={t('fertiliser.feed.title')}
            text={t('fertiliser.feed.text')}
          />
          {plants.map(({ id, cropId }) => (
            <IllustratedTip
              key={id}
              illustration="step-routine"
              title={t('fertiliser.care')}
              text={getCrop(cropId).guidance.care}
            />
          ))}
        </ListCard>
      );
    case 'anomaly':
      return <AnomalyDetails findingCode={details.findingCode} />;
  }
}
