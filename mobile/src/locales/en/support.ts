// SCAFFOLD
export const support = { title: 'support' } as const;
