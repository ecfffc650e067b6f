import type { MonthEntries } from '@plotling/core/calendar/monthEntries';
import { getCropIds } from '@plotling/core/care/plantCycle';
import type { LocalDate } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSnapshot } from '../../api/snapshot';
import { spacing } from '../../theme/spacing';
import { CardSegment } from '../care/CardSegment';
import { SCREEN_CONTENT_STYLE } from '../layout/Screen';
import { Text } from '../ui/Text';
import type { AddStatus } from './AddIndicator';
import { CalendarRow } from './CalendarRow';

const SECTION_KEYS = ['inMonth', 'later', 'unsuitable'] as const;
/** The rendered area, in viewport heights. */
const WINDOW_SIZE = 5;

interface CalendarListProps {
  entries: MonthEntries;
  fromDate: LocalDate;
  savingCropId: string | null;
  header: ReactElement;
  onAdd: (cropId: string) => void;
  onShowDetails: (cropId: string) => void;
}

export function CalendarList({
  entries,
  savingCropId,
  header,
  ...rowProps
}: CalendarListProps): ReactElement {
  const { t } = useTranslation('calendar');
  const gardenCropIds = useSnapshot(({ beds }) => getCropIds(beds.flatMap(({ plants }) => plants)));
  const sections = SECTION_KEYS.map((key) => ({ key, data: entries[key] })).filter(
    ({ data }) => data.length > 0,
  );

  function getAddStatus(cropId: string): AddStatus {
    if (cropId === savingCropId) return 'saving';
    return gardenCropIds.includes(cropId) ? 'added' : 'available';
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ crop }) => crop.id}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <CalendarRow entry={item} status={getAddStatus(item.crop.id)} {...rowProps} />
        </CardSegment>
      )}
      renderSectionHeader={({ section: { key } }) =>
        key === 'inMonth' ? null : (
          <Text variant="heading" role="heading" style={styles.sectionHeading}>
            {t(`sections.${key}`)}
          </Text>
        )
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      stickySectionHeadersEnabled={false}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: spacing.none, paddingTop: spacing.none },
  header: { marginBottom: spacing.md },
  sectionHeading: { marginBottom: spacing.sm },
});
