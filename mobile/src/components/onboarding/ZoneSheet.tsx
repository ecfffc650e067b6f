import { ZONES } from '@plotling/core/climate/zones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../theme/radii';
import { sizes, spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COLUMN_COUNT = 4;

interface ZoneSheetProps {
  isOpen: boolean;
  selectedZone: string;
  estimatedZone: string | undefined;
  onSelect: (zone: string) => void;
  onClose: () => void;
}

export function ZoneSheet({
  selectedZone,
  estimatedZone,
  onSelect,
  ...sheetProps
}: ZoneSheetProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const canReset = estimatedZone !== undefined && estimatedZone !== selectedZone;
  return (
    <Sheet
      {...sheetProps}
      title={t('zone.choose')}
      footer={
        canReset && (
          <Button
            label={t('zone.estimated', { zone: estimatedZone })}
            variant="tinted"
            onPress={() => onSelect(estimatedZone)}
          />
        )
      }
    >
      <Text variant="label" color="textMuted">
        {t('zone.explanation')}
      </Text>
      <Row gap="none" wrap role="radiogroup" aria-label={t('zone.choose')} style={styles.grid}>
        {ZONES.map((zone) => (
          <View key={zone} style={styles.cell}>
            <Touchable
              role="radio"
              aria-checked={zone === selectedZone}
              accessibilityLabel={t('zone.name', { zone })}
              onPress={() => onSelect(zone)}
              style={[styles.option, zone === selectedZone && styles.selected]}
            >
              <Text variant="bodyStrong" color={zone === selectedZone ? 'onPrimary' : 'text'}>
                {zone}
              </Text>
            </Touchable>
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { margin: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
  option: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
