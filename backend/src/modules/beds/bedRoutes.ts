import { bedInputSchema, bedSchema } from '@plotling/core/contracts/beds';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { deleteBed, listBeds, saveBed } from './bedService';

export function registerBedRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/beds', { schema: { response: { 200: bedSchema.array() } } }, (request) =>
    listBeds(request.user, dependencies),
  );

  app.put(
    '/beds/:id',
    { schema: { params: idParamsSchema, body: bedInputSchema, response: { 200: bedSchema } } },
    (request) => saveBed(request.user, request.params.id, request.body, dependencies),
  );

  app.delete('/beds/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await deleteBed(request.user, request.params.id, dependencies);
    return reply.code(204).send();
  });
}
