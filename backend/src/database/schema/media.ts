import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { createOwnerColumn } from './users';

export const mediaFiles = pgTable(
  'media_files',
  { key: uuid().primaryKey(), userId: createOwnerColumn(), createdAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);
