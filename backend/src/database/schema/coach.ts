import { COACH_ROLES, type AnswerDetails } from '@plotling/core/contracts/coach';
import { sql } from 'drizzle-orm';
import { check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createOwnerColumn } from './users';

export const coachMessages = pgTable(
  'coach_messages',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    role: text({ enum: COACH_ROLES }).notNull(),
    text: text().notNull(),
    photoKey: uuid(),
    at: instant().notNull(),
    /** The id of the user's message, on both messages of an exchange. */
    questionId: uuid().notNull(),
    details: jsonb().$type<AnswerDetails>(),
  },
  (table) => [
    index().on(table.userId, table.at, table.id),
    uniqueIndex().on(table.questionId, table.role),
    index().on(table.photoKey),
  ],
);

export const coachUsages = pgTable(
  'coach_usages',
  {
    userId: createOwnerColumn().primaryKey(),
    usedQuestionCount: integer().notNull(),
    /** The tier's limit at the latest question. Null is unlimited. */
    questionLimit: integer(),
    /** Fixed by the first question of the day, so a later change of `timeZone` does not move it. */
    resetsAt: instant().notNull(),
  },
  (table) => [check('coach_usages_within_limit', sql`${table.usedQuestionCount} <= ${table.questionLimit}`)],
);
