import { CARE_TYPES, type CareType } from '@plotling/core/contracts/care';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { radii } from '../../theme/radii';
import { spacing } from '../../theme/spacing';
import { createStyleHook } from '../../theme/theme';
import { Column } from '../ui/Column';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function CareTypePicker({
  value,
  onChange,
}: {
  value: CareType;
  onChange: (type: CareType) => void;
}): ReactElement {
  const { t } = useTranslation('care');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Column gap="xs">
      <Text variant="labelStrong">{t('log.type')}</Text>
      <Row wrap={hasLargeText} align="stretch" role="radiogroup" aria-label={t('log.type')}>
        {CARE_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            accessibilityLabel={t(`types.${type}`)}
            onPress={() => onChange(type)}
            style={[styles.option, hasLargeText && styles.halfWidth, type === value && styles.selected]}
          >
            <IconTile {...EVENT_STYLES[type]} />
            <Text variant="captionStrong" color={type === value ? 'onPrimary' : 'text'} align="center">
              {t(`types.${type}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  halfWidth: { minWidth: '45%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
