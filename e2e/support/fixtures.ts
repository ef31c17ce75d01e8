import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { test as base, expect, type Page } from '@playwright/test';
import {
  createScratchDatabase,
  signInTestLearner,
  startDevServer,
  type DevServer,
  type TestLearner,
} from '@rootling/dev-server';

export const ADMIN_TOKEN = 'admin-token-for-browser-tests';

export function getFixturePath(name: string) {
  return fileURLToPath(new URL(`../../services/api/test/fixtures/${name}`, import.meta.url));
}

interface Fixtures {
  consoleProblems: string[];
  /** Opens another device: a page with storage of its own. */
  openDevice: () => Promise<Page>;
  createLearner: () => Promise<TestLearner>;
}

function collectConsoleProblems(page: Page, problems: string[]) {
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    // The browser itself logs each refused or failed request, which tests cause on purpose.
    const isNetworkMessage = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (['error', 'warning'].includes(message.type()) && !isNetworkMessage) problems.push(message.text());
  });
}

export const test = base.extend<Fixtures, { server: DevServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const database = await createScratchDatabase();
      const server = await startDevServer({
        environment: { DATABASE_URL: database.url, ADMIN_TOKEN },
        adapters: { voice: { synthesizeSpeech: () => readFile(getFixturePath('benevolent.wav')) } },
        webDirectory: fileURLToPath(new URL('../../dev/app/dist', import.meta.url)),
      });
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  consoleProblems: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      collectConsoleProblems(page, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  openDevice: async ({ browser, consoleProblems }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      collectConsoleProblems(page, consoleProblems);
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
  },

  createLearner: ({ server }, provide) =>
    provide(() => signInTestLearner(server.context, `learner_${randomBytes(3).toString('hex')}`)),
});

export { expect };
