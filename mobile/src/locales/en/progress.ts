// SCAFFOLD
export const progress = { title: 'progress' } as const;
