import { fileURLToPath } from 'node:url';

// src/ and the built dist/ have the same depth, so these paths hold in both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
