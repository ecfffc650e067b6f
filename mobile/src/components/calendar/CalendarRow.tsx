import type { CalendarEntry } from '@plotling/core/calendar/monthEntries';
import { getMonth, type LocalDate } from '@plotling/core/dates/localDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { describeWindow } from '../crops/describeWindow';
import { SowKindLabel } from '../crops/SowKindLabel';
import { YearBar } from '../crops/YearBar';
import { CropTile } from '../illustrations/CropTile';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AddIndicator, type AddStatus } from './AddIndicator';

interface CalendarRowProps {
  entry: CalendarEntry;
  /** The first visible day of the selected month. */
  fromDate: LocalDate;
  status: AddStatus;
  onAdd: (cropId: string) => void;
  onShowDetails: (cropId: string) => void;
}

/** The picture opens the crop's details, and the rest of the row adds it to a bed. */
export function CalendarRow({
  entry: { crop, windows },
  fromDate,
  status,
  onAdd,
  onShowDetails,
}: CalendarRowProps): ReactElement {
  const { t } = useTranslation(['calendar', 'crops']);
  const styles = useStyles();
  const markers = windows.map((window) => ({ kind: window.kind, text: describeWindow(window, fromDate) }));
  const labelParts = [
    t('addCrop', { name: crop.name }),
    ...markers.map(({ text }) => text),
    status === 'added' && t('inGarden'),
  ];

  return (
    <Row gap="md">
      <Touchable
        accessibilityLabel={t('crops:about', { name: crop.name })}
        onPress={() => onShowDetails(crop.id)}
      >
        <CropTile cropId={crop.id} />
        <View style={styles.infoBadge}>
          <Icon name="information-circle-outline" color="textMuted" size={spacing.lg + spacing.xs} />
        </View>
      </Touchable>
      <Touchable
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        aria-busy={status === 'saving'}
        onPress={status === 'saving' ? undefined : () => onAdd(crop.id)}
        style={styles.addTarget}
      >
        <Column fill>
          <Text variant="bodyStrong">{crop.name}</Text>
          {markers.map((marker) => (
            <SowKindLabel key={marker.text} {...marker} />
          ))}
          {windows.length > 0 ? (
            <View style={styles.yearBar}>
              <YearBar cropId={crop.id} highlightedMonth={getMonth(fromDate)} />
            </View>
          ) : (
            <Text variant="label" color="textMuted">
              {t('unsuitable')}
            </Text>
          )}
        </Column>
        <AddIndicator status={status} />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  addTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  infoBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  yearBar: { marginTop: spacing.xs },
}));
