import { countGrowingDays, getDayOfYear, type FrostDates } from '@plotling/core/climate/frostDates';
import { DAYS_PER_YEAR } from '@plotling/core/dates/durations';
import type { MonthlyNormals } from '@plotling/core/contracts/climate';
import { formatMonth } from '@plotling/core/dates/formatDate';
import { convertTemperature, formatTemperature, type UnitSystem } from '@plotling/core/units/units';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createStyleHook, useTheme } from '../../theme/theme';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 96;

/** Twelve columns leave no room for larger text. The chart's label gives its range to screen readers. */
const LABEL_PROPS = { variant: 'caption', align: 'center', maxFontSizeMultiplier: 1 } as const;

interface SeasonChartProps {
  frostDates: FrostDates;
  normals: MonthlyNormals;
  units: UnitSystem;
}

/** Returns the growing seasons that start in the previous and the current year. The plot clips both. */
function getSeasonBands(frostDates: FrostDates): ViewStyle[] {
  const startDay = frostDates.lastFrostDate === null ? 0 : getDayOfYear(frostDates.lastFrostDate);
  return [startDay - DAYS_PER_YEAR, startDay].map((day) => ({
    left: `${(100 * day) / DAYS_PER_YEAR}%`,
    width: `${(100 * countGrowingDays(frostDates)) / DAYS_PER_YEAR}%`,
  }));
}

/** Each month's range of temperatures, over the frost-free part of the year. */
export function SeasonChart({ frostDates, normals, units }: SeasonChartProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { colors } = useTheme();
  const lowestC = Math.min(...normals.minC);
  const highestC = Math.max(...normals.maxC);
  const pointsPerDegree = PLOT_HEIGHT / (highestC - lowestC);
  const months = normals.minC.map((minC, index) => ({
    name: formatMonth(index + 1),
    minC,
    maxC: normals.maxC[index] ?? minC,
  }));
  const label = t('season.chartLabel', {
    lowest: formatTemperature(lowestC, units),
    highest: formatTemperature(highestC, units),
  });

  return (
    <Column gap="xs" accessible role="img" aria-label={label}>
      <Row gap="none" align="flex-start" style={styles.plot}>
        {getSeasonBands(frostDates).map((band, index) => (
          <View key={index} style={[styles.band, band]} />
        ))}
        {months.map(({ name, minC, maxC }) => (
          <Column key={name} fill align="center" style={{ marginTop: (highestC - maxC) * pointsPerDegree }}>
            <Text {...LABEL_PROPS}>{convertTemperature(maxC, units)}</Text>
            <LinearGradient
              colors={[colors.sun, colors.leaf]}
              style={[styles.bar, { height: (maxC - minC) * pointsPerDegree }]}
            />
            <Text {...LABEL_PROPS} color="textMuted">
              {convertTemperature(minC, units)}
            </Text>
          </Column>
        ))}
      </Row>
      <Row gap="none">
        {months.map(({ name }) => (
          <Text key={name} {...LABEL_PROPS} color="textMuted" fill>
            {name.charAt(0)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  plot: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.infoTint,
  },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderBottomWidth: spacing.xs,
    borderColor: colors.leaf,
    backgroundColor: colors.primaryTint,
  },
  bar: { width: spacing.sm, borderRadius: spacing.xs },
}));
