import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import * as schema from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT, typeof schema>;
export type DatabasePool = NodePgDatabase<typeof schema> & { $client: pg.Pool };

export function connectDatabase(connectionString: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // Without these listeners, a PostgreSQL restart ends the process with an unhandled 'error' event.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle(pool, { schema, casing: 'snake_case' });
}

/** Returns a getter that builds a prepared statement once for each connection pool. */
export function cacheStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
