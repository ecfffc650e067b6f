import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import type { HttpServer } from './http/httpServer';
import { registerRoutes } from './routes';

export function createApp(dependencies: Dependencies): HttpServer {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    trustProxy: dependencies.config.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.register(helmet);
  app.register(rateLimit, { global: false });
  app.register(async (scope) => registerRoutes(scope, dependencies));
  return app;
}
