import { join } from 'node:path';
import cookie, { type CookieSerializeOptions } from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import view from '@fastify/view';
import { Eta } from 'eta';
import type { Dependencies } from '../../dependencies';
import { handleUnknownRoute } from '../../http/errorHandler';
import type { HttpServer } from '../../http/httpServer';
import { ASSETS_DIRECTORY } from '../../paths';
import { registerAgentSessionRoutes, requireAgent } from './agentSessionRoutes';
import { registerInboxRoutes } from './inboxRoutes';
import { handlePageError, TEMPLATE_CONTEXT } from './pages';
import { registerUserAdminRoutes } from './userAdminRoutes';

const ROUTE_PREFIX = '/admin';

async function registerPagePlugins(scope: HttpServer, { config }: Dependencies): Promise<void> {
  const cookieOptions: CookieSerializeOptions = {
    path: ROUTE_PREFIX,
    httpOnly: true,
    sameSite: 'lax',
    secure: config.PUBLIC_URL.startsWith('https:'),
  };
  await scope.register(formBody);
  await scope.register(cookie, { parseOptions: cookieOptions });
  await scope.register(csrfProtection, {
    cookieOpts: cookieOptions,
    csrfOpts: { hmacKey: config.JWT_SECRET },
  });
  await scope.register(staticFiles, { root: join(ASSETS_DIRECTORY, 'admin/static'), prefix: '/static' });
  await scope.register(view, {
    engine: { eta: new Eta() },
    root: join(ASSETS_DIRECTORY, 'admin/views'),
    defaultContext: TEMPLATE_CONTEXT,
  });
}

async function registerPages(scope: HttpServer, dependencies: Dependencies): Promise<void> {
  await registerPagePlugins(scope, dependencies);
  scope.setErrorHandler(handlePageError);
  scope.setNotFoundHandler(handleUnknownRoute);
  scope.addHook('preValidation', (request, reply, done) =>
    request.method === 'POST' ? scope.csrfProtection(request, reply, done) : done(),
  );

  registerAgentSessionRoutes(scope, dependencies);
  scope.register(async (agentScope) => {
    requireAgent(agentScope, dependencies);
    registerInboxRoutes(agentScope, dependencies);
    registerUserAdminRoutes(agentScope, dependencies);
  });
}

export function registerAdminRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.register((scope) => registerPages(scope, dependencies), { prefix: ROUTE_PREFIX });
}
