import { SUN_CLASSES } from '@plotling/core/contracts/beds';
import type { JourneyProgress } from '@plotling/core/contracts/journey';
import type { PhotoLight } from '@plotling/core/contracts/spots';
import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

export const spotAssessments = pgTable(
  'spot_assessments',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createOwnerColumn(),
    photoKeys: jsonb().$type<string[]>().notNull(),
    photoLights: jsonb().$type<PhotoLight[]>().notNull(),
    observedSunHours: doublePrecision().notNull(),
    sunClass: text({ enum: SUN_CLASSES }).notNull(),
    notes: text().notNull(),
    hasMismatch: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
