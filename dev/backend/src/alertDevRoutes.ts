import { setTimeout } from 'node:timers/promises';
import type { Database } from '@plotling/backend/database/connection';
import { forecasts } from '@plotling/backend/database/schema/alerts';
import type { Dependencies } from '@plotling/backend/dependencies';
import { requireRecord } from '@plotling/backend/http/apiError';
import type { HttpServer } from '@plotling/backend/http/httpServer';
import { runAlerts } from '@plotling/backend/modules/alerts/alertJobs';
import { refreshForecasts } from '@plotling/backend/modules/forecasts/refreshForecasts';
import { findUserByEmail } from '@plotling/backend/modules/users/userRepository';
import { codeRequestSchema } from '@plotling/core/contracts/auth';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { FakePushSender } from './fakePushSender';
import type { ForecastServer } from './forecastServer';

const JOB_POLL_INTERVAL_MS = 20;

const dailyValuesSchema = z.array(z.number().nullable()).default([]);
const forecastBodySchema = z.object({
  dailyMinTemperatureC: dailyValuesSchema,
  dailyRainMm: dailyValuesSchema,
  isFailing: z.boolean().default(false),
});

/** Ignores older locks, which a killed process may have left. */
async function waitForRunningJobs(database: Database): Promise<void> {
  const runningJobs = sql`select from graphile_worker.jobs where locked_at > now() - interval '10 seconds'`;
  while ((await database.execute(runningJobs)).rowCount) await setTimeout(JOB_POLL_INTERVAL_MS);
}

async function replaceCachedForecasts(dependencies: Dependencies): Promise<void> {
  // A running job may still store a forecast from before the change.
  await waitForRunningJobs(dependencies.database);
  await dependencies.database.delete(forecasts);
  await refreshForecasts(dependencies);
}

export function registerAlertDevRoutes(
  app: HttpServer,
  dependencies: Dependencies,
  { forecastServer, fakePushSender }: { forecastServer: ForecastServer; fakePushSender: FakePushSender },
): void {
  app.put('/dev/forecast', { schema: { body: forecastBodySchema } }, async ({ body }) => {
    forecastServer.setScenario(body.isFailing ? 'failing' : body);
    await replaceCachedForecasts(dependencies);
    return body;
  });

  app.delete('/dev/forecast', async (_request, reply) => {
    forecastServer.setScenario('seasonal');
    await replaceCachedForecasts(dependencies);
    return reply.code(204).send();
  });

  // Moving the clock makes cached forecasts stale, and the schedule follows the system clock.
  app.addHook('onSend', async ({ method, url }) => {
    if (method === 'PUT' && url === '/dev/clock') await refreshForecasts(dependencies);
  });

  app.post('/dev/jobs/alerts', async () => {
    await runAlerts(dependencies);
    return { finishedAt: dependencies.clock.getNow() };
  });

  app.get('/dev/pushes', { schema: { querystring: codeRequestSchema } }, async ({ query: { email } }) => {
    const user = requireRecord(await findUserByEmail(dependencies.database, email), 'User', email);
    return fakePushSender.getPushes(user.id);
  });
}
