import cors from '@fastify/cors';
import type { PushSender } from '@plotling/backend/adapters/push/pushSender';
import { createApp } from '@plotling/backend/app';
import { parseConfig } from '@plotling/backend/config';
import { migrateDatabase } from '@plotling/backend/database/migrate';
import { createDependencies, type Dependencies } from '@plotling/backend/dependencies';
import { startWorker } from '@plotling/backend/jobs/worker';
import { createDevClock } from './devClock';
import { registerDevRoutes } from './devRoutes';
import { registerAlertDevRoutes } from './alertDevRoutes';
import { createFakePushSender } from './fakePushSender';
import { startForecastServer } from './forecastServer';
import { startOidcServer } from './oidcServer';
import { startSmtpSink } from './smtpSink';

const PREVIEW_URL = 'http://localhost:8081/';

const DEV_ENVIRONMENT = {
  JWT_SECRET: 'development-secret-with-32-characters',
  SUPPORT_AGENT_EMAILS: 'agent@plotling.test',
  LOG_LEVEL: 'warn',
};

interface DevBackendOptions {
  /** Needs `DATABASE_URL`, `MEDIA_DIRECTORY` and `PORT`. Any other variable overrides its stand-in. */
  environment: Record<string, string | undefined>;
  onCodeReceived?: (email: string, code: string) => void;
  /** Runs after the migrations and before the server listens. */
  prepareData?: (dependencies: Dependencies) => Promise<void>;
}

interface DevBackend {
  url: string;
  dependencies: Dependencies;
  stopBackend: () => Promise<void>;
}

function combinePushSenders(senders: PushSender[]): PushSender {
  return {
    async send(...message) {
      for (const sender of senders) await sender.send(...message);
    },
  };
}

/** Runs the production API and worker against local stand-ins, and adds the /dev routes. */
export async function startDevBackend({
  environment,
  onCodeReceived,
  prepareData,
}: DevBackendOptions): Promise<DevBackend> {
  const url = environment.PUBLIC_URL ?? `http://localhost:${environment.PORT}`;
  const clock = createDevClock();
  const [smtpSink, forecastServer, oidcServer] = await Promise.all([
    startSmtpSink(onCodeReceived),
    startForecastServer(clock),
    startOidcServer(clock, environment.HOST),
  ]);
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    SMTP_URL: smtpSink.url,
    FORECAST_URL: forecastServer.url,
    PUBLIC_URL: url,
    // `npm run dev:phone` sets PUBLIC_URL, and needs the default: the app's scheme.
    APP_REDIRECT_URL: environment.PUBLIC_URL ? undefined : PREVIEW_URL,
    ...oidcServer.environment,
    ...environment,
  });
  const fakePushSender = createFakePushSender();
  const dependencies = createDependencies(config, clock);
  dependencies.pushSender = combinePushSenders([dependencies.pushSender, fakePushSender]);

  await migrateDatabase(dependencies);
  await prepareData?.(dependencies);
  const worker = await startWorker(dependencies);
  const app = createApp(dependencies);
  await app.register(cors, {
    origin: true,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
  // Authentication fails before the CORS hook runs, and a browser hides a 401 that lacks this header.
  app.addHook('onError', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*');
  });
  // This header would detach the sign-in popup from the preview that opened it.
  app.addHook('onRequest', async (_request, reply) => reply.raw.removeHeader('cross-origin-opener-policy'));
  registerDevRoutes(app, dependencies, { clock, smtpSink });
  registerAlertDevRoutes(app, dependencies, { forecastServer, fakePushSender });
  await app.listen({ host: config.HOST, port: config.PORT });

  async function stopBackend(): Promise<void> {
    await worker.stop();
    app.server.closeAllConnections();
    await Promise.all([
      app.close(),
      smtpSink.stopServer(),
      forecastServer.stopServer(),
      oidcServer.stopServer(),
    ]);
    await dependencies.database.$client.end();
  }
  return { url, dependencies, stopBackend };
}
