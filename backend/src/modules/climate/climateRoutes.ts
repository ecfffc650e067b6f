import {
  climateEstimateSchema,
  climateQuerySchema,
  townQuerySchema,
  townSchema,
} from '@plotling/core/contracts/climate';
import type { HttpServer } from '../../http/httpServer';
import { lookUpClimate } from './climateService';
import { searchTowns } from './towns';

export function registerClimateRoutes(app: HttpServer): void {
  app.get(
    '/climate',
    { schema: { querystring: climateQuerySchema, response: { 200: climateEstimateSchema } } },
    (request) => lookUpClimate(request.query),
  );

  app.get(
    '/towns',
    { schema: { querystring: townQuerySchema, response: { 200: townSchema.array() } } },
    (request) => searchTowns(request.query.query),
  );
}
