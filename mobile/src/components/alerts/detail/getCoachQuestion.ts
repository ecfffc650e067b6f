import { getPest } from '@plotling/core/catalogue/pests';
import type { Alert } from '@plotling/core/contracts/alerts';
import { getFindingGuide } from '@plotling/core/photos/findings';
import { formatCropNames } from '@plotling/core/text/formatCropNames';
import { getFixedT } from 'i18next';

const t = getFixedT(null, 'alerts', 'questions');

export function getCoachQuestion({ details, plants }: Alert): string {
  const crops = formatCropNames(plants);
  if (details.type === 'pest') return t('pest', { pest: getPest(details.pestId).pluralName });
  if (details.type === 'anomaly' && details.findingCode !== null)
    return t('finding', { crops, finding: getFindingGuide(details.findingCode).name.toLowerCase() });
  return t(details.type, { crops });
}
