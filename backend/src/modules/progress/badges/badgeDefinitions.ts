// These are not in core, because the app bundles core and must not hold the text of Secret badges.
import type { Badge } from '@plotling/core/contracts/badges';
import type { Feature } from '@plotling/core/tiers/tiers';
import type { MetricName } from './metrics';

interface BadgeRule {
  /** Also the name of the badge's drawing in the app. */
  id: string;
  name: string;
  /** `{weight}` stands for `target` in the user's units. */
  rule: string;
  /** The badge is earned when `metric` reaches `target`. */
  metric: MetricName;
  /** Defaults to 1. */
  target?: number;
  feature?: Feature;
}

type BadgeDefinition = BadgeRule & Pick<Badge, 'tier' | 'target'>;

const COMMON_RULES: BadgeRule[] = [
  { id: 'sun-seeker', name: 'Sun seeker', rule: 'Find a spot for your garden.', metric: 'hasSpot' },
  { id: 'first-bed', name: 'Bed maker', rule: 'Design your first bed.', metric: 'hasBed' },
  {
    id: 'matchmaker',
    name: 'Matchmaker',
    rule: 'Put two companion crops side by side.',
    metric: 'hasCompanionPair',
  },
  { id: 'first-planting', name: 'Dug in', rule: 'Put a plant in the ground.', metric: 'growingCropCount' },
  { id: 'first-routine', name: 'In rhythm', rule: 'Set up a care routine.', metric: 'hasRoutine' },
  { id: 'first-water', name: 'First drink', rule: 'Log your first watering.', metric: 'waterCount' },
  { id: 'first-harvest', name: 'First pick', rule: 'Log your first harvest.', metric: 'harvestCount' },
  {
    id: 'journey-complete',
    name: 'Plot to plate',
    rule: 'Finish all seven steps of the journey.',
    metric: 'hasCompletedJourney',
  },
  { id: 'full-week', name: 'Full week', rule: 'Reach a 7-day streak.', metric: 'streak', target: 7 },
  { id: 'regular', name: 'Regular', rule: 'Check in on 10 days.', metric: 'checkInCount', target: 10 },
  { id: 'well-fed', name: 'Well fed', rule: 'Feed your plants 3 times.', metric: 'feedCount', target: 3 },
  { id: 'bug-patrol', name: 'Bug patrol', rule: 'Log 5 pest checks.', metric: 'pestCheckCount', target: 5 },
  { id: 'rainmaker', name: 'Rainmaker', rule: 'Water 25 times.', metric: 'waterCount', target: 25 },
  { id: 'diarist', name: 'Diarist', rule: 'Add a note to 5 care logs.', metric: 'noteCount', target: 5 },
  { id: 'curious-mind', name: 'Curious mind', rule: 'Ask the coach a question.', metric: 'questionCount' },
  {
    id: 'herb-corner',
    name: 'Herb corner',
    rule: 'Grow 3 different herbs at once.',
    metric: 'growingHerbCount',
    target: 3,
  },
  {
    id: 'full-basket',
    name: 'Full basket',
    rule: 'Harvest {weight} in total.',
    metric: 'harvestWeightG',
    target: 1000,
  },
  {
    id: 'first-photo',
    name: 'Say cheese',
    rule: 'Take your first weekly photo.',
    metric: 'plantPhotoCount',
    feature: 'growthMonitoring',
  },
];

const RARE_RULES: BadgeRule[] = [
  { id: 'evergreen', name: 'Evergreen', rule: 'Reach a 30-day streak.', metric: 'streak', target: 30 },
  { id: 'deep-roots', name: 'Deep roots', rule: 'Reach a 100-day streak.', metric: 'streak', target: 100 },
  { id: 'devoted', name: 'Devoted', rule: 'Log care 200 times.', metric: 'careLogCount', target: 200 },
  { id: 'busy-bee', name: 'Busy bee', rule: 'Log 25 harvests.', metric: 'harvestCount', target: 25 },
  {
    id: 'bumper-crop',
    name: 'Bumper crop',
    rule: 'Harvest {weight} in total.',
    metric: 'harvestWeightG',
    target: 10_000,
  },
  {
    id: 'rainbow',
    name: 'Rainbow',
    rule: 'Harvest 5 different crops.',
    metric: 'harvestedCropCount',
    target: 5,
  },
  {
    id: 'patchwork',
    name: 'Patchwork',
    rule: 'Grow 8 different crops at once.',
    metric: 'growingCropCount',
    target: 8,
  },
  {
    id: 'frost-guard',
    name: 'Frost guard',
    rule: 'Cover your plants after a frost alert.',
    metric: 'hasConfirmedFrost',
    feature: 'frostAlerts',
  },
  {
    id: 'time-lapse',
    name: 'Time-lapse',
    rule: 'Photograph one plant in 4 different weeks.',
    metric: 'plantPhotoCount',
    target: 4,
    feature: 'growthMonitoring',
  },
  {
    id: 'thriving',
    name: 'Thriving',
    rule: 'Get a health score of 90 or more.',
    metric: 'hasHighScore',
    feature: 'growthMonitoring',
  },
  { id: 'full-circle', name: 'Full circle', rule: 'Start your second season.', metric: 'hasSecondSeason' },
  { id: 'best-in-show', name: 'Best in show', rule: 'Reach the highest rank.', metric: 'rank', target: 10 },
];

const SECRET_RULES: BadgeRule[] = [
  { id: 'night-owl', name: 'Night owl', rule: 'Log care between 10 pm and 4 am.', metric: 'hasNightCare' },
  { id: 'early-bird', name: 'Early bird', rule: 'Log care between 4 and 6 am.', metric: 'hasDawnCare' },
  { id: 'whopper', name: 'Whopper', rule: 'Pick one giant that tips the scales.', metric: 'hasHeavyItem' },
  { id: 'cold-hands', name: 'Cold hands', rule: 'Harvest something in winter.', metric: 'hasWinterHarvest' },
  { id: 'pizza-night', name: 'Pizza night', rule: 'Grow tomato, basil and pepper.', metric: 'hasPizzaCrops' },
  {
    id: 'comeback',
    name: 'Comeback',
    rule: 'Nurse a plant back by 15 health points.',
    metric: 'hasRecoveredPlant',
    feature: 'growthMonitoring',
  },
];

function defineBadges(tier: Badge['tier'], rules: BadgeRule[]): BadgeDefinition[] {
  return rules.map((rule) => ({ tier, target: 1, ...rule }));
}

export const BADGES: readonly BadgeDefinition[] = [
  ...defineBadges('common', COMMON_RULES),
  ...defineBadges('rare', RARE_RULES),
  ...defineBadges('secret', SECRET_RULES),
];
