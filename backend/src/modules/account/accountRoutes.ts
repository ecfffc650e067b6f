import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { deleteAccount } from './accountService';

export function registerAccountRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.delete('/me', async (request, reply) => {
    await deleteAccount(request.user, dependencies);
    return reply.code(204).send();
  });
}
