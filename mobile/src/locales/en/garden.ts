// SCAFFOLD
export const garden = { title: 'garden' } as const;
