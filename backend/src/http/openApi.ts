import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import type { HttpServer } from './httpServer';

const UNDOCUMENTED_PATH = /^\/(admin|openapi\.json)/;
const PUBLIC_PATH = /^\/(auth\/|health$)/;

const transformRoute: typeof jsonSchemaTransform = (route) => {
  const schema = {
    ...route.schema,
    hide: UNDOCUMENTED_PATH.test(route.url),
    security: PUBLIC_PATH.test(route.url) ? [] : [{ accessToken: [] }],
  };
  return jsonSchemaTransform({ ...route, schema });
};

/** Serves a document generated from the zod schemas of the routes that are registered after this call. */
export function registerOpenApi(app: HttpServer, config: Config): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Plotling API',
        version: '1.0.0',
        description: 'An error response is `{ code, message }`, and `code` is stable.',
      },
      servers: [{ url: config.PUBLIC_URL }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: transformRoute,
  });
  app.get('/openapi.json', () => app.swagger());
}
