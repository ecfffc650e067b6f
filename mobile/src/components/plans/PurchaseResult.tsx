import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasGrantedTier, type FinalBillingResult } from '../../api/billing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SpotIllustration } from '../illustrations/SpotIllustration';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { SupportContactCard } from './SupportContactCard';
import { getTierName, getTierSummary } from './tierText';

const ILLUSTRATION_WIDTH = 180;
const ILLUSTRATIONS = {
  success: 'upgrade',
  restored: 'upgrade',
  pending: 'technique-sow-indoors',
  unavailable: 'support',
} as const;

export function PurchaseResult({ result }: { result: FinalBillingResult }): ReactElement {
  const { t } = useTranslation('plans');
  const tier = getTierName(result.tier);
  const title = t(`results.${result.outcome}.title`, { tier });
  const message = t(`results.${result.outcome}.message`, { tier });
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <Column gap="sm" align="center">
        <SpotIllustration name={ILLUSTRATIONS[result.outcome]} width={ILLUSTRATION_WIDTH} />
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {hasGrantedTier(result) && (
        <Banner tone="primary" icon="checkmark-circle" message={getTierSummary(result.tier)} />
      )}
      {result.outcome === 'unavailable' && <SupportContactCard />}
    </>
  );
}
