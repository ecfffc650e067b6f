import { pushMessageSchema } from '@plotling/core/contracts/pushes';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { listPushMessages } from './pushService';

export function registerPushRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get('/pushes', { schema: { response: { 200: pushMessageSchema.array() } } }, (request) =>
    listPushMessages(request.user, dependencies),
  );
}
