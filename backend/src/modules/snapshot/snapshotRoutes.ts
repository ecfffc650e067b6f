import { snapshotSchema } from '@plotling/core/contracts/snapshot';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { getSnapshot } from './snapshotService';

export function registerSnapshotRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/today', { schema: { response: { 200: snapshotSchema } } }, (request) =>
    getSnapshot(request.userId, dependencies),
  );
}
