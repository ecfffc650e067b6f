import { getCrop } from '@plotling/core/catalogue/crops';
import { formatDate } from '@plotling/core/dates/formatDate';
import { addLocalDays } from '@plotling/core/dates/localDate';
import { getHarvestOutlook } from '@plotling/core/journey/harvestOutlook';
import { preventQuantityBreaks } from '@plotling/core/text/preventQuantityBreaks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClimate, useSnapshot } from '../../../api/snapshot';
import { useToday } from '../../../hooks/useToday';
import { useHasHarvested } from '../useHasHarvested';
import { ResumeCard } from './ResumeCard';

/** Step 6 can last for months, so its card counts down to the next planting or harvest. */
export function HarvestOutlookCard(): ReactElement {
  const { t } = useTranslation('journey');
  const climate = useClimate();
  const today = useToday();
  const hasHarvested = useHasHarvested();
  const outlook = useSnapshot(({ beds }) =>
    getHarvestOutlook(
      beds.flatMap(({ plants }) => plants),
      climate,
      today,
    ),
  );

  if (hasHarvested) return <ResumeCard stepName="harvest" headline={t('card.collectBadge')} />;
  if (!outlook) return <ResumeCard stepName="harvest" headline={t('titles.harvest')} />;

  const { nextAction, cropId, remainingDays } = outlook;
  const { pluralName } = getCrop(cropId);
  const headline = t(`card.${remainingDays === 0 ? 'due' : 'upcoming'}.${nextAction}`, {
    crop: pluralName,
    capitalisedCrop: pluralName.charAt(0).toUpperCase() + pluralName.slice(1),
    count: remainingDays,
    date: formatDate(addLocalDays(today, remainingDays)),
  });
  return <ResumeCard stepName="harvest" headline={preventQuantityBreaks(headline)} cropId={cropId} />;
}
