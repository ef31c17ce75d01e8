import { spawnServer } from '@rootling/dev-server';
import { DAY_MS, GRADES, HOUR_MS } from '@rootling/domain';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { syncRecords } from '../../../apps/mobile/src/services/account/syncRecords';
import { learnWord, reviewWord, setWordKnown } from '../../../apps/mobile/src/services/study/cards';
import { deleteSavedWord, saveNote, saveWords } from '../../../apps/mobile/src/services/study/savedWords';
import { putCards, TestDevice } from '../../../apps/mobile/test/support/TestDevice';
import { sendRequest, setUpTestServer } from './support/TestServer';

const server = setUpTestServer();

async function postSync(serverUrl: string, token: string, body: object) {
  const reply = await sendRequest(serverUrl, 'POST /cards/sync', { token, body });
  if (reply.status !== 200) throw new Error(`Sync failed with status ${reply.status}`);
  return reply.body;
}

/** The app's own store and sync code, over a network that fails as told. */
async function createClient(token: string, clockErrorMs = 0) {
  const device = new TestDevice();
  device.getMoment = () => ({ at: server.getTime() + clockErrorMs, utcOffsetMinutes: 0 });
  const store = await device.openStore('account');
  let runningSync: Promise<unknown> = Promise.resolve();

  function startSync(fault?: string) {
    runningSync = runningSync
      .then(() =>
        syncRecords(store.records, async (request) => {
          if (fault === 'lostRequest') throw new Error(fault);
          if (fault === 'repeat') await postSync(server.api.url, token, request);
          const reply = await postSync(server.api.url, token, request);
          if (fault === 'lostReply') throw new Error(fault);
          return reply;
        }),
      )
      .catch((error) => expect(error.message).toBe(fault));
    return runningSync;
  }
  return { store, startSync };
}

const stepArbitrary = fc.record({
  clientIndex: fc.nat(2),
  action: fc.constantFrom('learn', 'grade', 'grade', 'gradeAndUndo', 'toggleKnown', 'save', 'note', 'delete'),
  wordId: fc.constantFrom('inspect', 'water', 'predict'),
  grade: fc.constantFrom(...GRADES),
  sync: fc.constantFrom('none', 'clean', 'lostRequest', 'lostReply', 'repeat'),
  isOverlapping: fc.boolean(),
  elapsedMs: fc.constantFrom(0, HOUR_MS, 5 * DAY_MS),
});
const clockErrorsArbitrary = fc.array(fc.constantFrom(0, -400 * DAY_MS, -HOUR_MS, 2 * HOUR_MS, 400 * DAY_MS), {
  minLength: 3,
  maxLength: 3,
});

test('three devices end with the same data, and every grade is in the log once', async () => {
  await fc.assert(
    fc.asyncProperty(
      clockErrorsArbitrary,
      fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
      async (clockErrors, steps) => {
        const { sessionToken } = await server.createLearner();
        const clients = await Promise.all(clockErrors.map((clockErrorMs) => createClient(sessionToken, clockErrorMs)));
        let gradeCount = 0;

        for (const { clientIndex, action, wordId, grade, sync, isOverlapping, elapsedMs } of steps) {
          const { store, startSync } = clients[clientIndex];
          server.clockOffsetMs += elapsedMs;
          const actions = {
            learn: () => learnWord(store, wordId),
            grade: () => reviewWord(store, wordId, grade),
            gradeAndUndo: () => reviewWord(store, wordId, grade).undo(),
            toggleKnown: () => setWordKnown(store, wordId, !store.data.knownWords.has(wordId)),
            save: () => saveWords(store, [wordId]),
            note: () => saveNote(store, wordId, grade),
            delete: () => deleteSavedWord(store, wordId),
          };
          actions[action]();
          if (action === 'grade') gradeCount++;
          const runningSync = sync !== 'none' && startSync(sync);
          if (!isOverlapping) await runningSync;
        }

        await Promise.all(clients.map((client) => client.startSync()));
        const newDevice = await createClient(sessionToken);
        await Promise.all([...clients, newDevice].map((client) => client.startSync()));

        for (const { store } of clients)
          expect([store.data, store.records.tables.pendingRecords.size]).toEqual([newDevice.store.data, 0]);
        expect([...newDevice.store.data.log.values()].filter((entry) => entry.action !== 'learn')).toHaveLength(
          gradeCount,
        );
      },
    ),
    { seed: 20270301, numRuns: 40 },
  );
});

/** Uploads 3,000 cards, calling `interrupt` while the third request is in flight, then syncs until that succeeds. */
async function uploadWithInterruption(getServerUrl: () => string, interrupt: () => Promise<unknown>) {
  const { sessionToken } = await server.createLearner();
  const { store } = await createClient(sessionToken);
  putCards(
    store,
    Array.from({ length: 3000 }, (_value, index) => ({ wordId: `word${index}` })),
  );

  let requestCount = 0;
  async function sendSyncRequest(request) {
    const reply = postSync(getServerUrl(), sessionToken, request);
    if (++requestCount === 3) await Promise.allSettled([reply, interrupt()]);
    return reply;
  }
  await vi.waitFor(() => syncRecords(store.records, sendSyncRequest), { timeout: 50_000 });

  const newDevice = await createClient(sessionToken);
  await newDevice.startSync();
  return { uploadedCards: store.data.cards, downloadedCards: newDevice.store.data.cards };
}

test('killing the server in mid-sync loses nothing', async () => {
  let serverProcess = await spawnServer({ DATABASE_URL: server.database.url });
  onTestFinished(() => serverProcess.stop());

  const { uploadedCards, downloadedCards } = await uploadWithInterruption(
    () => serverProcess.url,
    async () => {
      await serverProcess.stop('SIGKILL');
      serverProcess = await spawnServer({ DATABASE_URL: server.database.url });
    },
  );

  expect(downloadedCards).toEqual(uploadedCards);
});

test('PostgreSQL ending every connection in mid-sync, as a restart does, loses nothing', async () => {
  const { uploadedCards, downloadedCards } = await uploadWithInterruption(
    () => server.api.url,
    () =>
      server.runQuery(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()",
      ),
  );

  expect(downloadedCards).toEqual(uploadedCards);
});

test('a device sends back what the server lost in a restore from a backup', async () => {
  const { sessionToken, uid } = await server.createLearner();
  const [phone, tablet] = [await createClient(sessionToken), await createClient(sessionToken)];
  learnWord(phone.store, 'inspect');
  await phone.startSync();
  await server.runQuery('DELETE FROM study_records WHERE uid = $1', [uid]);
  await server.runQuery('UPDATE users SET sync_revision = 0 WHERE uid = $1', [uid]);

  await phone.startSync();
  await tablet.startSync();

  expect(tablet.store.data).toEqual(phone.store.data);
  expect(tablet.store.data.log.size).toBe(1);
});
