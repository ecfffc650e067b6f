import type { PageQuery } from '@plotling/core/contracts/primitives';
import type { Ticket, TicketInput } from '@plotling/core/contracts/tickets';
import type { Dependencies } from '../../dependencies';
import { requireRecord } from '../../http/apiError';
import { assertFeature } from '../tiers/tierGuards';
import type { UserRow } from '../users/userRepository';
import { runUserTransaction } from '../users/userTransaction';
import { findTicket, findTickets, insertTicket } from './ticketRepository';

/** A repeat with the same `input.id` returns the stored ticket. */
export function createTicket(user: UserRow, input: TicketInput, dependencies: Dependencies): Promise<Ticket> {
  assertFeature(user, 'prioritySupport');
  return runUserTransaction(user, dependencies, async ({ database, now }) => {
    await insertTicket(database, { ...input, userId: user.id, at: now.toISOString() });
    return requireRecord(await findTicket(database, user.id, input.id), 'Ticket', input.id);
  });
}

/** Reading needs no tier, so tickets stay readable after a downgrade. */
export function listTickets(user: UserRow, page: PageQuery, { database }: Dependencies): Promise<Ticket[]> {
  return findTickets(database, user.id, page);
}

export async function getTicket(
  user: UserRow,
  ticketId: string,
  { database }: Dependencies,
): Promise<Ticket> {
  return requireRecord(await findTicket(database, user.id, ticketId), 'Ticket', ticketId);
}
