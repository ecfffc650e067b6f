import { TICKET_STATES } from '@plotling/core/contracts/tickets';
import { TIERS } from '@plotling/core/tiers/tiers';
import { bigserial, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createOwnerColumn } from './users';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    text: text().notNull(),
    state: text({ enum: TICKET_STATES }).notNull().default('open'),
    reply: text(),
    at: instant().notNull(),
    repliedAt: instant(),
  },
  (table) => [index().on(table.userId, table.at, table.id), index().on(table.state, table.at, table.id)],
);

/** The audit record of each tier that a support agent has set. */
export const tierChanges = pgTable(
  'tier_changes',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    userId: createOwnerColumn(),
    agentEmail: text().notNull(),
    previousTier: text({ enum: TIERS }).notNull(),
    nextTier: text({ enum: TIERS }).notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
