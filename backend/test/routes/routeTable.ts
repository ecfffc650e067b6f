import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config';
import { createDependencies } from '../../src/dependencies';
import { TEST_ENVIRONMENT } from '../temporaryDependencies';

export interface Route {
  /** The method and the URL pattern, such as `GET /plants/:id`. */
  name: string;
  schema: FastifySchema;
}

/** Returns the routes of the production app, without the HEAD routes that Fastify derives. It needs no database. */
export async function listRoutes(): Promise<Route[]> {
  const routes: Route[] = [];
  function addRouteHook(message: unknown): void {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url, schema = {} }) => {
      routes.push(...[method].flat().map((verb) => ({ name: `${verb} ${url}`, schema })));
    });
  }

  // The channel publishes the instance before `createApp` can register a route on it.
  subscribe('fastify.initialization', addRouteHook);
  const config = parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: 'unused', MEDIA_DIRECTORY: 'unused' });
  const app = createApp(createDependencies(config));
  unsubscribe('fastify.initialization', addRouteHook);
  await app.ready();
  await app.close();
  return routes.filter(({ name }) => !name.startsWith('HEAD '));
}
