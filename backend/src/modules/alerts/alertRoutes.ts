import { alertChangesSchema, alertSchema } from '@plotling/core/contracts/alerts';
import { idParamsSchema, pageQuerySchema } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { getAlert, listAlertHistory, listOpenAlerts, updateAlert } from './alertService';

export function registerAlertRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/alerts', { schema: { response: { 200: alertSchema.array() } } }, (request) =>
    listOpenAlerts(request.user, dependencies),
  );

  app.get(
    '/alerts/history',
    { schema: { querystring: pageQuerySchema, response: { 200: alertSchema.array() } } },
    (request) => listAlertHistory(request.user, request.query, dependencies),
  );

  app.get('/alerts/:id', { schema: { params: idParamsSchema, response: { 200: alertSchema } } }, (request) =>
    getAlert(request.user, request.params.id, dependencies),
  );

  app.patch(
    '/alerts/:id',
    { schema: { params: idParamsSchema, body: alertChangesSchema, response: { 200: alertSchema } } },
    (request) => updateAlert(request.user, request.params.id, request.body, dependencies),
  );
}
