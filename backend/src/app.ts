import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies';
import { compileSerializer } from './http/compileSerializer';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import type { HttpServer } from './http/httpServer';
import { registerOpenApi } from './http/openApi';
import { registerRoutes } from './routes';

/** The largest valid body, a routine of 300 tasks, has about 40 kB. Uploads have a limit of their own. */
const MAXIMUM_BODY_BYTES = 128 * 1024;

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
    bodyLimit: MAXIMUM_BODY_BYTES,
    trustProxy: dependencies.config.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  // Otherwise a phone's HTTP cache keeps account data after sign-out. A route can set another value.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  app.register(rateLimit, { global: false });
  registerOpenApi(app, dependencies.config);
  app.register(async (scope) => registerRoutes(scope, dependencies));
  return app;
}
