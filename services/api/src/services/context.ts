import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import type { ConsumeRateLimit } from '../models/rateLimits';
import type { Database } from '../models/schema';
import type { CatalogueCache } from './CatalogueCache';
import type { Adapters, Engines } from './interfaces';

/** What a running server's routes and services share. */
export interface ServerContext extends Adapters {
  settings: Settings;
  logger: Logger;
  database: Database;
  catalogueCache: CatalogueCache;
  engines: Engines;
  consumeRateLimit: ConsumeRateLimit;
}
