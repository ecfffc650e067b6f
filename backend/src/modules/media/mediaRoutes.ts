import multipart from '@fastify/multipart';
import { MAXIMUM_UPLOAD_MEGABYTES, mediaKeySchema, mediaQuerySchema } from '@plotling/core/contracts/media';
import { idSchema } from '@plotling/core/contracts/primitives';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { PHOTO_ROUTE_CONFIG } from '../../http/rateLimits';
import { readPhoto, storePhoto } from './mediaService';
import { parseMultipartBody } from './parseMultipartBody';

const uploadSchema = z.object({
  id: idSchema.optional(),
  file: z.custom<Buffer>(Buffer.isBuffer, 'must be a file'),
});

export function registerMediaRoutes(app: HttpServer, dependencies: Dependencies): void {
  // The nested scope keeps the multipart parser away from the JSON routes.
  app.register(async (uploadScope: HttpServer) => {
    await uploadScope.register(multipart, {
      limits: { fileSize: MAXIMUM_UPLOAD_MEGABYTES * 1024 ** 2, files: 1, fields: 5, fieldSize: 100 },
    });
    uploadScope.post(
      '/media',
      {
        config: PHOTO_ROUTE_CONFIG,
        preValidation: parseMultipartBody,
        schema: { consumes: ['multipart/form-data'], body: uploadSchema, response: { 200: mediaKeySchema } },
      },
      (request) => storePhoto(request.user, request.body, dependencies),
    );
  });

  app.get(
    '/media/:key',
    { schema: { params: mediaKeySchema, querystring: mediaQuerySchema } },
    async (request, reply) => {
      const jpeg = await readPhoto(request.user, request.params.key, request.query.size, dependencies);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=31536000, immutable')
        .header('vary', 'authorization')
        .send(jpeg);
    },
  );
}
