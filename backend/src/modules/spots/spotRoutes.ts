import { spotAssessmentSchema, spotInputSchema } from '@plotling/core/contracts/spots';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { createSpotAssessment } from './spotService';

export function registerSpotRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.post(
    '/ai/sun',
    { schema: { body: spotInputSchema, response: { 200: spotAssessmentSchema } } },
    (request) => createSpotAssessment(request.user, request.body, dependencies),
  );
}
