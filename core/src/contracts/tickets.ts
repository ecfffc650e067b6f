import { z } from 'zod';
import { createTextSchema, idSchema } from './primitives';

export const TICKET_STATES = ['open', 'answered', 'closed'] as const;
export const MAXIMUM_TICKET_LENGTH = 4000;

export const ticketInputSchema = z.object({
  id: idSchema,
  text: createTextSchema(MAXIMUM_TICKET_LENGTH).min(1),
});

export const ticketSchema = z.object({
  id: z.string(),
  userId: z.string(),
  text: z.string(),
  state: z.enum(TICKET_STATES),
  reply: z.string().nullable(),
  at: z.string(),
  repliedAt: z.string().nullable(),
});

export type TicketState = (typeof TICKET_STATES)[number];
export type TicketInput = z.infer<typeof ticketInputSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
