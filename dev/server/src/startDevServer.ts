import {
  createAdapters,
  createLogger,
  parseSettings,
  startServer,
  type Adapters,
  type RunningServer,
} from '@rootling/api';
import { loadCatalogue } from '@rootling/content';
import type { CatalogueEntries } from '@rootling/domain';
import { createLocalPurchaseVerifier } from './localPurchaseVerifier';
import { startMailCatcher, type CaughtMail } from './mailCatcher';

export interface DevServerOptions {
  /** Settings by their environment names. PORT defaults to any free port. */
  environment: { DATABASE_URL: string } & Record<string, string | undefined>;
  adapters?: Partial<Adapters>;
  sourceCatalogue?: CatalogueEntries;
  webDirectory?: string;
  logDestination?: { write: (line: string) => void };
  onMail?: (mail: CaughtMail) => void;
}

export interface DevServer extends RunningServer {
  url: string;
  mails: CaughtMail[];
}

/** The real server and engines, with a local mail catcher and a stand-in for the app store. */
export async function startDevServer({
  environment,
  adapters,
  sourceCatalogue = loadCatalogue(),
  webDirectory,
  logDestination,
  onMail,
}: DevServerOptions): Promise<DevServer> {
  const mailCatcher = await startMailCatcher(onMail);
  try {
    const settings = parseSettings({
      PORT: '0',
      PUBLIC_URL: 'http://localhost:8081',
      MAIL_FROM: 'Rootling <hello@rootling.example>',
      LOG_LEVEL: 'error',
      ...environment,
      SMTP_URL: mailCatcher.smtpUrl,
    });
    const server = await startServer({
      settings,
      adapters: { ...createAdapters(settings), purchaseVerifier: createLocalPurchaseVerifier(), ...adapters },
      logger: createLogger(settings.LOG_LEVEL, logDestination),
      sourceCatalogue,
      webDirectory,
    });
    return {
      ...server,
      url: `http://localhost:${server.port}`,
      mails: mailCatcher.mails,
      stop: () => server.stop().finally(mailCatcher.stop),
    };
  } catch (error) {
    await mailCatcher.stop();
    throw error;
  }
}
