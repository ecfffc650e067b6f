import { getPest, getPestActiveMonths } from '@plotling/core/catalogue/pests';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClimate } from '../../../api/snapshot';
import { sizes, spacing } from '../../../theme/spacing';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Expands to show the signs and controls of a pest. */
export function PestRow({ pestId }: { pestId: string }): ReactElement {
  const { t } = useTranslation('crops');
  const [isExpanded, setIsExpanded] = useState(false);
  const pest = getPest(pestId);
  const monthNames = getPestActiveMonths(pest, useClimate()).map((month) => formatMonth(month, 'short'));
  const activePeriod = `${monthNames[0]} – ${monthNames.at(-1)}`;

  return (
    <Column>
      <Touchable
        accessibilityLabel={`${pest.name}, ${activePeriod}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row style={styles.summary}>
          <Text variant="bodyStrong" fill>
            {pest.name}
          </Text>
          <Text variant="label" color="textMuted">
            {activePeriod}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={sizes.iconSmall} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column gap="sm" style={styles.details}>
          <Text variant="label">{pest.signs}</Text>
          <Text variant="eyebrow" color="textMuted">
            {t('pests.controls')}
          </Text>
          {pest.controls.map((control, index) => (
            <Row key={control} align="flex-start">
              <Text variant="labelStrong" color="primary">
                {index + 1}
              </Text>
              <Text variant="label" fill>
                {control}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.control, paddingVertical: spacing.xs },
  details: { paddingBottom: spacing.md },
});
