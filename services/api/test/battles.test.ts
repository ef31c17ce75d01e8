import { once } from 'node:events';
import { followEachOther, SocketClient, spawnServer } from '@rootling/dev-server';
import { COUNTDOWN_DURATION_MS, DAY_MS, getWeekStart, REVEAL_DURATION_MS } from '@rootling/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { setUpTestServer, sourceCatalogue } from './support/TestServer';

const server = setUpTestServer();

async function connectPlayer(learner?, serverUrl = server.api.url, options?) {
  learner ??= await server.createLearner();
  const client = new SocketClient(serverUrl, learner.sessionToken, options);
  onTestFinished(() => client.socket.terminate());
  await once(client.socket, 'open');
  await Promise.race([
    client.receiveMessage('ready'),
    client.closeCode.then((code) => Promise.reject(new Error(`Closed with code ${code}`))),
  ]);
  return Object.assign(client, { learner, uid: learner.uid });
}

async function connectFriends(secondServerUrl?: string, secondOptions?) {
  const players = [await connectPlayer(), await connectPlayer(undefined, secondServerUrl, secondOptions)];
  await followEachOther(server.api.context, players[0].learner, players[1].learner);
  return players;
}

const receiveAll = (players, type) => Promise.all(players.map((player) => player.receiveMessage(type)));
const readProfiles = (players) =>
  Promise.all(players.map(async ({ learner }) => (await learner.sendRequest('GET /me')).body.profile));
const readRatings = async (players) => (await readProfiles(players)).map(({ rating }) => rating);

/** The match runs on the server of the player who accepts, the first. */
async function startMatch([accepter, challenger]) {
  challenger.sendMessage({ type: 'challenge', uid: accepter.uid, lang: 'ja' });
  await accepter.receiveMessage('challenged');
  accepter.sendMessage({ type: 'accept', uid: challenger.uid, lang: 'ja' });
  const [{ battleId }] = await receiveAll([accepter, challenger], 'matched');
  server.clockOffsetMs += COUNTDOWN_DURATION_MS;
  return battleId;
}

async function playRounds(players, roundCount: number, correctness = [true, false]) {
  for (let index = 0; index < roundCount; index++) {
    for (const [playerIndex, { round, wordId, options }] of (await receiveAll(players, 'round')).entries()) {
      const answerIndex = options.indexOf(sourceCatalogue.words.find(({ id }) => id === wordId).definition.ja);
      players[playerIndex].sendMessage({
        type: 'answer',
        round,
        choice: (answerIndex + (correctness[playerIndex] ? 4 : 1)) % 4,
      });
    }
    await receiveAll(players, 'roundClosed');
    server.clockOffsetMs += REVEAL_DURATION_MS;
  }
}

describe('across two processes', () => {
  async function startSecondServer() {
    server.clockOffsetMs = 0;
    const serverProcess = await spawnServer({ DATABASE_URL: server.database.url });
    onTestFinished(() => serverProcess.stop());
    return serverProcess;
  }

  test('players in the queue are matched', async () => {
    const players = await connectFriends((await startSecondServer()).url);

    for (const player of players) player.sendMessage({ type: 'queue' });

    expect((await receiveAll(players, 'matched')).map(({ opponent }) => opponent.uid)).toEqual([
      players[1].uid,
      players[0].uid,
    ]);
  });

  test('a match is played to its result', async () => {
    const players = await connectFriends((await startSecondServer()).url);
    await startMatch(players);

    await playRounds(players, 10, [false, true]);

    expect(await receiveAll(players, 'result')).toMatchObject([
      { outcome: 'loss' },
      { outcome: 'win', correctCount: 10 },
    ]);
  });

  test.each(['hosts the match', 'only holds a socket'])(
    'when a process that %s dies, no rating moves and both players can queue again',
    async (role) => {
      const serverProcess = await startSecondServer();
      const [survivor, dropped] = await connectFriends(serverProcess.url);
      const battleId = await startMatch(role === 'hosts the match' ? [dropped, survivor] : [survivor, dropped]);

      await serverProcess.stop('SIGKILL');

      await survivor.receiveMessage('aborted');
      const returned = await connectPlayer(dropped.learner);
      returned.sendMessage({ type: 'getResult', battleId });
      await returned.receiveMessage('aborted');
      for (const player of [survivor, returned]) player.sendMessage({ type: 'queue' });
      await receiveAll([survivor, returned], 'matched');
      expect(await readRatings([survivor, returned])).toEqual([1000, 1000]);
    },
  );
});

