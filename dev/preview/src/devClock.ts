import type { Clock } from '@plotling/mobile/device/deviceServices';
import { API_URL } from './apiUrl';

const POLL_INTERVAL_MS = 2000;
const OFFSET_STORAGE_KEY = 'preview:clockOffsetMs';

export const devClock: Clock = {
  getNow: () => new Date(Date.now() + Number(localStorage.getItem(OFFSET_STORAGE_KEY))),
};

async function readBackendClock(): Promise<void> {
  try {
    const response = await fetch(`${API_URL}/dev/clock`, {
      signal: AbortSignal.timeout(POLL_INTERVAL_MS * 5),
    });
    const { now } = (await response.json()) as { now: string };
    localStorage.setItem(OFFSET_STORAGE_KEY, String(Date.parse(now) - Date.now()));
  } catch {
    // Offline, the clock keeps its stored offset.
  }
}

/** Keeps `devClock` equal to the dev backend's clock. Resolves after the first reading. */
export function followDevClock(): Promise<void> {
  setInterval(() => void readBackendClock(), POLL_INTERVAL_MS);
  return readBackendClock();
}
