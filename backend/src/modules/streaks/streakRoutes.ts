import { checkInSchema } from '@plotling/core/contracts/checkIns';
import { streakDayQuerySchema, streakDaySchema } from '@plotling/core/contracts/streakDays';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { recordCheckIn } from './checkInService';
import { listStreakDays } from './streakService';

export function registerStreakRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.post('/check-ins', { schema: { body: checkInSchema } }, async (request, reply) => {
    await recordCheckIn(request.user, request.body.at, dependencies);
    return reply.code(204).send();
  });

  app.get(
    '/streak-days',
    { schema: { querystring: streakDayQuerySchema, response: { 200: streakDaySchema.array() } } },
    (request) => listStreakDays(request.user, request.query.month, dependencies),
  );
}
