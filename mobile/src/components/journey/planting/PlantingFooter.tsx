import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { useJourneyNavigation } from '../useJourneyNavigation';

interface PlantingFooterProps {
  /** Whether the selected crop has a planned plant. */
  isPlanned: boolean;
  isInSeason: boolean;
  onMarkPlanted: () => void;
}

/** The step teaches, so it can be finished before anything is planted. */
export function PlantingFooter({ isPlanned, isInSeason, onMarkPlanted }: PlantingFooterProps): ReactElement {
  const { t } = useTranslation('journey');
  const { completeStep } = useJourneyNavigation();
  if (!isPlanned) {
    return (
      <Button
        label={t('openStep.routine')}
        trailingIcon="arrow-forward"
        onPress={() => completeStep('planting')}
      />
    );
  }
  return (
    <Row wrap>
      <Button
        label={t('planting.markPlanted')}
        variant={isInSeason ? 'filled' : 'outlined'}
        onPress={onMarkPlanted}
        style={styles.button}
      />
      <Button
        label={t('planting.nextStep')}
        variant={isInSeason ? 'outlined' : 'filled'}
        trailingIcon="arrow-forward"
        onPress={() => completeStep('planting')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
