import type { GoalType, MissionPeriod } from '../contracts/missions';
import type { Quarter } from './calendarPeriods';

export interface Mission {
  id: string;
  title: string;
  tip: string;
  goalType: GoalType;
  /** The number of different days that need a record of `goalType`. */
  target: number;
  /** Makes `target` count ISO weeks. */
  countsWeeks?: true;
  xp: number;
  /** What the garden must have for the mission to be offered. */
  requirement?: 'bed' | 'growingPlant' | 'harvestWindow' | 'growthMonitoring';
  /** Defaults to the whole year. */
  quarters?: readonly Quarter[];
}

const GROWING_QUARTERS = ['spring', 'summer', 'autumn'] as const;

/** In rotation order. */
const WEEKLY_MISSIONS: readonly Mission[] = [
  {
    id: 'steady-watering',
    title: 'Water on 3 days',
    tip: 'A deep soak now and then beats a daily sprinkle.',
    goalType: 'water',
    target: 3,
    xp: 40,
    requirement: 'growingPlant',
    quarters: GROWING_QUARTERS,
  },
  {
    id: 'three-check-ins',
    title: 'Check in on 3 days',
    tip: 'A quick look at Today keeps you ahead of the weather.',
    goalType: 'checkIn',
    target: 3,
    xp: 25,
  },
  {
    id: 'pest-rounds',
    title: 'Look for pests on 3 days',
    tip: 'Turn a few leaves over. Most pests hide underneath.',
    goalType: 'pestCheck',
    target: 3,
    xp: 40,
    requirement: 'growingPlant',
    quarters: GROWING_QUARTERS,
  },
  {
    id: 'regular-picking',
    title: 'Harvest on 3 days',
    tip: 'Picking little and often keeps many crops producing.',
    goalType: 'harvest',
    target: 3,
    xp: 60,
    requirement: 'harvestWindow',
  },
  {
    id: 'four-active-days',
    title: 'Drop by on 4 days',
    tip: 'A check-in or any care log counts.',
    goalType: 'activeDay',
    target: 4,
    xp: 30,
  },
  {
    id: 'garden-notes',
    title: 'Write a note on 3 days',
    tip: 'Add what you noticed to a care log. It helps next year.',
    goalType: 'note',
    target: 3,
    xp: 40,
    requirement: 'growingPlant',
  },
  {
    id: 'regular-care',
    title: 'Log care on 4 days',
    tip: 'Any kind of care counts.',
    goalType: 'anyCare',
    target: 4,
    xp: 50,
    requirement: 'growingPlant',
    quarters: GROWING_QUARTERS,
  },
  {
    id: 'five-check-ins',
    title: 'Check in on 5 days',
    tip: 'Tie it to something you do anyway, like morning tea.',
    goalType: 'checkIn',
    target: 5,
    xp: 40,
  },
  {
    id: 'odd-jobs',
    title: 'Do an odd job on 3 days',
    tip: 'Weed or tidy, then log it as other care.',
    goalType: 'other',
    target: 3,
    xp: 40,
    requirement: 'bed',
    quarters: GROWING_QUARTERS,
  },
  {
    id: 'summer-watering',
    title: 'Water on 4 days',
    tip: 'Water early, before the sun dries the soil.',
    goalType: 'water',
    target: 4,
    xp: 50,
    requirement: 'growingPlant',
    quarters: ['summer'],
  },
  {
    id: 'single-plant-care',
    title: 'Tend a plant on 3 days',
    tip: 'Open any plant in your garden and log care just for it.',
    goalType: 'plantCare',
    target: 3,
    xp: 40,
    requirement: 'growingPlant',
  },
  {
    id: 'weigh-ins',
    title: 'Weigh a harvest on 3 days',
    tip: 'Kitchen scales are all you need.',
    goalType: 'weighedHarvest',
    target: 3,
    xp: 60,
    requirement: 'harvestWindow',
  },
  {
    id: 'seven-active-days',
    title: 'Drop by every day',
    tip: 'A check-in or any care log counts.',
    goalType: 'activeDay',
    target: 7,
    xp: 70,
  },
];

