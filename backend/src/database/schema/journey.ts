import type { JourneyProgress } from '@plotling/core/contracts/journey';
import { integer, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createOwnerColumn } from './users';

export const journeys = pgTable('journeys', {
  userId: createOwnerColumn().primaryKey(),
  step: integer().notNull(),
  stepState: jsonb().$type<JourneyProgress['stepState']>().notNull(),
  completedAt: instant(),
  spot: jsonb().$type<NonNullable<JourneyProgress['spot']>>(),
  bedId: uuid(),
});
