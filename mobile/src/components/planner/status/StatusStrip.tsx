import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { useTheme } from '../../../theme/theme';
import { typography } from '../../../theme/typography';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { useDrag } from '../drag/dragContexts';
import { usePlanner } from '../state/usePlanner';
import { MAXIMUM_PLANNER_FONT_SCALE, useIsCompact } from '../useIsCompact';
import { describeDrag } from './describeDrag';
import { STATUS_LINE_COUNT, StatusSummary } from './StatusSummary';
import { usePlanStatus } from './usePlanStatus';

/** Its height is fixed, so that the bed does not move under the finger when the text changes. */
export function StatusStrip(): ReactElement {
  const { t } = useTranslation('planner');
  const { colors } = useTheme();
  const { editor, sheets } = usePlanner();
  const drag = useDrag();
  const planStatus = usePlanStatus();
  const status = drag ? describeDrag(editor.plan, drag) : planStatus;
  const spokenText = `${status.title} ${status.message}`;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_PLANNER_FONT_SCALE);
  const { lineHeight } = typography[useIsCompact() ? 'caption' : 'label'];
  const height = STATUS_LINE_COUNT * lineHeight * fontScale + spacing.md;

  useAnnouncement(spokenText);

  return (
    <Row style={[styles.strip, { height, backgroundColor: colors[`${status.tone}Tint`] }]}>
      {status.issueCount ? (
        <Touchable
          accessibilityLabel={`${spokenText} ${t('issues.seeAll')}`}
          onPress={() => sheets.openSheet('issues')}
          style={styles.summary}
        >
          <StatusSummary status={status} />
        </Touchable>
      ) : (
        <View style={styles.summary}>
          <StatusSummary status={status} />
        </View>
      )}
      {status.action && <Button {...status.action} variant="text" tone={status.tone} isCompact />}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md, borderRadius: radii.card },
  summary: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
