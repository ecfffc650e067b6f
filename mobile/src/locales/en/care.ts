// SCAFFOLD
export const care = { title: 'care' } as const;
