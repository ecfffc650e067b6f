import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Class 08 is a connection exception, and a code that starts with 57P is a shutdown or a start-up. */
const UNAVAILABLE_SQLSTATE = /^(08|57P)/;

export class DatabaseConnectionError extends Error {}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // Any other cause means that the query got no response from the server.
  return error.cause instanceof pg.DatabaseError ? UNAVAILABLE_SQLSTATE.test(error.cause.code ?? '') : true;
}
