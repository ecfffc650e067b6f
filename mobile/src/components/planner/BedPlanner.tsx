import type { Bed } from '@plotling/core/contracts/beds';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme/spacing';
import { Screen } from '../layout/Screen';
import { Column } from '../ui/Column';
import { CanvasCaption } from './canvas/CanvasCaption';
import { PlannerCanvas } from './canvas/PlannerCanvas';
import { PlannerFooter } from './controls/PlannerFooter';
import { PlannerHeader } from './controls/PlannerHeader';
import { DragProvider } from './drag/DragProvider';
import { PlannerSheets } from './sheets/PlannerSheets';
import { useArranging } from './state/useArranging';
import { useBedSaving } from './state/useBedSaving';
import { useCropChoices } from './state/useCropChoices';
import { usePlacement } from './state/usePlacement';
import { usePlanEditor } from './state/usePlanEditor';
import { usePlanIssues } from './state/usePlanIssues';
import { PlannerContext } from './state/usePlanner';
import { usePlannerSheets } from './state/usePlannerSheets';
import { useUnsavedNotice } from './state/useUnsavedNotice';
import { StatusStrip } from './status/StatusStrip';

interface BedPlannerProps {
  /** Undefined plans a new bed. */
  bedId?: string;
  /** The sun class of a new bed. */
  sunClass?: Bed['sunClass'];
  /** The journey's navigation row. Without it, the planner shows a back button. */
  header?: ReactNode;
  onSaved: (bed: Bed) => void;
}

/** The whole planner screen. */
export function BedPlanner({ bedId, sunClass = 'full', header, onSaved }: BedPlannerProps): ReactElement {
  const navigation = useNavigation();
  const editor = usePlanEditor(bedId, sunClass);
  const sheets = usePlannerSheets();
  const placement = usePlacement(editor, sheets);
  const arranging = useArranging(editor);
  const crops = useCropChoices(editor.plan.sunClass);
  const issues = usePlanIssues(editor);
  const saving = useBedSaving(editor, onSaved);
  useUnsavedNotice(!header && editor.hasChanges && !saving.isSaving);

  // The iOS back swipe would compete with a drag. The journey's other steps share this route, so it is restored.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <PlannerContext value={{ editor, sheets, placement, arranging, crops, issues, saving }}>
      <DragProvider>
        <Screen
          header={<PlannerHeader journeyHeader={header} />}
          footer={<PlannerFooter />}
          hasFooterPanel
          isScrollable={false}
        >
          <Column gap="sm" fill style={styles.content}>
            <Column gap="xs" fill>
              <CanvasCaption />
              <PlannerCanvas />
            </Column>
            <StatusStrip />
          </Column>
        </Screen>
      </DragProvider>
      <PlannerSheets />
    </PlannerContext>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -spacing.xs, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
