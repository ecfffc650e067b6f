import { harvestInputSchema, harvestQuerySchema, harvestSchema } from '@plotling/core/contracts/harvests';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { createHarvest, deleteHarvest, listHarvests } from './harvestService';

export function registerHarvestRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get(
    '/harvests',
    { schema: { querystring: harvestQuerySchema, response: { 200: harvestSchema.array() } } },
    (request) => listHarvests(request.user, request.query, dependencies),
  );

  app.post(
    '/harvests',
    { schema: { body: harvestInputSchema, response: { 200: harvestSchema } } },
    (request) => createHarvest(request.user, request.body, dependencies),
  );

  app.delete('/harvests/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await deleteHarvest(request.user, request.params.id, dependencies);
    return reply.code(204).send();
  });
}
