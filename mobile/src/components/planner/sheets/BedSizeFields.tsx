import { MAXIMUM_SIDE_CELLS } from '@plotling/core/contracts/beds';
import { formatCellLength } from '@plotling/core/planner/shoppingList';
import { formatBedSize } from '@plotling/core/units/units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../../api/snapshot';
import { sizes } from '../../../theme/spacing';
import { Banner } from '../../ui/Banner';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { BED_SIZE_PRESETS, REACHABLE_SIDE_CELLS } from '../bedSizes';
import { usePlanner } from '../state/usePlanner';

const SIDES = ['width', 'length'] as const;

export function BedSizeFields(): ReactElement {
  const { t } = useTranslation('planner');
  const units = useUnits();
  const { plan, requestResize } = usePlanner().editor;
  const { widthCells, lengthCells } = plan;

  return (
    <Column gap="sm">
      <Text variant="labelStrong">{t('details.size')}</Text>
      <ChipRow>
        {BED_SIZE_PRESETS.map((preset) => (
          <Chip
            key={formatBedSize(preset, units)}
            label={formatBedSize(preset, units)}
            isSelected={preset.widthCells === widthCells && preset.lengthCells === lengthCells}
            onPress={() => requestResize(preset)}
          />
        ))}
      </ChipRow>
      {SIDES.map((side) => (
        <Row key={side}>
          <Column fill>
            <Text variant="bodyStrong">{t(`details.${side}`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`details.${side}Direction`)}
            </Text>
          </Column>
          <View style={styles.stepper}>
            <Stepper
              accessibilityLabel={t(`details.${side}`).toLowerCase()}
              value={plan[`${side}Cells`]}
              valueText={formatCellLength(plan[`${side}Cells`], units)}
              minimum={1}
              maximum={MAXIMUM_SIDE_CELLS}
              onChange={(cellCount) =>
                requestResize({ widthCells, lengthCells, [`${side}Cells`]: cellCount })
              }
            />
          </View>
        </Row>
      ))}
      {Math.min(widthCells, lengthCells) > REACHABLE_SIDE_CELLS ? (
        <Banner
          tone="warning"
          icon="footsteps"
          message={t('details.hardToReach', { length: formatCellLength(REACHABLE_SIDE_CELLS, units) })}
        />
      ) : (
        <Banner
          tone="primary"
          icon="checkmark-circle"
          message={t('details.easyToReach', { count: widthCells * lengthCells })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ stepper: { minWidth: 4 * sizes.touchTarget } });
