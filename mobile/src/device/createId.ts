import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Hermes has no global `crypto`, so the random bytes come from expo-crypto. */
export function createId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
