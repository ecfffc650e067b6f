import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';

export function ResultActions({ onRetake }: { onRetake: () => void }): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  return (
    <Row wrap>
      <Button
        label={t('replace')}
        icon="camera-outline"
        variant="outlined"
        onPress={onRetake}
        style={styles.button}
      />
      <Button label={t('common:done')} onPress={() => navigation.goBack()} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
