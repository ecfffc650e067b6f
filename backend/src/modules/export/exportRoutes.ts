import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { streamExport } from './exportService';

export function registerExportRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/export', (request, reply) => {
    const zipStream = streamExport(request.user, dependencies);
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="plotling-export.zip"')
      .header('cache-control', 'no-store')
      .send(zipStream);
  });
}
