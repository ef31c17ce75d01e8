import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { migrations } from '../../migrations';
import type { Database } from './schema';

const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  // By default pg returns bigint as a string, and date as midnight in the process's time zone.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, types });
  // An unhandled "error" event would end the process when PostgreSQL restarts. The pool reconnects on demand.
  const logLostConnection = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logLostConnection);
  pool.on('connect', (client) => client.on('error', logLostConnection));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}

export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}

export async function deleteExpiredRows(database: Database, now: number): Promise<void> {
  await database.deleteFrom('sign_in_requests').where('expires_at', '<', new Date(now)).execute();
  await database.deleteFrom('sessions').where('expires_at', '<', new Date(now)).execute();
  await database.deleteFrom('rate_limits').where('expire', '<', now).execute();
}
