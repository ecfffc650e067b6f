import { emailSchema } from '@plotling/core/contracts/auth';
import { idParamsSchema } from '@plotling/core/contracts/primitives';
import { TIERS } from '@plotling/core/tiers/tiers';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { renderPage } from './pages';
import { findUserOverview, setTierAsAgent } from './userAdminService';

const searchQuerySchema = z.object({ email: z.string().default(''), isSaved: z.stringbool().default(false) });
const tierFormSchema = z.object({ tier: z.enum(TIERS) });

export function registerUserAdminRoutes(scope: HttpServer, dependencies: Dependencies): void {
  scope.get('/users', { schema: { querystring: searchQuerySchema } }, async ({ query }, reply) => {
    const email = emailSchema.safeParse(query.email);
    const overview = email.success ? await findUserOverview(email.data, dependencies) : undefined;
    return renderPage(reply, 'users', { ...query, ...overview });
  });

  scope.post(
    '/users/:id/tier',
    { schema: { params: idParamsSchema, body: tierFormSchema } },
    async ({ params, body, agentEmail }, reply) => {
      const { email } = await setTierAsAgent(
        { userId: params.id, nextTier: body.tier, agentEmail },
        dependencies,
      );
      return reply.redirect(`/admin/users?${new URLSearchParams({ email, isSaved: 'true' })}`, 303);
    },
  );
}
