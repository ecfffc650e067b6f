export const STREAK_DAY_STYLES = {
  active: { icon: 'flame', tone: 'harvest' },
  frozen: { icon: 'shield-checkmark', tone: 'info' },
} as const;
