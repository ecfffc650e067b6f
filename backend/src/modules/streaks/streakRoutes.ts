import { checkInSchema } from '@plotling/core/contracts/checkIns';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { recordCheckIn } from './checkInService';

export function registerStreakRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.post('/check-ins', { schema: { body: checkInSchema } }, async (request, reply) => {
    await recordCheckIn(request.user, request.body.at, dependencies);
    return reply.code(204).send();
  });
}
