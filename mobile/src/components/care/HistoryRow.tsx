import type { LocalDate } from '@plotling/core/dates/localDate';
import { XP_AWARDS } from '@plotling/core/progress/xp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../api/snapshot';
import { formatRelativeDate, formatTime } from '../../locales/formatDates';
import type { HistoryRecord } from '../../store/applyWriteToHistory';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { spacing } from '../../theme/spacing';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import type { Deletion } from './DeleteRecordSheet';
import { formatYield, getCareLogTitle, joinDetails } from './recordText';

interface HistoryRowProps {
  record: HistoryRecord;
  /** Names the plant or bed that the record concerns. */
  targetText?: string;
  today: LocalDate;
  onDelete: (deletion: Deletion) => void;
}

export function HistoryRow({ record, targetText, today, onDelete }: HistoryRowProps): ReactElement {
  const { t } = useTranslation('care');
  const units = useUnits();
  const isCareLog = 'type' in record;
  const title = isCareLog ? getCareLogTitle(record) : formatYield(record, units);
  const dayText = formatRelativeDate(record.localDate, today);
  const date =
    record.localDate === today
      ? t('history.dateAndTime', { date: dayText, time: formatTime(record.at) })
      : dayText;
  const deletion: Deletion = isCareLog
    ? { title, date, xp: XP_AWARDS.careLog, write: { type: 'deleteCareLog', careLogId: record.id } }
    : { title, date, xp: XP_AWARDS.harvest, write: { type: 'deleteHarvest', harvestId: record.id } };

  return (
    <ListRow
      title={title}
      subtitle={`${joinDetails(date, targetText)}\n${record.note}`.trim()}
      leading={<IconTile {...EVENT_STYLES[isCareLog ? record.type : 'harvest']} />}
      trailing={
        <View style={styles.deleteButton}>
          <IconButton
            icon="trash-outline"
            variant="plain"
            accessibilityLabel={t('history.deleteLabel', { title, date })}
            onPress={() => onDelete(deletion)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ deleteButton: { marginRight: -spacing.md } });
