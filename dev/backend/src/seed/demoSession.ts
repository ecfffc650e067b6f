import { randomUUID } from 'node:crypto';
import { createApp } from '@plotling/backend/app';
import type { Dependencies } from '@plotling/backend/dependencies';
import { signAccessToken } from '@plotling/backend/modules/auth/accessToken';
import { findOrCreateUser } from '@plotling/backend/modules/users/userCreationService';
import { getZonedInstant } from '@plotling/backend/time/timeZones';
import type { Instant, LocalDate } from '@plotling/core/dates/localDate';

const ACTIVITY_HOUR = 9;

/** Calls the real API as one user on a simulated date, so the seed obeys every product rule. */
export interface DemoSession {
  userId: string;
  date: LocalDate;
  /** The score that the next weekly photo receives. */
  photoScore: number;
  /** Returns the current simulated instant with the user's UTC offset. */
  getInstant: () => Instant;
  sendRequest: <Body>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    url: string,
    payload?: object,
  ) => Promise<Body>;
}

function formatUtcOffset(instant: Date, timeZone: string): string {
  const text = instant.toLocaleString('en', { timeZone, timeZoneName: 'longOffset' });
  return /[+-]\d\d:\d\d$/.exec(text)?.[0] ?? 'Z';
}

/** The account gets a random address, so an interrupted seed leaves no half-filled demo account. */
export async function startDemoSession(
  baseDependencies: Dependencies,
  firstDate: LocalDate,
  timeZone: string,
): Promise<DemoSession> {
  const state = { date: firstDate, photoScore: 0 };
  // An early run must not date today's records in the future.
  const clock = {
    getNow: (): Date =>
      new Date(
        Math.min(
          getZonedInstant(state.date, ACTIVITY_HOUR, timeZone).getTime(),
          baseDependencies.clock.getNow().getTime(),
        ),
      ),
  };
  const dependencies: Dependencies = {
    ...baseDependencies,
    clock,
    // The demo photos are drawings, which the real analysis would refuse.
    aiProvider: {
      ...baseDependencies.aiProvider,
      analysePlantPhoto: async () => ({
        isUsable: true,
        score: state.photoScore,
        findings: [],
        leafCover: 0.5,
      }),
    },
  };
  const app = createApp(dependencies);
  const { id: userId } = await findOrCreateUser(`${randomUUID()}@plotling.test`, dependencies);

  const sendRequest: DemoSession['sendRequest'] = async (method, url, payload) => {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${await signAccessToken(userId, dependencies)}` },
    });
    if (response.statusCode >= 300)
      throw new Error(`${method} ${url} on ${state.date} returned ${response.statusCode}: ${response.body}`);
    return JSON.parse(response.body || 'null');
  };

  const getInstant = (): Instant =>
    `${state.date}T0${ACTIVITY_HOUR}:00:00${formatUtcOffset(clock.getNow(), timeZone)}`;
  return Object.assign(state, { userId, getInstant, sendRequest });
}
