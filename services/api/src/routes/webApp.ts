import { join } from 'node:path';
import express, { Router } from 'express';

/** Serves the web build. A browser's request for any other page gets the app, which routes it. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  // File names in these directories contain a content hash.
  for (const directory of ['_expo', 'assets']) {
    router.use(`/${directory}`, express.static(join(webDirectory, directory), { immutable: true, maxAge: '1y' }));
  }
  router.use(express.static(webDirectory));
  router.get('/{*path}', (request, response, next) => {
    if (request.accepts(['json', 'html']) === 'html') response.sendFile('index.html', { root: webDirectory });
    else next();
  });
  return router;
}