/** Within each quarter, in order of preference. */
const SEASONAL_CHALLENGES: readonly Mission[] = [
  {
    id: 'spring-watering',
    title: 'Water on 15 days this spring',
    tip: 'Young roots are shallow and dry out fast.',
    goalType: 'water',
    target: 15,
    xp: 150,
    requirement: 'growingPlant',
    quarters: ['spring'],
  },
  {
    id: 'spring-pest-checks',
    title: 'Do 4 weekly pest checks',
    tip: 'Slugs and aphids love soft new growth.',
    goalType: 'pestCheck',
    target: 4,
    countsWeeks: true,
    xp: 120,
    requirement: 'growingPlant',
    quarters: ['spring'],
  },
  {
    id: 'spring-active-days',
    title: 'Drop by on 14 days this spring',
    tip: 'Sowing windows open quickly now.',
    goalType: 'activeDay',
    target: 14,
    xp: 100,
    quarters: ['spring'],
  },
  {
    id: 'summer-harvests',
    title: 'Harvest on 10 days this summer',
    tip: 'Pick in the cool of the morning for the best flavour.',
    goalType: 'harvest',
    target: 10,
    xp: 200,
    requirement: 'harvestWindow',
    quarters: ['summer'],
  },
  {
    id: 'summer-photos',
    title: 'Take 6 weeks of photos',
    tip: 'Stand in the same spot each week to see the change.',
    goalType: 'photo',
    target: 6,
    countsWeeks: true,
    xp: 150,
    requirement: 'growthMonitoring',
    quarters: ['summer'],
  },
  {
    id: 'summer-feeds',
    title: 'Feed in 3 different weeks',
    tip: 'Fruiting crops are hungriest once they flower.',
    goalType: 'feed',
    target: 3,
    countsWeeks: true,
    xp: 120,
    requirement: 'growingPlant',
    quarters: ['summer'],
  },
  {
    id: 'summer-active-days',
    title: 'Drop by on 21 days this summer',
    tip: 'Beds dry out fast in the heat.',
    goalType: 'activeDay',
    target: 21,
    xp: 120,
    quarters: ['summer'],
  },
  {
    id: 'autumn-harvests',
    title: 'Harvest on 6 days this autumn',
    tip: 'Bring tender crops in before the first frost.',
    goalType: 'harvest',
    target: 6,
    xp: 150,
    requirement: 'harvestWindow',
    quarters: ['autumn'],
  },
  {
    id: 'autumn-odd-jobs',
    title: 'Tidy up on 5 days this autumn',
    tip: 'Clear or mulch, then log it as other care.',
    goalType: 'other',
    target: 5,
    xp: 120,
    requirement: 'bed',
    quarters: ['autumn'],
  },
  {
    id: 'autumn-active-days',
    title: 'Drop by on 14 days this autumn',
    tip: 'Keep an eye on the night-time lows.',
    goalType: 'activeDay',
    target: 14,
    xp: 100,
    quarters: ['autumn'],
  },
  {
    id: 'winter-care',
    title: 'Log care in 5 different weeks',
    tip: 'Winter crops grow slowly, but still like a visit.',
    goalType: 'anyCare',
    target: 5,
    countsWeeks: true,
    xp: 120,
    requirement: 'growingPlant',
    quarters: ['winter'],
  },
  {
    id: 'winter-check-ins',
    title: 'Check in on 14 days this winter',
    tip: 'Browse the calendar and dream up your spring bed.',
    goalType: 'checkIn',
    target: 14,
    xp: 100,
    quarters: ['winter'],
  },
];

export const MISSIONS: Record<MissionPeriod, readonly Mission[]> = {
  weekly: WEEKLY_MISSIONS,
  seasonal: SEASONAL_CHALLENGES,
};
