import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
  tokenPairSchema,
} from '@plotling/core/contracts/auth';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { SIGN_IN_ROUTE_CONFIG } from '../../http/rateLimits';
import { endSession, refreshSession, signInWithCode } from './sessionService';
import { sendSignInCode } from './signInCodeService';

export function registerAuthRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.post(
    '/auth/code',
    { config: SIGN_IN_ROUTE_CONFIG, schema: { body: codeRequestSchema } },
    async (request, reply) => {
      await sendSignInCode(request.body.email, dependencies);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: SIGN_IN_ROUTE_CONFIG,
      schema: { body: codeVerificationSchema, response: { 200: tokenPairSchema } },
    },
    (request) => signInWithCode(request.body, dependencies),
  );

  app.post(
    '/auth/refresh',
    { schema: { body: refreshRequestSchema, response: { 200: tokenPairSchema } } },
    (request) => refreshSession(request.body.refreshToken, dependencies),
  );

  app.post('/auth/sign-out', { schema: { body: refreshRequestSchema } }, async (request, reply) => {
    await endSession(request.body.refreshToken, dependencies);
    return reply.code(204).send();
  });
}
