import { FEATURE_BY_ALERT_TYPE, hasAlertType } from '@plotling/core/alerts/alertAccess';
import { ALERT_TYPES } from '@plotling/core/contracts/alerts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { Section } from '../layout/Section';
import { LockedTeaser } from '../ui/LockedTeaser';

export function LockedAlertTypes(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const lockedTypes = useSnapshot(({ user }) => ALERT_TYPES.filter((type) => !hasAlertType(user.tier, type)));
  if (lockedTypes.length === 0) return null;
  return (
    <Section title={t('history.locked')}>
      {lockedTypes.map((type) => (
        <LockedTeaser
          key={type}
          {...EVENT_STYLES[type]}
          feature={FEATURE_BY_ALERT_TYPE[type]}
          title={t(`types.${type}.name`)}
          message={t(`types.${type}.summary`)}
        />
      ))}
    </Section>
  );
}
