export const radii = { small: 8, control: 14, card: 16, tabBar: 22, sheet: 28, round: 999 } as const;
