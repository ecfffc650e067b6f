import type { Plant } from '@plotling/core/contracts/plants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHarvestHistory } from '../../api/histories';
import { useUnits } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/spacing';
import { PagedListCard } from '../garden/PagedListCard';
import { Section } from '../layout/Section';
import { Column } from '../ui/Column';
import { QueryFallback } from '../ui/QueryFallback';
import { Text } from '../ui/Text';
import { DeleteRecordSheet, type Deletion } from './DeleteRecordSheet';
import { HistoryRow } from './HistoryRow';
import { formatYield } from './recordText';

const INITIAL_ROW_COUNT = 3;
const SKELETON_HEIGHTS = [136];

/** The plant's totals and harvests. Renders nothing before the first harvest. */
export function HarvestSection({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('care');
  const today = useToday();
  const units = useUnits();
  const { records, query } = useHarvestHistory(plant.id);
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const isComplete = query.data !== undefined && !query.hasNextPage;
  const total = {
    weightG: records.reduce((sum, { weightG }) => sum + weightG, 0),
    count: records.reduce((sum, { count }) => sum + count, 0),
  };

  return (
    <>
      {records.length > 0 && (
        <Section title={t('history.harvestTitle')}>
          <PagedListCard
            items={records}
            initialCount={INITIAL_ROW_COUNT}
            renderItem={(record) => (
              <HistoryRow key={record.id} record={record} today={today} onDelete={setDeletion} />
            )}
            header={
              isComplete && (
                <Column style={styles.total}>
                  <Text variant="eyebrow" color="textMuted">
                    {t('history.total', { count: records.length })}
                  </Text>
                  <Text variant="heading" color="harvest">
                    {formatYield(total, units)}
                  </Text>
                </Column>
              )
            }
          />
        </Section>
      )}
      {records.length === 0 && !isComplete && plant.lastHarvestOn !== null && (
        <Section title={t('history.harvestTitle')}>
          <QueryFallback query={query} skeletonHeights={SKELETON_HEIGHTS} isCompact />
        </Section>
      )}
      <DeleteRecordSheet deletion={deletion} onClose={() => setDeletion(null)} />
    </>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: spacing.md } });
