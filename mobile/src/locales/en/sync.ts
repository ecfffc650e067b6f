// SCAFFOLD
export const sync = { title: 'sync' } as const;
