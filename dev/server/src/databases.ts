import { randomBytes } from 'node:crypto';
import { config as loadEnvironmentFile } from 'dotenv';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/rootling';
const UNDEFINED_DATABASE = '3D000';

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

export class DatabaseUnreachableError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    super(
      [
        `Cannot use PostgreSQL (${cause.message || cause.code}).`,
        `Start it and set DATABASE_URL to a login that may create databases. The default is ${DEFAULT_DATABASE_URL}.`,
        'To make that login:',
        `  Debian:   sudo -u postgres psql -c "ALTER ROLE postgres PASSWORD 'postgres'"`,
        `  Homebrew: psql postgres -c "CREATE ROLE postgres LOGIN CREATEDB PASSWORD 'postgres'"`,
      ].join('\n'),
    );
  }
}

export function getDatabaseUrl(): string {
  loadEnvironmentFile({ path: new URL('../../../.env', import.meta.url), quiet: true });
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function runQuery<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT 1').catch(async (error: pg.DatabaseError) => {
      if (error.code !== UNDEFINED_DATABASE) throw error;
      const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
      await runQuery(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    });
  } catch (error) {
    throw new DatabaseUnreachableError(error as Error);
  }
}

/** Creates an empty database beside the one at DATABASE_URL. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `rootling_scratch_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: async () => void (await runQuery(replaceDatabaseName(url, 'postgres'), `DROP DATABASE ${name} WITH (FORCE)`)),
  };
}
