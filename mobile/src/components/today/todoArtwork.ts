import type { CareTodo, ChoreTodo, ClearingTodo } from '@plotling/core/care/todo';
import type { ChoreId } from '@plotling/core/contracts/care';
import type { Tone } from '../../theme/colors';
import { EVENT_STYLES } from '../../theme/eventStyles';
import type { SpotName } from '../illustrations/SpotIllustration';
import type { IconName } from '../ui/Icon';

interface TodoArtwork {
  icon: IconName;
  tone: Tone;
  illustration: SpotName;
}

const ARTWORK: Record<CareTodo['type'] | ChoreId, TodoArtwork> = {
  water: { ...EVENT_STYLES.water, illustration: 'technique-water' },
  feed: { ...EVENT_STYLES.feed, illustration: 'technique-feed' },
  pestCheck: { ...EVENT_STYLES.pestCheck, illustration: 'technique-pest-check' },
  gatherSupplies: { icon: 'bag-handle', tone: 'harvest', illustration: 'step-choose' },
  sowIndoors: { icon: 'home', tone: 'info', illustration: 'technique-sow-indoors' },
  prepareSoil: { icon: 'layers', tone: 'warning', illustration: 'technique-soil' },
  hardenOff: { icon: 'partly-sunny', tone: 'warning', illustration: 'technique-harden-off' },
  clearPlants: { icon: 'cut', tone: 'warning', illustration: 'empty-bed' },
  mulchBeds: { icon: 'leaf', tone: 'warning', illustration: 'technique-mulch' },
  cleanTools: { icon: 'sparkles', tone: 'info', illustration: 'winter-rest' },
  planRotation: { icon: 'grid', tone: 'primary', illustration: 'technique-rotation' },
  checkSeeds: { icon: 'file-tray-full', tone: 'harvest', illustration: 'technique-seed' },
  checkFrames: { icon: 'hammer', tone: 'warning', illustration: 'technique-support' },
};

export function getTodoArtwork(todo: CareTodo | ChoreTodo | ClearingTodo): TodoArtwork {
  if (todo.kind === 'clearing') return ARTWORK.clearPlants;
  return ARTWORK[todo.kind === 'care' ? todo.type : todo.choreId];
}
