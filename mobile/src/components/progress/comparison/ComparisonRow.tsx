import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/spacing';
import { CropIllustration } from '../../illustrations/CropIllustration';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { Comparison } from './comparisonSections';

const SEASON_COLORS = ['primary', 'gold'] as const;

export function ComparisonRow({
  comparison: { label, cropId, measures },
  seasonNames,
}: {
  comparison: Comparison;
  seasonNames: string[];
}): ReactElement {
  const maximumValue = Math.max(1, ...measures.map(({ value }) => value));
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row>
        {cropId ? <CropIllustration cropId={cropId} size={sizes.icon} /> : null}
        <Text variant="labelStrong">{label}</Text>
      </Row>
      {measures.map(({ value, text }, index) => (
        <Row key={index}>
          <Text variant="caption" color="textMuted">
            {seasonNames[index]}
          </Text>
          <Column aria-hidden fill>
            <ProgressBar
              accessibilityLabel={label}
              progress={value / maximumValue}
              color={SEASON_COLORS[index]}
              trackColor="background"
            />
          </Column>
          <Text
            variant="captionStrong"
            color={value > 0 ? 'text' : 'textMuted'}
            align="right"
            style={styles.value}
          >
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md }, value: { width: '26%' } });
