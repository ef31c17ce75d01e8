import { DAY_MS } from '@rootling/domain';
import { beforeAll, expect, test } from 'vitest';
import { addRatingChange } from '../src/models/rankings';
import { setUpTestServer } from './support/TestServer';

const server = setUpTestServer();
/** Four players share each score, so a tie spans the page break at 30. */
const RATING_CHANGES = Array.from({ length: 40 }, (_value, index) => 50 - 10 * Math.floor(index / 4));
const players = [];
const readRanking = async (learner, query: string) => (await learner.sendRequest(`GET /rankings?${query}`)).body;

beforeAll(async () => {
  for (const ratingChange of RATING_CHANGES) {
    players.push(await server.createLearner());
    await addRatingChange(server.api.context.database, players.at(-1).uid, ratingChange, server.getTime());
  }
});

test('ties share a rank, also across pages', async () => {
  const firstPage = await readRanking(players[0], 'period=all-time');
  const lastPage = await readRanking(players[0], `period=all-time&after=${firstPage.next}`);

  expect([...firstPage.entries, ...lastPage.entries]).toMatchObject(
    RATING_CHANGES.map((change) => ({ score: 1000 + change, rank: RATING_CHANGES.indexOf(change) + 1 })),
  );
  expect(lastPage.next).toBeNull();
});

test("the learner's own rank comes with a page that does not contain it", async () => {
  expect((await readRanking(players[39], 'period=weekly')).own).toEqual({ rank: 37, score: -40 });
});

test('a learner who has not battled is unranked', async () => {
  expect((await readRanking(await server.createLearner(), 'period=all-time')).own).toBeNull();
});

test('the following scope ranks the learner among those they follow', async () => {
  await players[20].sendRequest('POST /follows', { uid: players[9].uid });

  const { entries } = await readRanking(players[20], 'scope=following');

  expect(entries).toMatchObject([
    { rank: 1, uid: players[9].uid },
    { rank: 2, uid: players[20].uid },
  ]);
});

test('the weekly ranking is empty from resetsAt, a Monday at 00:00 UTC', async () => {
  const { resetsAt } = await readRanking(players[0], 'period=weekly');
  server.clockOffsetMs += resetsAt - server.getTime();

  expect([new Date(resetsAt).getUTCDay(), resetsAt % DAY_MS]).toEqual([1, 0]);
  expect(await readRanking(players[0], 'period=weekly')).toMatchObject({ entries: [], own: null });
});
