import type { PageQuery } from '@plotling/core/contracts/primitives';
import type { Ticket } from '@plotling/core/contracts/tickets';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { getPageCondition } from '../../database/rows';
import { tickets } from '../../database/schema';

export async function insertTicket(database: Database, ticket: typeof tickets.$inferInsert): Promise<void> {
  await database.insert(tickets).values(ticket).onConflictDoNothing();
}

export async function findTicket(
  database: Database,
  userId: string,
  ticketId: string,
): Promise<Ticket | undefined> {
  const [ticket] = await database
    .select()
    .from(tickets)
    .where(and(eq(tickets.id, ticketId), eq(tickets.userId, userId)));
  return ticket;
}

export function findTickets(database: Database, userId: string, page: PageQuery): Promise<Ticket[]> {
  return database
    .select()
    .from(tickets)
    .where(and(eq(tickets.userId, userId), getPageCondition(tickets, page)))
    .orderBy(desc(tickets.at), desc(tickets.id))
    .limit(page.limit);
}

export async function updateTicket(
  database: Database,
  ticketId: string,
  changes: Partial<Ticket>,
): Promise<void> {
  await database.update(tickets).set(changes).where(eq(tickets.id, ticketId));
}
