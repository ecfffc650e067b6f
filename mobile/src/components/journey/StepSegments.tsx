import { isStepDone, JOURNEY_STEP_NAMES, type JourneyStepName } from '@plotling/core/journey/journeyProgress';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from '../../api/snapshot';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/radii';
import { useTheme } from '../../theme/theme';
import { Row } from '../ui/Row';

const SEGMENT_HEIGHT = 6;

interface StepSegmentsProps {
  /** Filled in addition to the steps that are done. */
  openStepName?: JourneyStepName;
  color: ColorName;
  trackColor: ColorName;
}

/** Decorative. Adjacent text names the step. */
export function StepSegments({ openStepName, color, trackColor }: StepSegmentsProps): ReactElement {
  const { colors } = useTheme();
  const journey = useSnapshot((snapshot) => snapshot.journey);
  return (
    <Row gap="xs" aria-hidden>
      {JOURNEY_STEP_NAMES.map((stepName) => {
        const isFilled = stepName === openStepName || isStepDone(journey, stepName);
        return (
          <View
            key={stepName}
            style={[styles.segment, { backgroundColor: colors[isFilled ? color : trackColor] }]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: radii.round },
});
