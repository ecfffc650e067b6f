import type { TokenPair } from '@plotling/core/contracts/auth';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStorage } from '../deviceServices';

const STORAGE_KEY = 'tokens';

/** The background task reads the tokens while the phone is locked. */
const STORAGE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const tokenStorage: TokenStorage = {
  async readTokens() {
    const json = await getItemAsync(STORAGE_KEY, STORAGE_OPTIONS);
    return json ? (JSON.parse(json) as TokenPair) : null;
  },
  writeTokens: (tokens) =>
    tokens
      ? setItemAsync(STORAGE_KEY, JSON.stringify(tokens), STORAGE_OPTIONS)
      : deleteItemAsync(STORAGE_KEY, STORAGE_OPTIONS),
};
