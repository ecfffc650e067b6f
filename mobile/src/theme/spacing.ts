export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type SpacingName = keyof typeof spacing;

export const SCREEN_MARGIN = spacing.lg;

export const sizes = {
  touchTarget: 44,
  control: 52,
  tile: 44,
  iconSmall: 16,
  icon: 22,
  iconLarge: 32,
  progressBar: 8,
} as const;
