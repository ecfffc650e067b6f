import {
  coachExchangeSchema,
  coachMessageSchema,
  coachQuestionSchema,
  coachUsageSchema,
} from '@plotling/core/contracts/coach';
import { pageQuerySchema } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { askCoach, listCoachMessages } from './coachService';
import { getCoachUsage } from './questionUsage';

export function registerCoachRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.post(
    '/ai/coach',
    { schema: { body: coachQuestionSchema, response: { 200: coachExchangeSchema } } },
    (request) => askCoach(request.user, request.body, dependencies),
  );

  app.get(
    '/coach/messages',
    { schema: { querystring: pageQuerySchema, response: { 200: coachMessageSchema.array() } } },
    (request) => listCoachMessages(request.user, request.query, dependencies),
  );

  app.get('/coach/usage', { schema: { response: { 200: coachUsageSchema } } }, (request) =>
    getCoachUsage(request.user, dependencies),
  );
}
