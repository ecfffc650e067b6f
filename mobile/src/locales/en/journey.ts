// SCAFFOLD
export const journey = { title: 'journey' } as const;
