import { idParamsSchema, pageQuerySchema } from '@plotling/core/contracts/primitives';
import { ticketInputSchema, ticketSchema } from '@plotling/core/contracts/tickets';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { HttpServer } from '../../http/httpServer';
import { createTicket, getTicket, listTickets } from './ticketService';

export function registerTicketRoutes(app: HttpServer, dependencies: Dependencies): void {
  app.get(
    '/tickets',
    { schema: { querystring: pageQuerySchema, response: { 200: z.array(ticketSchema) } } },
    (request) => listTickets(request.user, request.query, dependencies),
  );

  app.get(
    '/tickets/:id',
    { schema: { params: idParamsSchema, response: { 200: ticketSchema } } },
    (request) => getTicket(request.user, request.params.id, dependencies),
  );

  app.post('/tickets', { schema: { body: ticketInputSchema, response: { 200: ticketSchema } } }, (request) =>
    createTicket(request.user, request.body, dependencies),
  );
}
