import type { Logger } from 'pino';
import { createAiProvider } from './adapters/ai/createAiProvider';
import type { AiProvider } from './adapters/ai/aiProvider';
import { createForecastClient, type ForecastClient } from './adapters/forecast/forecastClient';
import { createMailer, type Mailer } from './adapters/mail/mailer';
import { createMediaStore, type MediaStore } from './adapters/media/mediaStore';
import { createPushSender, type PushSender } from './adapters/push/pushSender';
import type { Config } from './config';
import { connectDatabase, type DatabasePool } from './database/connection';
import { createLogger } from './logger';
import { systemClock, type Clock } from './time/clock';

export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  database: DatabasePool;
  mailer: Mailer;
  mediaStore: MediaStore;
  forecastClient: ForecastClient;
  pushSender: PushSender;
  aiProvider: AiProvider;
}

export function createDependencies(config: Config, clock: Clock = systemClock): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const database = connectDatabase(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    clock,
    database,
    mailer: createMailer(config),
    mediaStore: createMediaStore(config.MEDIA_DIRECTORY),
    forecastClient: createForecastClient(config.FORECAST_URL),
    pushSender: createPushSender(database, clock),
    aiProvider: createAiProvider(config),
  };
}
