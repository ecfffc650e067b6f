// SCAFFOLD
export const planner = { title: 'planner' } as const;
