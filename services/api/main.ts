import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { loadCatalogue } from '@rootling/content';
import { config as loadEnvironmentFile } from 'dotenv';
import { createAdapters, createLogger, parseSettings, SettingsError, startServer } from './src';

const WEB_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dist/web', import.meta.url));

try {
  loadEnvironmentFile({ quiet: true });
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const hasWebBuild = existsSync(WEB_DIRECTORY);
  if (!hasWebBuild) logger.warn('no web build found; run "npm run build" to serve the app beside the API');

  const server = await startServer({
    settings,
    logger,
    adapters: createAdapters(settings),
    sourceCatalogue: loadCatalogue(),
    webDirectory: hasWebBuild ? WEB_DIRECTORY : undefined,
  });
  logger.info({ port: server.port }, 'listening');

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
  logger.info('stopped');
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`Rootling cannot start. Fix these settings (see .env.example):\n${error.message}\n`);
  process.exitCode = 1;
}
