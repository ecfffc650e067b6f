import type { CropRecommendation } from '@plotling/core/journey/recommendCrops';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/spacing';
import { describeWindow } from '../../crops/describeWindow';
import { SowKindLabel } from '../../crops/SowKindLabel';
import { YearBar } from '../../crops/YearBar';
import { CropTile } from '../../illustrations/CropTile';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface RecommendationRowProps {
  recommendation: CropRecommendation;
  onPress: () => void;
  trailing: ReactNode;
}

export function RecommendationRow({
  recommendation,
  onPress,
  trailing,
}: RecommendationRowProps): ReactElement {
  const { t } = useTranslation(['journey', 'crops']);
  const today = useToday();
  const { crop, outdoorWindow, indoorWindow, hasEnoughSun } = recommendation;
  const timing = describeWindow(outdoorWindow, today);
  const facts = t(crop.lifecycle === 'perennial' ? 'crops.perennialFacts' : 'crops.facts', {
    difficulty: t(`crops:difficulty.${crop.difficulty}`),
    days: crop.daysToMaturity,
  });
  const sunWarning = hasEnoughSun ? null : t('crops.needsMoreSun');

  return (
    <Row>
      <Touchable
        accessibilityLabel={[crop.name, timing, facts, sunWarning].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.details}
      >
        <Row gap="md">
          <CropTile cropId={crop.id} />
          <Column fill gap="xs">
            <Column>
              <Text variant="bodyStrong">{crop.name}</Text>
              {indoorWindow &&
                indoorWindow.startDate <= today &&
                indoorWindow.endDate < outdoorWindow.startDate && (
                  <SowKindLabel kind={indoorWindow.kind} text={describeWindow(indoorWindow, today)} />
                )}
              <SowKindLabel kind={outdoorWindow.kind} text={timing} />
              <Text variant="caption" color="textMuted">
                {facts}
              </Text>
              {sunWarning && (
                <Text variant="captionStrong" color="warning">
                  {sunWarning}
                </Text>
              )}
            </Column>
            <YearBar cropId={crop.id} />
          </Column>
        </Row>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ details: { flex: 1, paddingVertical: spacing.sm } });
