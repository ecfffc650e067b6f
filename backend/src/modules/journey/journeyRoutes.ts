import { journeyChangesSchema, journeyProgressSchema } from '@plotling/core/contracts/journey';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { getJourney, updateJourney } from './journeyService';

export function registerJourneyRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/journey', { schema: { response: { 200: journeyProgressSchema } } }, (request) =>
    getJourney(request.user, dependencies),
  );

  app.patch(
    '/journey',
    { schema: { body: journeyChangesSchema, response: { 200: journeyProgressSchema } } },
    (request) => updateJourney(request.user, request.body, dependencies),
  );
}
