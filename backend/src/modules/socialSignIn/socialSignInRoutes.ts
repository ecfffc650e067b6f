import formBody from '@fastify/formbody';
import { tokenPairSchema } from '@plotling/core/contracts/auth';
import {
  authorizationGrantSchema,
  authorizationSettingsSchema,
  socialProviderIdSchema,
} from '@plotling/core/contracts/socialSignIn';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { SIGN_IN_ROUTE_CONFIG } from '../../http/rateLimits';
import { listConfiguredProviders } from './socialProviders';
import { getAuthorizationSettings, signInWithProvider } from './socialSignInService';

const providerParamsSchema = z.object({ providerId: socialProviderIdSchema });
const callbackValueSchema = z.string().max(2048).optional();
const callbackSchema = z.object({
  code: callbackValueSchema,
  state: callbackValueSchema,
  error: callbackValueSchema,
});

/** Google redirects to the callback, and Apple posts a form to it. No request value chooses the relay's target. */
function registerCallbackRoutes(scope: HttpServer, { config }: Dependencies): void {
  function relayToApp(result: z.infer<typeof callbackSchema>, reply: FastifyReply): FastifyReply {
    return reply.redirect(`${config.APP_REDIRECT_URL}?${new URLSearchParams(result)}`, 303);
  }

  scope.register(formBody);
  scope.get('/auth/callback', { schema: { querystring: callbackSchema } }, (request, reply) =>
    relayToApp(request.query, reply),
  );
  scope.post('/auth/callback', { schema: { body: callbackSchema } }, (request, reply) =>
    relayToApp(request.body, reply),
  );
}

export function registerSocialSignInRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/auth/providers', { schema: { response: { 200: z.array(socialProviderIdSchema) } } }, () =>
    listConfiguredProviders(dependencies.config).map(({ id }) => id),
  );

  app.get(
    '/auth/providers/:providerId',
    {
      config: SIGN_IN_ROUTE_CONFIG,
      schema: { params: providerParamsSchema, response: { 200: authorizationSettingsSchema } },
    },
    (request) => getAuthorizationSettings(request.params.providerId, dependencies),
  );

  app.post(
    '/auth/providers/:providerId/verify',
    {
      config: SIGN_IN_ROUTE_CONFIG,
      schema: {
        params: providerParamsSchema,
        body: authorizationGrantSchema,
        response: { 200: tokenPairSchema },
      },
    },
    (request) => signInWithProvider(request.params.providerId, request.body, dependencies),
  );

  app.register(async (scope) => registerCallbackRoutes(scope, dependencies));
}
