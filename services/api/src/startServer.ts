import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS, type CatalogueEntries } from '@rootling/domain';
import type { Logger } from 'pino';
import { SettingsError, type Settings } from './config/settings';
import { createExpressApp } from './createExpressApp';
import { storeSourceCatalogue } from './models/catalogue';
import { createDatabase, createPool, deleteExpiredRows, migrateDatabase, pingDatabase } from './models/database';
import { createRateLimiter } from './models/rateLimits';
import { attachBattleSocket } from './realtime/attachBattleSocket';
import { BattleService } from './services/battles/BattleService';
import { CatalogueCache } from './services/CatalogueCache';
import type { ServerContext } from './services/context';
import type { Adapters } from './services/interfaces';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface ServerOptions {
  settings: Settings;
  adapters: Adapters;
  logger: Logger;
  sourceCatalogue: CatalogueEntries;
  /** The absolute path of a web build to serve beside the API. */
  webDirectory?: string;
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Stops accepting connections, lets running requests finish, and closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer({
  settings,
  adapters,
  logger,
  sourceCatalogue,
  webDirectory,
}: ServerOptions): Promise<RunningServer> {
  const pool = createPool(settings.DATABASE_URL, logger);
  const database = createDatabase(pool);
  const context: ServerContext = {
    ...adapters,
    settings,
    logger,
    database,
    catalogueCache: new CatalogueCache(database),
    engines: adapters.createEngines(sourceCatalogue.words),
    consumeRateLimit: createRateLimiter(pool),
  };
  const httpServer = createServer(createExpressApp(context, webDirectory));
  const battles = new BattleService(context);

  try {
    await pingDatabase(database).catch((error: NodeJS.ErrnoException) => {
      throw new SettingsError(`DATABASE_URL: cannot connect to PostgreSQL (${error.message || error.code})`);
    });
    await migrateDatabase(database);
    await storeSourceCatalogue(database, sourceCatalogue);
    await context.catalogueCache.getSnapshot();
    await battles.start();
    await once(httpServer.listen(settings.PORT), 'listening').catch((error: Error) => {
      throw new SettingsError(`PORT: ${error.message}`);
    });
  } catch (error) {
    await battles.stop();
    await pool.end();
    throw error;
  }

  attachBattleSocket(httpServer, battles, context);
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, adapters.getTime()).catch((error: unknown) =>
      logger.warn({ err: error }, 'deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);

  async function stop(): Promise<void> {
    clearInterval(cleanupTimer);
    const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(httpServer.close(), 'close'), battles.stop()]);
    clearTimeout(shutdownTimer);
    await Promise.all([context.engines.close(), pool.end()]);
  }

  return { port: (httpServer.address() as AddressInfo).port, context, stop };
}
