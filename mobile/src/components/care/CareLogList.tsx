import type { CareLog } from '@plotling/core/contracts/care';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAutomaticPaging, type History } from '../../api/histories';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/spacing';
import { SCREEN_CONTENT_STYLE } from '../layout/Screen';
import { Section } from '../layout/Section';
import { Column } from '../ui/Column';
import { CardSegment } from './CardSegment';
import { CareLogFooter } from './CareLogFooter';
import { DeleteRecordSheet, type Deletion } from './DeleteRecordSheet';
import { HistoryRow } from './HistoryRow';

const MOUNTED_VIEWPORT_COUNT = 7;

interface CareLogListProps {
  history: History<CareLog>;
  getTargetText: (careLog: CareLog) => string | undefined;
  /** The screen's content above the log. */
  children: ReactNode;
}

/** The scrolling body of a screen that ends in a paged, virtualised care log. */
export function CareLogList({ history, getTargetText, children }: CareLogListProps): ReactElement {
  const { t } = useTranslation('care');
  const today = useToday();
  const { records } = history;
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  // A page that is requested during a refetch loads once the refetch has finished.
  const [lastSeenId, setLastSeenId] = useState<string>();
  useAutomaticPaging(history.query, lastSeenId === records.at(-1)?.id);

  return (
    <>
      <FlatList
        data={records}
        windowSize={MOUNTED_VIEWPORT_COUNT}
        contentContainerStyle={styles.content}
        onEndReached={() => setLastSeenId(records.at(-1)?.id)}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {children}
            <Section title={t('history.careTitle')} />
          </Column>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
            <HistoryRow record={item} targetText={getTargetText(item)} today={today} onDelete={setDeletion} />
          </CardSegment>
        )}
        ListFooterComponent={<CareLogFooter history={history} />}
      />
      <DeleteRecordSheet deletion={deletion} onClose={() => setDeletion(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: spacing.none },
  header: { paddingBottom: spacing.sm },
});
