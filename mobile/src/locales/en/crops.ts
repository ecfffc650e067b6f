// SCAFFOLD
export const crops = { title: 'crops' } as const;
