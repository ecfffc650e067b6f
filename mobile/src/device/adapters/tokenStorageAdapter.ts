import type { TokenPair } from '@plotling/core/contracts/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStorage } from '../deviceServices';

const TOKENS_KEY = 'tokens';

/** The iOS Keychain outlives an uninstall and AsyncStorage does not, so tokens without this key are a previous installation's. */
const INSTALLATION_MARKER_KEY = 'hasStoredTokens';

/** The background task reads the tokens while the phone is locked. A backup must not copy a session to a second phone. */
const STORAGE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deleteTokens(): Promise<void> {
  return deleteItemAsync(TOKENS_KEY, STORAGE_OPTIONS);
}

export const tokenStorage: TokenStorage = {
  async readTokens() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) await deleteTokens();
    const json = await getItemAsync(TOKENS_KEY, STORAGE_OPTIONS);
    return json ? (JSON.parse(json) as TokenPair) : null;
  },
  async writeTokens(tokens) {
    if (!tokens) return deleteTokens();
    await setItemAsync(TOKENS_KEY, JSON.stringify(tokens), STORAGE_OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
};
