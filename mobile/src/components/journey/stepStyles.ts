import type { JourneyStepName } from '@plotling/core/journey/journeyProgress';
import type { Tone } from '../../theme/colors';
import type { SpotName } from '../illustrations/SpotIllustration';
import type { IconName } from '../ui/Icon';

export const JOURNEY_BADGE_ID = 'journey-complete';

export const STEP_STYLES: Record<JourneyStepName, { icon: IconName; tone: Tone; illustration: SpotName }> = {
  spot: { icon: 'sunny', tone: 'warning', illustration: 'step-spot' },
  bed: { icon: 'grid', tone: 'harvest', illustration: 'step-design' },
  crops: { icon: 'leaf', tone: 'primary', illustration: 'step-choose' },
  planting: { icon: 'heart', tone: 'primary', illustration: 'step-plant' },
  routine: { icon: 'water', tone: 'info', illustration: 'step-routine' },
  harvest: { icon: 'basket', tone: 'harvest', illustration: 'step-harvest' },
  finish: { icon: 'ribbon', tone: 'warning', illustration: 'step-celebrate' },
};
