// SCAFFOLD
export const photos = { title: 'photos' } as const;