describe('a match', () => {
  test('ends with the same scores on both sides, and opposite rating changes', async () => {
    const players = await connectFriends();
    await startMatch(players);

    await playRounds(players, 10);

    const [winner, loser] = await receiveAll(players, 'result');
    expect(loser).toMatchObject({
      status: 'finished',
      yourScore: 0,
      opponentScore: winner.yourScore,
      ratingDelta: -16,
      wordIds: winner.wordIds,
    });
    expect(await readRatings(players)).toEqual([1016, 984]);
  });

  test('with equal scores is a draw', async () => {
    const players = await connectFriends();
    await startMatch(players);

    await playRounds(players, 10, [false, false]);

    expect(await receiveAll(players, 'result')).toMatchObject(Array(2).fill({ outcome: 'draw', ratingDelta: 0 }));
  });

  test('that both players leave at once is settled once', async () => {
    const players = await connectFriends();
    await startMatch(players);

    for (const player of players) player.sendMessage({ type: 'leave' });

    await receiveAll(players, 'result');
    expect((await readRatings(players)).sort()).toEqual([1016, 984]);
  });

  test('resumes for a player who returns within 15 s', async () => {
    const [first, second] = await connectFriends();
    await startMatch([first, second]);
    await playRounds([first, second], 2);
    await first.receiveMessage('round');
    first.socket.terminate();
    await second.receiveMessage('opponentDisconnected');

    const returned = await connectPlayer(first.learner);
    await playRounds([returned, second], 8);

    expect(await returned.receiveMessage('result')).toMatchObject({ status: 'finished', correctCount: 10 });
  });

  test('is lost by a leader who drops in round 10 and stays away', async () => {
    const [leader, other] = await connectFriends();
    await startMatch([leader, other]);
    await playRounds([leader, other], 9);
    await leader.receiveMessage('round');

    leader.socket.terminate();
    await other.receiveMessage('opponentDisconnected');
    server.clockOffsetMs += 15_100;

    expect(await other.receiveMessage('result')).toMatchObject({ status: 'abandoned', outcome: 'win', yourScore: 0 });
  });

  test('that both players drop is lost by the first', async () => {
    const players = await connectFriends();
    await startMatch(players);

    players[1].socket.terminate();
    await players[0].receiveMessage('opponentDisconnected');
    server.clockOffsetMs += 1000;
    players[0].socket.terminate();
    server.clockOffsetMs += 20_000;

    await vi.waitFor(async () => expect(await readRatings(players)).toEqual([1016, 984]), 10_000);
  });

  test('notices a silent drop by its heartbeat, and counts the 15 s from the silence', async () => {
    const players = await connectFriends(undefined, { autoPong: false });
    await startMatch(players);

    await players[0].receiveMessage('opponentDisconnected');
    server.clockOffsetMs += 10_100;
    await connectPlayer(players[1].learner);

    expect(await players[0].receiveMessage('result')).toMatchObject({ status: 'abandoned', outcome: 'win' });
  });

  test('across Monday 00:00 UTC counts for the week in which it ends', async () => {
    const players = await connectFriends();
    const nextMonday = Date.parse(getWeekStart(server.getTime())) + 7 * DAY_MS;
    server.clockOffsetMs += nextMonday - 10_000 - server.getTime();
    await startMatch(players);

    await playRounds(players, 10);

    await receiveAll(players, 'result');
    expect(server.getTime()).toBeGreaterThan(nextMonday);
    expect(await readProfiles(players)).toMatchObject([{ weeklyPoints: 16 }, { weeklyPoints: -16 }]);
  });

  test('is aborted by a restart of the server, with no rating change', async () => {
    const players = await connectFriends();
    const battleId = await startMatch(players);

    await server.restart();

    await vi.waitFor(
      async () =>
        expect(await server.runQuery('SELECT status FROM battles WHERE id = $1', [battleId])).toEqual([
          { status: 'abandoned' },
        ]),
      10_000,
    );
    expect(await readRatings(players)).toEqual([1000, 1000]);
  });

  test('can be played again after PostgreSQL has ended every connection', async () => {
    const player = await connectPlayer();
    await server.runQuery(
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()",
    );
    await player.closeCode;

    const players = await vi.waitFor(() => connectFriends(), 20_000);

    expect(await startMatch(players)).toBeDefined();
  });
});

