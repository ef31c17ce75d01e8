export { createAdapters } from './adapters';
export { createLogger } from './adapters/logger';
export { parseSettings, SettingsError, type Settings } from './config/settings';
export { insertFollow } from './models/follows';
export { updateHandle } from './models/users';
export type { ServerContext } from './services/context';
export type * from './services/interfaces';
export { startSession } from './services/signIn';
export { startServer, type RunningServer, type ServerOptions } from './startServer';
