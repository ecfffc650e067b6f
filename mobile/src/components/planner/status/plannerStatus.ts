import type { Tone } from '../../../theme/colors';
import type { SpotName } from '../../illustrations/SpotIllustration';
import type { IconName } from '../../ui/Icon';

/** The content of the strip below the bed. */
export interface PlannerStatus {
  tone: Tone;
  icon: IconName;
  /** Replaces `icon` where there is room. */
  illustration?: SpotName;
  title: string;
  message: string;
  /** Set when the status is the first of the plan's issues. The strip then opens the full list. */
  issueCount?: number;
  action?: { label: string; onPress: () => void };
}
