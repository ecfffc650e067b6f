import type { TokenStorage } from '@plotling/mobile/device/deviceServices';

const STORAGE_KEY = 'preview:tokens';

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  writeTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
};
