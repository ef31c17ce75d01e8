import { describe, expect, test } from 'vitest';
import { createCardChange } from './support/changes';
import { setUpTestServer } from './support/TestServer';

const server = setUpTestServer();
const listHandles = ({ body }) => body.users.map((user) => user.handle);

describe('a handle', () => {
  test('is unique without case', async () => {
    const [first, second] = [await server.createLearner(), await server.createLearner()];
    await first.sendRequest('PATCH /me', { handle: '@Word_Fan' });

    expect((await second.sendRequest('GET /handles/WORD_FAN')).body).toEqual({ available: false });
    expect(await second.sendRequest('PATCH /me', { handle: 'word_fan' })).toMatchObject({ status: 409 });
  });

  test.each(['ab', 'a'.repeat(21), 'two words', 'ünï'])('cannot be %j', async (handle) => {
    expect(await (await server.createLearner()).sendRequest('PATCH /me', { handle })).toMatchObject({ status: 400 });
  });

  test.each([
    ['Abc_', ['abc_one']],
    ['abc', ['abc_one', 'abcd']],
    ['%', []],
    ['a_c', []],
  ])('searched as %j finds %j', async (text, handles) => {
    await Promise.all(['abc_one', 'abcd'].map((handle) => server.createLearner(handle)));

    expect(
      listHandles(await (await server.createLearner()).sendRequest(`GET /users?handle=${encodeURIComponent(text)}`)),
    ).toEqual(handles);
  });
});

describe('following', () => {
  test('shows each side only the public fields of the other', async () => {
    const [follower, followee] = [await server.createLearner(), await server.createLearner()];

    await follower.sendRequest('POST /follows', { uid: followee.uid });

    expect((await follower.sendRequest('GET /me/following')).body.users).toEqual([
      { uid: followee.uid, handle: followee.profile.handle, rating: 1000, weeklyPoints: 0, isFollowed: true },
    ]);
    expect(listHandles(await followee.sendRequest('GET /me/followers'))).toEqual([follower.profile.handle]);
  });

  test('ends on unfollowing', async () => {
    const [follower, followee] = [await server.createLearner(), await server.createLearner()];
    await follower.sendRequest('POST /follows', { uid: followee.uid });

    await follower.sendRequest(`DELETE /follows/${followee.uid}`);

    expect(listHandles(await follower.sendRequest('GET /me/following'))).toEqual([]);
  });

  test('oneself is refused', async () => {
    const learner = await server.createLearner();

    expect((await learner.sendRequest('POST /follows', { uid: learner.uid.toUpperCase() })).body.code).toBe(
      'cannot_follow_self',
    );
  });

  test('lists come in pages', async () => {
    const followee = await server.createLearner();
    const followers = await Promise.all(Array.from({ length: 35 }, () => server.createLearner()));
    for (const follower of followers) await follower.sendRequest('POST /follows', { uid: followee.uid });

    const firstPage = await followee.sendRequest('GET /me/followers');
    const lastPage = await followee.sendRequest(`GET /me/followers?after=${firstPage.body.next}`);

    expect([...listHandles(firstPage), ...listHandles(lastPage)]).toEqual(
      followers.map(({ profile }) => profile.handle).sort(),
    );
    expect(lastPage.body.next).toBeNull();
  });
});

describe('premium', () => {
  test.each([{ premium: true }, { rating: 3000 }])('a client cannot set %j', async (fields) => {
    const learner = await server.createLearner();

    await learner.sendRequest('PATCH /me', { handle: learner.profile.handle, ...fields });

    expect((await learner.sendRequest('GET /me')).body.profile).toMatchObject({ premium: false, rating: 1000 });
  });

  test.each([
    ['dev-stand-in:purchase', true],
    ['forged', false],
  ])('the receipt %s sets premium to %s', async (receipt, premium) => {
    const learner = await server.createLearner();

    await learner.sendRequest('POST /me/purchases', { receipt });

    expect((await learner.sendRequest('GET /me')).body.profile.premium).toBe(premium);
  });

  test('without a verifier, purchases are unavailable', async () => {
    await server.restart({ adapters: { purchaseVerifier: undefined } });

    const reply = await (
      await server.createLearner()
    ).sendRequest('POST /me/purchases', { receipt: 'dev-stand-in:purchase' });

    expect(reply.body.code).toBe('purchases_unavailable');
  });
});

test('deleting an account leaves no trace of the learner in any table, and keeps past battles', async () => {
  const [learner, other] = [await server.createLearner(), await server.createLearner()];
  await learner.sendRequest('POST /cards/sync', {
    cursor: 0,
    changes: [createCardChange('inspect', { updatedAt: 8e15 })],
  });
  await learner.sendRequest('POST /ai/ask', { question: 'inspect' });
  await other.sendRequest('POST /follows', { uid: learner.uid });
  await server.sendRequest('POST /auth/email', { body: { email: learner.email } });
  await server.runQuery(
    "INSERT INTO battles (id, player_a, player_b, word_ids, status, host_server_id, started_at) VALUES (gen_random_uuid(), $1, $2, '{}', 'finished', 0, now())",
    [learner.uid, other.uid],
  );

  await learner.sendRequest('DELETE /me');

  for (const { tablename } of await server.runQuery("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")) {
    expect(
      await server.runQuery(`SELECT * FROM ${tablename} AS stored WHERE stored::text ~ $1`, [
        `${learner.uid}|${learner.email}`,
      ]),
      tablename,
    ).toEqual([]);
  }
  expect(await server.runQuery('SELECT player_a, player_b FROM battles')).toEqual([
    { player_a: null, player_b: other.uid },
  ]);
});
