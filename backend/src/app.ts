import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import type { HttpServer } from './http/httpServer';
import { registerOpenApi } from './http/openApi';
import { registerRoutes } from './routes';

/** The only pages are those of the support inbox, which use no script. */
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    imgSrc: ["'self'"],
    fontSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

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
  app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  app.register(rateLimit, { global: false });
  registerOpenApi(app, dependencies.config);
  app.register(async (scope) => registerRoutes(scope, dependencies));
  return app;
}
