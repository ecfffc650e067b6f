import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useUnits } from '../../../api/snapshot';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { listCropFacts } from './listCropFacts';

const MINIMUM_TILE_WIDTH = 88;

export function CropFacts({ crop }: { crop: Crop }): ReactElement {
  const { t } = useTranslation('crops');
  const styles = useStyles();
  const minWidth = MINIMUM_TILE_WIDTH * useWindowDimensions().fontScale;
  const facts = listCropFacts(crop, useUnits(), t);

  return (
    <Row wrap align="stretch">
      {facts.map(({ icon, tone, label, value }) => (
        <Column key={icon} accessible align="center" style={[styles.tile, { minWidth }]}>
          <Icon name={icon} color={tone} />
          <Text variant="caption" color="textMuted" align="center" style={styles.label}>
            {label}
          </Text>
          <Text variant="labelStrong" align="center">
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  label: { marginTop: spacing.xs },
}));
