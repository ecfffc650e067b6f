import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupportContactQuery } from '../../api/billing';
import { Card } from '../ui/Card';
import { QueryFallback } from '../ui/QueryFallback';
import { Text } from '../ui/Text';

const SKELETON_HEIGHTS = [82];

export function SupportContactCard(): ReactElement {
  const { t } = useTranslation('plans');
  const query = useSupportContactQuery();
  if (!query.data) return <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} isCompact />;

  const { email } = query.data;
  return (
    <Card tone="primary" gap="xs">
      <Text variant="label" align="center">
        {t(email === null ? 'contact.missing' : 'contact.title')}
      </Text>
      {email !== null && (
        <Text variant="bodyStrong" color="primary" align="center" selectable>
          {email}
        </Text>
      )}
    </Card>
  );
}
