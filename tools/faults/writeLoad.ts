import { setTimeout } from 'node:timers/promises';
import { encodeRequest } from '@plotling/backend/test/routes/encodeRequest';
import type { Account } from '@plotling/backend/test/routes/sampleAccount';
import {
  buildSampleRequest,
  generateRecordIds,
  type RecordIds,
} from '@plotling/backend/test/routes/sampleRequests';
import { waitUntil } from './waitUntil';

const CLIENTS_PER_ACCOUNT = 2;
const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 50;
export const NO_RESPONSE = 'no response';

export type Gardener = Account & { ids: RecordIds };

/** Each client has one write in flight and repeats it until it succeeds, as the app's sync queue does. */
export class WriteLoad {
  readonly acknowledgedCareLogIds: string[] = [];
  readonly acknowledgedHarvestIds: string[] = [];
  /** Keyed by HTTP status or `NO_RESPONSE`. */
  readonly countByOutcome: Record<string, number> = {};
  private state: 'running' | 'draining' | 'aborted' = 'running';
  private activeClientCount = 0;

  constructor(private readonly apiUrl: string) {}

  /** Resolves to the outcome. */
  async sendRequest(
    { ids, headers }: Gardener,
    routeName: string,
    newIds = generateRecordIds(),
  ): Promise<string> {
    const parts = buildSampleRequest(routeName, ids, newIds);
    // The production entry uses the system clock, and refuses a log from the future.
    const body = parts.body && { ...parts.body, at: new Date().toISOString() };
    const { url, payload, ...options } = encodeRequest(routeName, { ...parts, body }, headers);
    try {
      const response = await fetch(this.apiUrl + url, {
        ...options,
        body: payload,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.arrayBuffer();
      return String(response.status);
    } catch {
      return NO_RESPONSE;
    }
  }

  private async sendUntilAcknowledged(
    gardener: Gardener,
    routeName: string,
    newIds: RecordIds,
  ): Promise<void> {
    while (this.state !== 'aborted') {
      const outcome = await this.sendRequest(gardener, routeName, newIds);
      this.countByOutcome[outcome] = (this.countByOutcome[outcome] ?? 0) + 1;
      if (outcome === '200') return;
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  private async runClient(gardener: Gardener): Promise<void> {
    this.activeClientCount += 1;
    while (this.state === 'running') {
      const newIds = generateRecordIds();
      await this.sendUntilAcknowledged(gardener, 'POST /care-logs', newIds);
      this.acknowledgedCareLogIds.push(newIds.careLog);
      await this.sendUntilAcknowledged(gardener, 'POST /harvests', newIds);
      this.acknowledgedHarvestIds.push(newIds.harvest);
      // A profile change enqueues a job, so each fault also interrupts the worker.
      await this.sendUntilAcknowledged(gardener, 'PATCH /me', newIds);
    }
    this.activeClientCount -= 1;
  }

  startClients(gardeners: Gardener[]): void {
    for (const gardener of gardeners) {
      for (let index = 0; index < CLIENTS_PER_ACCOUNT; index++) void this.runClient(gardener);
    }
  }

  waitForCareLogs(logCount: number): Promise<void> {
    const expectedCount = this.acknowledgedCareLogIds.length + logCount;
    return waitUntil(
      `${logCount} more care logs are acknowledged`,
      () => this.acknowledgedCareLogIds.length >= expectedCount,
    );
  }

  drainClients(): Promise<void> {
    this.state = 'draining';
    return waitUntil('every started write is acknowledged', () => this.activeClientCount === 0);
  }

  /** The lists of acknowledged ids are invalid afterwards. */
  abortClients(): void {
    this.state = 'aborted';
  }
}
