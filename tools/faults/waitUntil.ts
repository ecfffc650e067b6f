import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

export async function waitUntil(
  description: string,
  isConditionMet: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (performance.now() > deadlineMs)
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
