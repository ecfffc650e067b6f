import { getCrop } from '@plotling/core/catalogue/crops';
import type { Snapshot } from '@plotling/core/contracts/snapshot';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../api/snapshot';
import type { Tone } from '../../theme/colors';
import { EVENT_STYLES } from '../../theme/eventStyles';
import type { IconName } from '../ui/Icon';

const GARDEN_SUGGESTIONS = [
  { name: 'watering', ...EVENT_STYLES.water },
  { name: 'planting', icon: 'calendar', tone: 'primary' },
  { name: 'harvest', ...EVENT_STYLES.harvest },
  { name: 'companions', ...EVENT_STYLES.other },
  { name: 'feeding', ...EVENT_STYLES.feed },
  { name: 'frost', ...EVENT_STYLES.frost },
  { name: 'pests', ...EVENT_STYLES.pest },
] as const;

const STARTER_SUGGESTIONS = [
  { name: 'planting', icon: 'calendar', tone: 'primary' },
  { name: 'easyCrops', ...EVENT_STYLES.harvest },
  { name: 'sun', icon: 'sunny', tone: 'warning' },
  { name: 'soil', ...EVENT_STYLES.other },
  { name: 'frost', ...EVENT_STYLES.frost },
] as const;

function selectGrowingCropId({ beds }: Snapshot): string | undefined {
  return beds.flatMap(({ plants }) => plants).find(({ status }) => status === 'growing')?.cropId;
}

/** Returns questions that suit the user's garden, most useful first. */
export function useSuggestions(): { question: string; icon: IconName; tone: Tone }[] {
  const { t } = useTranslation('coach');
  const cropId = useSnapshot(selectGrowingCropId);
  const crop = cropId ? getCrop(cropId).pluralName : '';
  return (cropId ? GARDEN_SUGGESTIONS : STARTER_SUGGESTIONS).map(({ name, icon, tone }) => ({
    question: t(`suggestions.${name}`, { crop }),
    icon,
    tone,
  }));
}
