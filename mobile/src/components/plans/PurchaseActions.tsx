import type { Tier } from '@plotling/core/tiers/tiers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingMutation, BillingRequest } from '../../api/billing';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Row } from '../ui/Row';
import { getTierName } from './tierText';

const NOTICE_STYLES = {
  cancelled: { tone: 'info', icon: 'information-circle' },
  nothingToRestore: { tone: 'info', icon: 'information-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

interface PurchaseActionsProps {
  billing: BillingMutation;
  /** Undefined when no higher tier exists. */
  selectedTier: Tier | undefined;
  onSubmit: (request: BillingRequest) => void;
  onDismiss?: () => void;
}

/** The purchase and restore buttons, below the outcome of an attempt that can be repeated. */
export function PurchaseActions({
  billing,
  selectedTier,
  onSubmit,
  onDismiss,
}: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation('plans');
  const result = billing.data;
  const pendingType = billing.isPending ? billing.variables.type : null;
  return (
    <>
      <ErrorBanner error={billing.error} />
      {result?.isFinal === false && (
        <Banner
          {...NOTICE_STYLES[result.outcome]}
          message={t(`notices.${result.outcome}`, { tier: getTierName(result.tier) })}
        />
      )}
      {selectedTier && (
        <Button
          label={t('continueWith', { tier: getTierName(selectedTier) })}
          isLoading={pendingType === 'purchase'}
          isDisabled={pendingType === 'restore'}
          onPress={() => onSubmit({ type: 'purchase', tier: selectedTier })}
        />
      )}
      <Row wrap justify={onDismiss ? 'space-between' : 'center'}>
        <Button
          label={t('restore')}
          variant="text"
          isCompact
          isLoading={pendingType === 'restore'}
          isDisabled={pendingType === 'purchase'}
          onPress={() => onSubmit({ type: 'restore' })}
        />
        {onDismiss && <Button label={t('notNow')} variant="text" isCompact onPress={onDismiss} />}
      </Row>
    </>
  );
}
