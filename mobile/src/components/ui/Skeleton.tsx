import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

const MINIMUM_HEIGHT_WITH_BODY = 130;

/** Placeholder cards with the heights of the content that is loading. */
export function Skeleton({ cardHeights }: { cardHeights: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('loading')}>
      {cardHeights.map((height, index) => (
        <Card key={index} gap="md" justify="center" style={{ height }}>
          <Row gap="md">
            <View style={[styles.block, styles.tile]} />
            <Column fill gap="sm">
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
          {height >= MINIMUM_HEIGHT_WITH_BODY && <Column fill style={styles.block} />}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  block: { borderRadius: radii.small, backgroundColor: colors.textMuted, opacity: 0.12 },
  tile: { width: sizes.tile, height: sizes.tile },
  title: { width: '70%', height: spacing.md },
  subtitle: { width: '45%', height: spacing.sm },
}));
