import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSnapshot } from '../../api/snapshot';
import { useQueueWrite } from '../../hooks/useQueueWrite';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../hooks/useRuntime';
import { SheetStackContext } from '../../hooks/useSheetPresentation';
import { useCurrentRouteName } from '../../navigation/useCurrentRouteName';
import { CelebrationBanner } from './celebrations/CelebrationBanner';
import {
  describeCelebrations,
  findNextGroup,
  isJourneyBadge,
  type CelebrationGroup,
} from './celebrations/celebrationGroups';

const BANNER_DURATION_MS = 4000;

/** Shows each new badge, rank, finished mission and used Freeze once, as a banner that lets taps through. */
export function CelebrationHost(): ReactElement | null {
  const { playHaptic } = useServices();
  const queueWrite = useQueueWrite();
  const celebrations = useSnapshot((snapshot) => snapshot.celebrations);
  const [{ presentedId }] = useRequiredContext(SheetStackContext, 'SheetStackProvider');
  // A banner would cover the step's title and lesson, so it waits until the user leaves the step.
  const isInJourneyStep = useCurrentRouteName() === 'JourneyStep';
  const [visibleGroup, setVisibleGroup] = useState<CelebrationGroup>();
  // Without `shownIds`, a banner would repeat for as long as its acknowledgement cannot be stored.
  const [shownIds, setShownIds] = useState<string[]>([]);

  const nextGroup = findNextGroup(celebrations.filter(({ id }) => !shownIds.includes(id)));
  const isCoveredBySheet = presentedId !== null;
  if (nextGroup && !visibleGroup && !isCoveredBySheet && !isInJourneyStep) {
    setVisibleGroup(nextGroup);
    setShownIds([...shownIds, ...nextGroup.map(({ id }) => id)]);
  }

  useEffect(() => {
    if (!visibleGroup) return;
    const { eyebrow, title } = describeCelebrations(visibleGroup);
    AccessibilityInfo.announceForAccessibility(`${eyebrow}. ${title}`);
    playHaptic('success');
    for (const { id } of visibleGroup) void queueWrite({ type: 'acknowledgeCelebration', celebrationId: id });
    const timer = setTimeout(() => setVisibleGroup(undefined), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleGroup, playHaptic, queueWrite]);

  const journeyCelebrationId = celebrations.find(isJourneyBadge)?.id;
  useEffect(() => {
    if (journeyCelebrationId)
      void queueWrite({ type: 'acknowledgeCelebration', celebrationId: journeyCelebrationId });
  }, [journeyCelebrationId, queueWrite]);

  return visibleGroup ? <CelebrationBanner key={visibleGroup[0].id} group={visibleGroup} /> : null;
}
