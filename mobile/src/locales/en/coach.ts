// SCAFFOLD
export const coach = { title: 'coach' } as const;
