import { formatMonthDay } from '@plotling/core/dates/formatDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/spacing';
import { Column } from '../ui/Column';
import { useFieldStyles } from '../ui/fieldStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface FrostDateButtonProps {
  label: string;
  monthDay: string | null;
  onPress: () => void;
}

export function FrostDateButton({ label, monthDay, onPress }: FrostDateButtonProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const fieldStyles = useFieldStyles();
  const date = monthDay === null ? t('frost.none') : formatMonthDay(monthDay);
  return (
    <Touchable
      accessibilityLabel={t('frost.edit', { label, date })}
      onPress={onPress}
      style={[fieldStyles.box, styles.button]}
    >
      <Column fill>
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
        <Text variant="heading">{date}</Text>
      </Column>
      <Icon name="pencil" color="primary" size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, gap: spacing.none, paddingVertical: spacing.sm } });
