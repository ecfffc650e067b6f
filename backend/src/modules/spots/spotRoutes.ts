import { spotAssessmentSchema, spotInputSchema } from '@plotling/core/contracts/spots';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { PHOTO_ROUTE_CONFIG } from '../../http/rateLimits';
import { createSpotAssessment } from './spotService';

export function registerSpotRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.post(
    '/ai/sun',
    {
      config: PHOTO_ROUTE_CONFIG,
      schema: { body: spotInputSchema, response: { 200: spotAssessmentSchema } },
    },
    (request) => createSpotAssessment(request.user, request.body, dependencies),
  );
}