describe('the lobby', () => {
  test('times a search out after 30 s', async () => {
    const [challenger, target] = await connectFriends();
    challenger.sendMessage({ type: 'challenge', uid: target.uid });
    target.sendMessage({ type: 'queue' });
    target.sendMessage({ type: 'ping' });
    await Promise.all([target.receiveMessage('challenged'), target.receiveMessage('pong')]);

    server.clockOffsetMs += 30_000;

    expect(await receiveAll([challenger, target], 'searchEnded')).toMatchObject(Array(2).fill({ reason: 'timeout' }));
  });

  test('makes one match of crossed challenges', async () => {
    const players = await connectFriends();

    players.forEach((player, index) => player.sendMessage({ type: 'challenge', uid: players[1 - index].uid }));

    await receiveAll(players, 'matched');
    expect(
      await server.runQuery('SELECT id FROM battles WHERE $1 IN (player_a, player_b)', [players[0].uid]),
    ).toHaveLength(1);
  });

  test.each([
    ['notFollowed', (challenger, target) => challenger.learner.sendRequest(`DELETE /follows/${target.uid}`)],
    ['opponentOffline', (_challenger, target) => target.socket.terminate()],
    [
      'declined',
      (challenger, target) =>
        void target
          .receiveMessage('challenged')
          .then(() => target.sendMessage({ type: 'decline', uid: challenger.uid })),
    ],
  ])('ends a challenge as %s', async (reason, prepare) => {
    const [challenger, target] = await connectFriends();
    await prepare(challenger, target);

    challenger.sendMessage({ type: 'challenge', uid: target.uid });

    expect(await challenger.receiveMessage('searchEnded')).toMatchObject({ reason });
  });

  test('shows an open challenge to a device that connects later', async () => {
    const [challenger, target] = await connectFriends();
    challenger.sendMessage({ type: 'challenge', uid: target.uid });
    await target.receiveMessage('challenged');

    const secondDevice = await connectPlayer(target.learner);

    expect(await secondDevice.receiveMessage('challenged')).toMatchObject({ challenger: { uid: challenger.uid } });
  });

  test('refuses to accept a cancelled challenge', async () => {
    const [challenger, target] = await connectFriends();
    challenger.sendMessage({ type: 'challenge', uid: target.uid });
    challenger.sendMessage({ type: 'cancel' });
    await target.receiveMessage('challengeWithdrawn');

    target.sendMessage({ type: 'accept', uid: challenger.uid });

    expect(await target.receiveMessage('searchEnded')).toMatchObject({ reason: 'expired' });
  });

  test('keeps an account to one match, also from a second device', async () => {
    const players = await connectFriends();
    await startMatch(players);

    const secondDevice = await connectPlayer(players[0].learner);
    secondDevice.sendMessage({ type: 'queue' });

    expect(await secondDevice.receiveMessage('error')).toMatchObject({ code: 'already_in_match' });
    expect(await players[0].closeCode).toBe(4000);
  });
});

describe('the socket', () => {
  test('refuses a token in the URL', async () => {
    const socket = new WebSocket(`${server.api.url}/battle?token=${(await server.createLearner()).sessionToken}`);

    await expect(once(socket, 'open')).rejects.toThrow('401');
  });

  test.each([
    ['{', 'invalid_message'],
    ['null', 'invalid_message'],
    ['{"type":"answer","round":1,"choice":9}', 'invalid_message'],
    ['{"type":"answer","round":1,"choice":0}', 'out_of_turn'],
  ])('answers %s with %s', async (text, code) => {
    const player = await connectPlayer();

    player.socket.send(text);

    expect(await player.receiveMessage('error')).toMatchObject({ code });
  });

  test.each([
    ['an oversized message', ['x'.repeat(2000)], 1009],
    ['a flood', Array(500).fill('{"type":"cancel"}'), 1008],
  ])('closes on %s, and another match goes on', async (_name, texts, closeCode) => {
    const players = await connectFriends();
    await startMatch(players);
    const sender = await connectPlayer();

    for (const text of texts) sender.socket.send(text);

    expect(await sender.closeCode).toBe(closeCode);
    await playRounds(players, 10);
    expect(await players[0].receiveMessage('result')).toMatchObject({ outcome: 'win' });
  });
});
