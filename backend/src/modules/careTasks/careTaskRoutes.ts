import { careRoutineSchema, careTaskChangesSchema, careTaskSchema } from '@plotling/core/contracts/care';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { saveRoutine, updateCareTask } from './careTaskService';

export function registerCareTaskRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.put(
    '/beds/:id/routine',
    {
      schema: { params: idParamsSchema, body: careRoutineSchema, response: { 200: careTaskSchema.array() } },
    },
    (request) => saveRoutine(request.user, request.params.id, request.body.tasks, dependencies),
  );

  app.patch(
    '/care-tasks/:id',
    { schema: { params: idParamsSchema, body: careTaskChangesSchema, response: { 200: careTaskSchema } } },
    (request) => updateCareTask(request.user, request.params.id, request.body, dependencies),
  );
}
