import { join } from 'node:path';
import express, { Router } from 'express';

/** The paths that the app routes itself; see its navigation/linking.ts. */
const APP_PATHS = ['/my-words', '/word/:id', '/part/:id', '/sign-in'];

export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  // File names in these directories contain a content hash.
  for (const directory of ['_expo', 'assets']) {
    router.use(`/${directory}`, express.static(join(webDirectory, directory), { immutable: true, maxAge: '1y' }));
  }
  router.use(express.static(webDirectory));
  router.get(APP_PATHS, (_request, response) => response.sendFile('index.html', { root: webDirectory }));
  return router;
}
