import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** The header of a pushed screen. `children` are the controls at its end. */
export function StackHeader({ title, children }: { title?: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" justify="space-between">
      <IconButton icon="chevron-back" accessibilityLabel={t('back')} onPress={() => navigation.goBack()} />
      {title ? (
        <Text variant="heading" role="heading" numberOfLines={2} fill>
          {title}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}
