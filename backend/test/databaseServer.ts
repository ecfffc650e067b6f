import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { ConfigurationError } from '../src/config';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/plotling_dev';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

/** Runs one statement in the server's maintenance database. */
async function queryServer(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: Error) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message}). See "Run it" in the README.`,
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(databaseUrl, 'select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0)
    await queryServer(
      databaseUrl,
      `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
    );
}

/** Returns the URL of a new, empty database on the development server. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `plotling_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(
    databaseUrl,
    `drop database ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
