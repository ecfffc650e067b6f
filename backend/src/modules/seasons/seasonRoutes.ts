import { bedSchema } from '@plotling/core/contracts/beds';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import { seasonSchema, seasonStartSchema } from '@plotling/core/contracts/seasons';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { listSeasonBeds, listSeasons, startNextSeason } from './seasonService';

export function registerSeasonRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/seasons', { schema: { response: { 200: seasonSchema.array() } } }, (request) =>
    listSeasons(request.user, dependencies),
  );

  app.post(
    '/seasons',
    { schema: { body: seasonStartSchema, response: { 200: seasonSchema.array() } } },
    (request) => startNextSeason(request.user, request.body.previousSeasonId, dependencies),
  );

  app.get(
    '/seasons/:id/beds',
    { schema: { params: idParamsSchema, response: { 200: bedSchema.array() } } },
    (request) => listSeasonBeds(request.user, request.params.id, dependencies),
  );
}
