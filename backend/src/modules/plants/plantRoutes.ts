import { plantChangesSchema, plantSchema } from '@plotling/core/contracts/plants';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { getPlant, updatePlant } from './plantService';

export function registerPlantRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/plants/:id', { schema: { params: idParamsSchema, response: { 200: plantSchema } } }, (request) =>
    getPlant(request.user, request.params.id, dependencies),
  );

  app.patch(
    '/plants/:id',
    { schema: { params: idParamsSchema, body: plantChangesSchema, response: { 200: plantSchema } } },
    (request) => updatePlant(request.user, request.params.id, request.body, dependencies),
  );

  app.delete(
    '/plants/:id',
    { schema: { params: idParamsSchema, response: { 200: plantSchema } } },
    (request) => updatePlant(request.user, request.params.id, { status: 'removed' }, dependencies),
  );
}
