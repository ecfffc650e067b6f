import { readFile } from 'node:fs/promises';
import type { Dependencies } from '@plotling/backend/dependencies';
import { requireRecord } from '@plotling/backend/http/apiError';
import type { HttpServer } from '@plotling/backend/http/httpServer';
import { setTier } from '@plotling/backend/modules/tiers/tierService';
import { findUserByEmail } from '@plotling/backend/modules/users/userRepository';
import { runUserTransaction } from '@plotling/backend/modules/users/userTransaction';
import { codeRequestSchema } from '@plotling/core/contracts/auth';
import { instantSchema } from '@plotling/core/contracts/primitives';
import { TIERS } from '@plotling/core/tiers/tiers';
import { z } from 'zod';
import type { DevClock } from './devClock';
import { DEMO_ACCOUNTS } from './seed/demoAccounts';
import type { SmtpSink } from './smtpSink';

const billingSchema = z.object({
  outcome: z.enum(['success', 'pending', 'cancelled', 'failed', 'unavailable']),
});

export function registerDevRoutes(
  app: HttpServer,
  dependencies: Dependencies,
  { clock, smtpSink }: { clock: DevClock; smtpSink: SmtpSink },
): void {
  let billing: z.infer<typeof billingSchema> = { outcome: 'success' };

  app.get('/dev', { helmet: false }, async (_request, reply) =>
    reply.type('text/html').send(await readFile(new URL('controlPage.html', import.meta.url))),
  );

  app.get('/dev/state', () => ({
    now: clock.getNow(),
    codes: [...smtpSink.codeByEmail].reverse(),
    accounts: DEMO_ACCOUNTS,
  }));

  app.get('/dev/mail', { schema: { querystring: codeRequestSchema } }, ({ query: { email } }) => ({
    code: requireRecord(smtpSink.codeByEmail.get(email), 'Mail to', email),
  }));

  app.get('/dev/clock', () => ({ now: clock.getNow() }));

  app.put('/dev/clock', { schema: { body: z.object({ now: instantSchema.nullable() }) } }, ({ body }) => {
    clock.setNow(body.now);
    return { now: clock.getNow() };
  });

  app.put(
    '/dev/tier',
    { schema: { body: codeRequestSchema.extend({ tier: z.enum(TIERS) }) } },
    async ({ body }) => {
      const user = requireRecord(
        await findUserByEmail(dependencies.database, body.email),
        'User',
        body.email,
      );
      await runUserTransaction(user, dependencies, (transaction) => setTier(transaction, body.tier));
      return body;
    },
  );

  // The outcome of each purchase in the preview's fake Billing.
  app.get('/dev/billing', () => billing);

  app.put('/dev/billing', { schema: { body: billingSchema } }, ({ body }) => {
    billing = body;
    return billing;
  });
}
