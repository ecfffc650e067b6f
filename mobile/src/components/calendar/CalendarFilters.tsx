import { SOW_KINDS } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SowKindLabel } from '../crops/SowKindLabel';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';

const TYPE_FILTERS = ['all', 'vegetable', 'herb', 'fruit', 'flower'] as const;

export type TypeFilter = (typeof TYPE_FILTERS)[number];

interface CalendarFiltersProps {
  typeFilter: TypeFilter;
  onChange: (typeFilter: TypeFilter) => void;
}

/** The type filter and the legend of the markers. */
export function CalendarFilters({ typeFilter, onChange }: CalendarFiltersProps): ReactElement {
  const { t } = useTranslation(['calendar', 'crops']);
  return (
    <Column gap="md">
      <SegmentedControl
        accessibilityLabel={t('typeFilter')}
        options={TYPE_FILTERS.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={typeFilter}
        onChange={onChange}
      />
      <Row wrap gap="xs" style={styles.legend}>
        {SOW_KINDS.map((kind) => (
          <SowKindLabel key={kind} kind={kind} text={t(`crops:kinds.${kind}`)} variant="caption" />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ legend: { justifyContent: 'space-around' } });
