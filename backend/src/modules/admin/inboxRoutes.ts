import { createTextSchema, idParamsSchema } from '@plotling/core/contracts/primitives';
import { MAXIMUM_TICKET_LENGTH, TICKET_STATES } from '@plotling/core/contracts/tickets';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { getInbox, getInboxEntry, respondToTicket } from './inboxService';
import { renderPage } from './pages';

const MAXIMUM_PAGE_NUMBER = 100_000;
const INVALID_REPLY_TEXT = `Write a reply of up to ${MAXIMUM_TICKET_LENGTH} characters.`;

const nextStateSchema = z.enum(['answered', 'closed']);
const inboxQuerySchema = z.object({
  state: z.enum(TICKET_STATES).default('open'),
  pageNumber: z.coerce.number().int().min(1).max(MAXIMUM_PAGE_NUMBER).default(1),
  /** The state that the agent has just given a ticket. */
  savedState: nextStateSchema.optional(),
});

/** A browser submits each line break of a textarea as CRLF. */
const responseFormSchema = z.object({
  state: nextStateSchema,
  reply: z.string().overwrite((text) => text.replaceAll('\r\n', '\n')),
});
const validResponseSchema = z
  .object({ state: nextStateSchema, reply: createTextSchema(MAXIMUM_TICKET_LENGTH) })
  .refine(({ state, reply }) => state === 'closed' || reply !== '');

export function registerInboxRoutes(scope: HttpServer, dependencies: Dependencies): void {
  scope.get('/', { schema: { querystring: inboxQuerySchema } }, async ({ query }, reply) =>
    renderPage(reply, 'inbox', { ...query, ...(await getInbox(query, dependencies)) }),
  );

  scope.get('/tickets/:id', { schema: { params: idParamsSchema } }, async ({ params }, reply) => {
    const entry = await getInboxEntry(params.id, dependencies);
    return renderPage(reply, 'ticket', { ...entry, replyDraft: entry.ticket.reply ?? '' });
  });

  scope.post(
    '/tickets/:id',
    { schema: { params: idParamsSchema, body: responseFormSchema } },
    async ({ params, body }, reply) => {
      const form = validResponseSchema.safeParse(body);
      if (!form.success) {
        const entry = await getInboxEntry(params.id, dependencies);
        return renderPage(reply.code(400), 'ticket', {
          ...entry,
          replyDraft: body.reply,
          errorText: INVALID_REPLY_TEXT,
        });
      }
      await respondToTicket(params.id, form.data, dependencies);
      return reply.redirect(`/admin?savedState=${form.data.state}`, 303);
    },
  );
}
