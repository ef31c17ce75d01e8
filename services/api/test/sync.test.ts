import { DAY_MS, HOUR_MS } from '@rootling/domain';
import { expect, test } from 'vitest';
import { createCardChange } from './support/changes';
import { setUpTestServer } from './support/TestServer';

const server = setUpTestServer();

async function createSyncFunction() {
  const learner = await server.createLearner();
  return async (changes: unknown[] = [], cursor = 0) =>
    (await learner.sendRequest('POST /cards/sync', { cursor, changes })).body;
}

test('the newer change wins, and the sender of the older one gets the winner', async () => {
  const syncChanges = await createSyncFunction();
  const newerChange = createCardChange('inspect', { updatedAt: 2000, intervalDays: 10 });
  const { cursor } = await syncChanges([newerChange]);

  const { records } = await syncChanges([createCardChange('inspect', { updatedAt: 1000 })], cursor);

  expect(records).toEqual([newerChange]);
});

test('a card that was only met does not replace an older graded one', async () => {
  const syncChanges = await createSyncFunction();
  const gradedChange = createCardChange('inspect');

  await syncChanges([gradedChange, createCardChange('inspect', { updatedAt: 2000, provisional: true })]);

  expect((await syncChanges()).records).toEqual([gradedChange]);
});

test("a future timestamp is cut back to the server's time", async () => {
  const syncChanges = await createSyncFunction();

  const { records } = await syncChanges([createCardChange('inspect', { updatedAt: server.getTime() + DAY_MS })]);

  expect(records[0].updatedAt).toBeLessThanOrEqual(server.getTime());
});

test('the retry of a change with a future timestamp does not win a second time', async () => {
  const syncChanges = await createSyncFunction();
  const futureChange = createCardChange('inspect', { updatedAt: server.getTime() + DAY_MS });
  await syncChanges([futureChange]);
  server.clockOffsetMs += HOUR_MS;
  const laterChange = createCardChange('inspect', { updatedAt: server.getTime(), intervalDays: 10 });
  await syncChanges([laterChange]);

  await syncChanges([futureChange]);

  expect((await syncChanges()).records).toEqual([laterChange]);
});

test('a bad row is refused alone', async () => {
  const syncChanges = await createSyncFunction();
  const validChange = createCardChange('water');

  const reply = await syncChanges([
    createCardChange('inspect', { intervalDays: -1 }),
    validChange,
    createCardChange('nul\0'),
    null,
  ]);

  expect(reply).toMatchObject({
    acknowledged: [validChange.changeId],
    refused: [{ index: 0, reason: expect.stringContaining('intervalDays') }, { index: 2 }, { index: 3 }],
  });
});

test('concurrent uploads all arrive, in pages that miss nothing', async () => {
  const syncChanges = await createSyncFunction();
  await Promise.all(
    Array.from({ length: 10 }, (_value, batch) =>
      syncChanges(Array.from({ length: 250 }, (_item, index) => createCardChange(`word-${batch}-${index}`))),
    ),
  );

  const firstPage = await syncChanges();
  const lastPage = await syncChanges([], firstPage.cursor);

  expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  expect(new Set([...firstPage.records, ...lastPage.records].map(({ key }) => key)).size).toBe(2500);
});

test('the session, not a field of the body, says whose data it is', async () => {
  const [sender, other] = [await server.createLearner(), await server.createLearner()];

  await sender.sendRequest('POST /cards/sync', {
    uid: other.uid,
    cursor: 0,
    changes: [{ ...createCardChange('inspect'), uid: other.uid }],
  });

  expect((await other.sendRequest('POST /cards/sync', { cursor: 0, changes: [] })).body.records).toEqual([]);
});

test("a guest upload sets an account's settings only the first time", async () => {
  const learner = await server.createLearner();
  for (const level of [4, 1]) {
    const settingsChange = {
      ...createCardChange('study', { updatedAt: 5000 - level }),
      kind: 'settings',
      value: { displayLang: 'ja', goal: 'exam', level, dailyNew: 10 },
    };
    await learner.sendRequest('POST /sync/guest', { cursor: 0, changes: [settingsChange] });
  }

  expect((await learner.sendRequest('GET /me')).body.profile).toMatchObject({
    displayLang: 'ja',
    level: 4,
    startBand: 5,
  });
});
