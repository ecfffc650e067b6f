import type { Bed } from '@plotling/core/contracts/beds';
import { getFinalLayout } from '@plotling/core/seasons/seasonLayout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/spacing';
import { BedGrid } from '../beds/BedGrid';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { PlantListCard } from './PlantListCard';

const MAXIMUM_GRID_HEIGHT = 260;

/** A bed's last layout of a season, above every plant that grew in it. */
export function SeasonBedCard({ bed }: { bed: Bed }): ReactElement {
  const { t } = useTranslation('garden');
  return (
    <PlantListCard
      plants={bed.plants}
      header={
        <Column gap="sm" style={styles.header}>
          <Column>
            <Text variant="heading" role="heading">
              {bed.name}
            </Text>
            <Text variant="label" color="textMuted">
              {t('seasons.plantCount', { count: bed.plants.length })}
            </Text>
          </Column>
          <BedGrid bed={getFinalLayout(bed)} maximumHeight={MAXIMUM_GRID_HEIGHT} />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.lg } });
