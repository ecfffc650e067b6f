import { badgeSchema } from '@plotling/core/contracts/badges';
import { celebrationParamsSchema } from '@plotling/core/contracts/celebrations';
import { missionProgressSchema } from '@plotling/core/contracts/missions';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import { seasonFiguresSchema } from '@plotling/core/contracts/seasonFigures';
import { seasonSchema } from '@plotling/core/contracts/seasons';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { SUMMARY_ROUTE_CONFIG } from '../../http/rateLimits';
import { listBadges } from './badges/badgeService';
import { acknowledgeCelebration } from './celebrations/celebrationService';
import { getSeasonFigures, writeSeasonSummary } from './figures/seasonFiguresService';
import { listMissions } from './missions/missionService';

export function registerProgressRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/badges', { schema: { response: { 200: badgeSchema.array() } } }, (request) =>
    listBadges(request.user, dependencies),
  );

  app.get('/missions', { schema: { response: { 200: missionProgressSchema.array() } } }, (request) =>
    listMissions(request.user, dependencies),
  );

  app.delete('/celebrations/:id', { schema: { params: celebrationParamsSchema } }, async (request, reply) => {
    await acknowledgeCelebration(request.user, request.params.id, dependencies);
    return reply.code(204).send();
  });

  app.get(
    '/seasons/:id/figures',
    { schema: { params: idParamsSchema, response: { 200: seasonFiguresSchema } } },
    (request) => getSeasonFigures(request.user, request.params.id, dependencies),
  );

  app.post(
    '/seasons/:id/summary',
    { schema: { params: idParamsSchema, response: { 200: seasonSchema } }, config: SUMMARY_ROUTE_CONFIG },
    (request) => writeSeasonSummary(request.user, request.params.id, dependencies),
  );
}
