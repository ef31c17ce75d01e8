import { ApiError } from '@rootling/domain';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createErrorHandler } from './middleware/handleErrors';
import { createRequestLogger } from './middleware/logRequests';
import { createApiRouter } from './routes';
import { createWebAppRouter } from './routes/webApp';
import type { ServerContext } from './services/context';

export function createExpressApp(context: ServerContext, webDirectory: string | undefined): Express {
  const { settings, logger } = context;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      // Speech is played by web apps on the origins in CORS_ORIGINS too.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      contentSecurityPolicy: {
        directives: {
          // Picked photos and recordings are blob: and data: URLs. An editor's audioUrl can be on any host.
          'img-src': ["'self'", 'blob:', 'data:'],
          'connect-src': ["'self'", 'blob:', 'data:'],
          'media-src': ['*', 'blob:'],
          'upgrade-insecure-requests': null,
        },
      },
    }),
  );
  app.use(cors({ origin: [new URL(settings.PUBLIC_URL).origin, ...settings.CORS_ORIGINS], maxAge: 7200 }));
  app.use(compression());
  app.use(createApiRouter(context));
  if (webDirectory) app.use(createWebAppRouter(webDirectory));
  app.use((request) => {
    throw new ApiError('not_found', `No route matches this ${request.method} request`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
