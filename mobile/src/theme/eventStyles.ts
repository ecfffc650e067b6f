import type { IconName } from '../components/ui/Icon';
import type { Tone } from './colors';

/** The icon and tone of each care type, alert type and other record. */
export const EVENT_STYLES = {
  water: { icon: 'water', tone: 'info' },
  feed: { icon: 'flask', tone: 'warning' },
  pestCheck: { icon: 'bug', tone: 'primary' },
  other: { icon: 'leaf', tone: 'primary' },
  harvest: { icon: 'basket', tone: 'harvest' },
  photo: { icon: 'camera', tone: 'primary' },
  frost: { icon: 'snow', tone: 'info' },
  drought: { icon: 'sunny', tone: 'warning' },
  pest: { icon: 'bug', tone: 'primary' },
  fertiliser: { icon: 'flask', tone: 'warning' },
  anomaly: { icon: 'pulse', tone: 'danger' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;
