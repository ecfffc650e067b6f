import { plantPhotoInputSchema, plantPhotoSchema } from '@plotling/core/contracts/plantPhotos';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { PHOTO_ROUTE_CONFIG } from '../../http/rateLimits';
import { createPlantPhoto, listPlantPhotos } from './plantPhotoService';

export function registerPlantPhotoRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.post(
    '/ai/plant-photo',
    {
      config: PHOTO_ROUTE_CONFIG,
      schema: { body: plantPhotoInputSchema, response: { 200: plantPhotoSchema } },
    },
    (request) => createPlantPhoto(request.user, request.body, dependencies),
  );

  app.get(
    '/plants/:id/photos',
    { schema: { params: idParamsSchema, response: { 200: plantPhotoSchema.array() } } },
    (request) => listPlantPhotos(request.user, request.params.id, dependencies),
  );
}
