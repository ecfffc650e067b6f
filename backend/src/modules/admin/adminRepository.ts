import type { Ticket, TicketState } from '@plotling/core/contracts/tickets';
import { and, asc, count, desc, eq, inArray, isNull } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { plants, tickets, tierChanges, users } from '../../database/schema';
import type { UserRow } from '../users/userRepository';

export const INBOX_PAGE_SIZE = 25;

export interface InboxFilter {
  state: TicketState;
  pageNumber: number;
}

export interface TicketWithUser {
  ticket: Ticket;
  user: UserRow;
}

export interface CropCount {
  userId: string;
  cropId: string;
  plantCount: number;
}

export type TierChange = typeof tierChanges.$inferSelect;

/** Hides the tickets of a deleted account until the job erases them. */
const ACTIVE_AUTHOR_CONDITION = and(eq(users.id, tickets.userId), isNull(users.deletedAt));

/** Open tickets are sorted oldest first, and the others newest first. */
export function findInboxTickets(
  database: Database,
  { state, pageNumber }: InboxFilter,
): Promise<TicketWithUser[]> {
  const sortBy = state === 'open' ? asc : desc;
  return database
    .select({ ticket: tickets, user: users })
    .from(tickets)
    .innerJoin(users, ACTIVE_AUTHOR_CONDITION)
    .where(eq(tickets.state, state))
    .orderBy(sortBy(tickets.at), sortBy(tickets.id))
    .limit(INBOX_PAGE_SIZE)
    .offset((pageNumber - 1) * INBOX_PAGE_SIZE);
}

export async function findTicketWithUser(
  database: Database,
  ticketId: string,
): Promise<TicketWithUser | undefined> {
  const [row] = await database
    .select({ ticket: tickets, user: users })
    .from(tickets)
    .innerJoin(users, ACTIVE_AUTHOR_CONDITION)
    .where(eq(tickets.id, ticketId));
  return row;
}

export async function countTicketsByState(database: Database): Promise<Record<TicketState, number>> {
  const rows = await database
    .select({ state: tickets.state, ticketCount: count() })
    .from(tickets)
    .innerJoin(users, ACTIVE_AUTHOR_CONDITION)
    .groupBy(tickets.state);
  const countByState = { open: 0, answered: 0, closed: 0 };
  for (const { state, ticketCount } of rows) countByState[state] = ticketCount;
  return countByState;
}

export function countLivingCrops(database: Database, userIds: string[]): Promise<CropCount[]> {
  return database
    .select({ userId: plants.userId, cropId: plants.cropId, plantCount: count() })
    .from(plants)
    .where(and(inArray(plants.userId, userIds), isNull(plants.endedOn)))
    .groupBy(plants.userId, plants.cropId)
    .orderBy(desc(count()), plants.cropId);
}

export async function insertTierChange(
  database: Database,
  change: typeof tierChanges.$inferInsert,
): Promise<void> {
  await database.insert(tierChanges).values(change);
}

export function findTierChanges(database: Database, userId: string): Promise<TierChange[]> {
  return database
    .select()
    .from(tierChanges)
    .where(eq(tierChanges.userId, userId))
    .orderBy(desc(tierChanges.id));
}
