import { spawnServer } from '@rootling/dev-server';
import { endpoints } from '@rootling/domain/contracts';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from './support/TestServer';

const ADMIN_TOKEN = 'admin-token-for-api-tests';
const server = setUpTestServer({
  environment: { ADMIN_TOKEN, CORS_ORIGINS: 'https://listed.example/' },
  adapters: { voice: { synthesizeSpeech: async () => Buffer.from('{}') } },
});
const getRoute = ({ method, path }, parameter = 'x') => `${method.toUpperCase()} ${path.replace(/:\w+/g, parameter)}`;

test('only the listed routes are open to guests', async () => {
  const openRoutes = [];
  for (const endpoint of Object.values(endpoints)) {
    if ((await server.sendRequest(getRoute(endpoint))).status !== 401) openRoutes.push(endpoint.path);
  }

  expect(openRoutes).toEqual([
    '/health',
    '/words',
    '/morphemes/:id',
    '/dictionary',
    '/grammar',
    '/catalogue/updates',
    '/speech',
    '/auth/email',
    '/auth/verify',
    '/auth/apple',
    '/pronounce',
    '/grammar/check',
  ]);
});

test.each(['a\0b', '\ud800', '%_\\\'"; --', 1e308, -1, null, [[]], 'x'.repeat(300)])(
  'no route answers 5xx when each field is odd value %#',
  async (value) => {
    const { sessionToken } = await server.createLearner();
    const queryValue = encodeURIComponent(String(value).toWellFormed());
    for (const endpoint of Object.values(endpoints)) {
      const fields = Object.keys(endpoint.input.shape ?? { token: true });
      const token = endpoint.access === 'admin' ? ADMIN_TOKEN : sessionToken;
      const body = endpoint.method === 'get' ? undefined : Object.fromEntries(fields.map((field) => [field, value]));
      const route = `${getRoute(endpoint, queryValue)}?${fields.map((field) => `${field}=${queryValue}`).join('&')}`;

      expect((await server.sendRequest(route, { token, body })).status, route).toBeLessThan(500);
    }
  },
);

test.each([
  ['POST /auth/email', '{"email":', 400, 'not valid JSON'],
  ['POST /auth/email', undefined, 400, 'email'],
  ['POST /auth/email', { email: 'x'.repeat(40_000) }, 413, 'larger than'],
  ['GET /words?band=7', undefined, 400, 'band'],
  ['GET /dictionary?q=a%00', undefined, 400, 'NUL'],
  ['GET /morphemes/%E0%A4%A', undefined, 400, 'decode'],
  ['POST /pronounce', {}, 400, '"audio" is missing'],
])('bad input %# to %s gets a refusal that names the cause', async (route, body, status, cause) => {
  expect(await server.sendRequest(route, { body })).toMatchObject({
    status,
    body: { message: expect.stringContaining(cause) },
  });
});

test.each([
  ['https://listed.example', 'https://listed.example'],
  ['https://unlisted.example', null],
])('the origin %s is allowed as %s', async (origin, allowedOrigin) => {
  const response = await fetch(`${server.api.url}/health`, { headers: { Origin: origin } });

  expect(response.headers.get('access-control-allow-origin')).toBe(allowedOrigin);
});

describe('the production entry point', () => {
  test('names every missing or bad setting', async () => {
    await expect(spawnServer({ DATABASE_URL: '', PORT: 'eighty', SMTP_URL: 'mail.example' })).rejects.toThrow(
      /code 1.*DATABASE_URL.*PORT.*SMTP_URL/s,
    );
  });

  test('names DATABASE_URL when the database does not exist', async () => {
    await expect(spawnServer({ DATABASE_URL: server.database.url.replace('scratch', 'missing') })).rejects.toThrow(
      /DATABASE_URL: cannot connect/,
    );
  });

  test('serves requests, and exits cleanly on SIGTERM', async () => {
    const serverProcess = await spawnServer({ DATABASE_URL: server.database.url });

    expect([(await fetch(`${serverProcess.url}/health`)).status, await serverProcess.stop()]).toEqual([200, 0]);
  });
});
