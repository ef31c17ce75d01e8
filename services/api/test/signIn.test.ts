import { hash } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@rootling/domain';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { createAppleTokenVerifier } from '../src/adapters/appleTokenVerifier';
import { setUpTestServer } from './support/TestServer';

const appleKeys = await generateKeyPair('RS256');
const appleTokenVerifier = createAppleTokenVerifier(
  'app.rootling',
  createLocalJWKSet({ keys: [await exportJWK(appleKeys.publicKey)] }),
);
const server = setUpTestServer({
  environment: { PUBLIC_URL: 'https://rootling.example' },
  adapters: { appleTokenVerifier },
});

let addressCount = 0;
async function requestMail(email = `address${++addressCount}@example.com`, lang?: string) {
  await server.sendRequest('POST /auth/email', { body: { email, lang } });
  const mail = server.api.mails.at(-1);
  return { ...mail, email, token: new URL(mail.link).searchParams.get('token') };
}
const verifySignIn = (body: object) => server.sendRequest('POST /auth/verify', { body });

describe('by email', () => {
  test('the mail comes from MAIL_FROM, in the display language, with a link to PUBLIC_URL', async () => {
    expect(await requestMail('reader@example.com', 'ja')).toMatchObject({
      from: 'hello@rootling.example',
      to: 'reader@example.com',
      subject: 'Rootling にログイン',
      link: expect.stringMatching(/^https:\/\/rootling.example\/sign-in\?token=[\w-]{43}$/),
    });
  });

  test('the link gives a working session, with a handle not taken from the address', async () => {
    const { body } = await verifySignIn({ token: (await requestMail()).token });

    const { body: reply } = await server.sendRequest('GET /me', { token: body.sessionToken });

    expect(reply.profile).toMatchObject({
      handle: expect.stringMatching(/^(?!address)[a-z0-9_]{3,20}$/),
      rating: 1000,
      premium: false,
    });
  });

  test('of concurrent uses of a link, one succeeds', async () => {
    const { token } = await requestMail();

    const replies = await Promise.all([1, 2, 3].map(() => verifySignIn({ token })));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test('the code, as people type it, signs in once and uses up the link', async () => {
    const { email, code, token } = await requestMail();

    const replies = [
      await verifySignIn({ email: ` ${email.toUpperCase()}`, code: `${code.slice(0, 3)} ${code.slice(3)}` }),
      await verifySignIn({ email, code }),
      await verifySignIn({ token }),
    ];

    expect(replies.map(({ status }) => status)).toEqual([200, 401, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong codes, the right one gets %i', async (wrongCount, status) => {
    const { email, code } = await requestMail();
    await Promise.all(Array.from({ length: wrongCount }, () => verifySignIn({ email, code: 'wrong' })));

    expect(await verifySignIn({ email, code })).toMatchObject({ status });
  });

  test('the link and the code expire after 15 minutes', async () => {
    const { email, code, token } = await requestMail();
    server.clockOffsetMs += 15 * MINUTE_MS;

    expect([(await verifySignIn({ token })).body.code, (await verifySignIn({ email, code })).body.code]).toEqual([
      'invalid_link',
      'invalid_code',
    ]);
  });

  test('known and unknown addresses get the same answer', async () => {
    const emails = [(await server.createLearner()).email, 'unknown@example.com'];

    const [known, unknown] = await Promise.all(
      emails.map((email) => server.sendRequest('POST /auth/email', { body: { email } })),
    );

    expect(known).toEqual(unknown);
  });

  test('one recipient gets at most five mails in a row', async () => {
    const replies = await Promise.all(
      Array.from({ length: 7 }, () =>
        server.sendRequest('POST /auth/email', { body: { email: 'flooded@example.com' } }),
      ),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  });

  test('a class of 40 behind one network address all get their mail', async () => {
    const replies = await Promise.all(
      Array.from({ length: 40 }, (_value, index) =>
        server.sendRequest('POST /auth/email', { body: { email: `pupil${index}@example.com` } }),
      ),
    );

    expect(replies.map(({ status }) => status)).toEqual(Array(40).fill(200));
  });

  test('tokens are stored only as hashes, and the log has neither tokens nor addresses', async () => {
    const { token } = await requestMail();
    const { sessionToken } = (await verifySignIn({ token: (await requestMail()).token })).body;
    await server.sendRequest(`GET /sign-in?token=${token}`, { token: sessionToken });

    const rows = await server.runQuery(
      'SELECT sessions::text FROM sessions UNION SELECT sign_in_requests::text FROM sign_in_requests',
    );

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${sessionToken}`));
    expect(server.logLines.join()).not.toMatch(new RegExp(`${token}|${sessionToken}|@example|127\\.0\\.0\\.1|::1`));
  });
});

describe('with Apple', () => {
  async function signInWithApple(claims = {}, privateKey = appleKeys.privateKey) {
    const payload = {
      iss: 'https://appleid.apple.com',
      aud: 'app.rootling',
      sub: 'subject',
      exp: Date.now() / 1000 + 600,
      nonce: hash('sha256', 'nonce'),
      ...claims,
    };
    const identityToken = await new SignJWT(payload).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
    return server.sendRequest('POST /auth/apple', { body: { identityToken, nonce: 'nonce' } });
  }

  test('the account is keyed by subject', async () => {
    const uids = [];
    for (const claims of [
      { email: 'one@example.com' },
      { email: 'two@example.com' },
      { email: 'one@example.com', sub: 'other' },
    ])
      uids.push((await signInWithApple(claims)).body.profile.uid);

    expect(uids.map((uid) => uid === uids[0])).toEqual([true, true, false]);
  });

  test.each([{ iss: 'https://issuer.example' }, { aud: 'another.app' }, { exp: 1000 }, { nonce: 'another' }])(
    'a token with %j is refused',
    async (claims) => {
      expect(await signInWithApple(claims)).toMatchObject({ status: 401, body: { code: 'invalid_apple_token' } });
    },
  );

  test('a token signed with another key is refused', async () => {
    expect(await signInWithApple({}, (await generateKeyPair('RS256')).privateKey)).toMatchObject({ status: 401 });
  });
});

describe('a session', () => {
  test('ends on signing out', async () => {
    const learner = await server.createLearner();

    await learner.sendRequest('DELETE /auth/session');

    expect(await learner.sendRequest('GET /me')).toMatchObject({ status: 401 });
  });

  test('lasts while it is used, and ends after 180 idle days', async () => {
    const learner = await server.createLearner();
    const statuses = [];
    for (const idleDayCount of [179, 179, 181]) {
      server.clockOffsetMs += idleDayCount * DAY_MS;
      statuses.push((await learner.sendRequest('GET /me')).status);
    }

    expect(statuses).toEqual([200, 200, 401]);
  });
});
