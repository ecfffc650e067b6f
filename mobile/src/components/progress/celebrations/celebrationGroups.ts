import type { Celebration } from '@plotling/core/contracts/celebrations';
import { formatWeekday } from '@plotling/core/dates/formatDate';
import { getRank } from '@plotling/core/progress/ranks';
import { formatList } from '@plotling/core/text/formatList';
import { getFixedT } from 'i18next';
import { JOURNEY_BADGE_ID } from '../../journey/stepStyles';

const MAXIMUM_BADGE_NAME_COUNT = 3;

/** The celebrations that share one banner. */
export type CelebrationGroup = [Celebration, ...Celebration[]];

/** The journey's last step celebrates this badge itself. */
export function isJourneyBadge(celebration: Celebration): boolean {
  return celebration.type === 'badge' && celebration.badgeId === JOURNEY_BADGE_ID;
}

/** Returns the oldest celebration that has a banner. A badge takes every other pending badge with it. */
export function findNextGroup(celebrations: Celebration[]): CelebrationGroup | undefined {
  const [oldest, ...others] = celebrations.filter(
    (celebration) => celebration.type !== 'rankCard' && !isJourneyBadge(celebration),
  );
  if (!oldest) return undefined;
  return oldest.type === 'badge' ? [oldest, ...others.filter(({ type }) => type === 'badge')] : [oldest];
}

export function describeCelebrations(group: CelebrationGroup): { eyebrow: string; title: string } {
  const t = getFixedT(null, 'progress', 'celebrations');
  const [celebration] = group;
  switch (celebration.type) {
    case 'badge': {
      const names = group
        .flatMap((member) => (member.type === 'badge' ? [member.name] : []))
        .slice(0, MAXIMUM_BADGE_NAME_COUNT);
      if (group.length > names.length) names.push(t('moreBadges', { count: group.length - names.length }));
      return { eyebrow: t('badge', { count: group.length }), title: formatList(names) };
    }
    case 'rank':
    case 'rankCard':
      return { eyebrow: t('rank'), title: getRank(celebration.rank).name };
    case 'freeze':
      return {
        eyebrow: t('freeze'),
        title: t('freezeTitle', { weekday: formatWeekday(celebration.frozenOn) }),
      };
    case 'mission':
      return { eyebrow: t('mission', { xp: celebration.xp }), title: celebration.title };
  }
}
