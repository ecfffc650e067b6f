import { careLogInputSchema, careLogQuerySchema, careLogSchema } from '@plotling/core/contracts/care';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { createCareLog, deleteCareLog, listCareLogs } from './careLogService';

export function registerCareLogRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get(
    '/care-logs',
    { schema: { querystring: careLogQuerySchema, response: { 200: careLogSchema.array() } } },
    (request) => listCareLogs(request.user, request.query, dependencies),
  );

  app.post(
    '/care-logs',
    { schema: { body: careLogInputSchema, response: { 200: careLogSchema } } },
    (request) => createCareLog(request.user, request.body, dependencies),
  );

  app.delete('/care-logs/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    await deleteCareLog(request.user, request.params.id, dependencies);
    return reply.code(204).send();
  });
}
