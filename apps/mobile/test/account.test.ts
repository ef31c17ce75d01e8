import { listActiveCards, sumDayTotals } from '@rootling/domain';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { Account } from '../src/services/account/Account';
import { learnWord, reviewWord, setWordKnown } from '../src/services/study/cards';
import { saveQuizAnswer } from '../src/services/study/quizAnswers';
import { deleteSavedWord, saveNote, saveWords } from '../src/services/study/savedWords';
import { createLongHistory } from './support/createLongHistory';
import { InMemoryApi } from './support/InMemoryApi';
import { putCards, TestDevice } from './support/TestDevice';

let api: InMemoryApi;
beforeEach(() => void (api = new InMemoryApi()));

async function openApp(device = new TestDevice()) {
  const account = await Account.open({ ...device, api });
  onTestFinished(() => account.close());
  return {
    device,
    account,
    getStore: () => account.workspace.get().store,
    signIn: (handle = 'learner') => account.signIn(api.createSession(handle)),
  };
}

async function openSignedInApp() {
  const app = await openApp();
  await app.signIn();
  return app;
}

async function syncInOrder(...apps) {
  for (const { account } of apps) await account.refreshAccount();
}

const sumTotals = ({ data }) => sumDayTotals(data.log.values(), data.archivedTotals.values());

test("a guest's data moves to the account and reaches another device", async () => {
  const phone = await openApp();
  learnWord(phone.getStore(), 'inspect');

  await phone.signIn();

  expect((await phone.device.openStore('guest')).data.cards.size).toBe(0);
  expect((await openSignedInApp()).getStore().data.cards.has('inspect')).toBe(true);
});

test("a guest's later activity replaces none of the account's progress, notes or settings", async () => {
  const phone = await openSignedInApp();
  phone.getStore().updateSettings({ goal: 'exam' });
  putCards(phone.getStore(), [{ wordId: 'inspect', intervalDays: 40 }]);
  saveNote(phone.getStore(), 'inspect', 'look into');
  saveWords(phone.getStore(), ['water']);
  await syncInOrder(phone);
  const tablet = await openApp();
  tablet.device.advanceDays(1);
  tablet.getStore().updateSettings({ goal: 'work' });
  tablet.getStore().updateSettings({ goal: 'travel' });
  learnWord(tablet.getStore(), 'inspect');
  saveWords(tablet.getStore(), ['inspect', 'water']);
  deleteSavedWord(tablet.getStore(), 'water');

  await tablet.signIn();

  const { data, settings } = tablet.getStore().snapshot.get();
  expect([settings.goal, data.cards, data.savedWords]).toEqual([
    'exam',
    phone.getStore().data.cards,
    phone.getStore().data.savedWords,
  ]);
});

test('a long history has the same daily totals on every device, with the log trimmed', async () => {
  const phone = await openApp();
  createLongHistory(phone.getStore(), ['inspect'], 210, 100);
  await phone.signIn();
  for (let index = 0; index < 300; index++) reviewWord(phone.getStore(), 'inspect', 'again');
  const expectedTotals = sumTotals(phone.getStore());
  await syncInOrder(phone);

  const tablet = await openSignedInApp();

  for (const app of [phone, tablet])
    expect([sumTotals(app.getStore()), app.getStore().data.log.size]).toEqual([expectedTotals, 20_000]);
});

test('undoing a synced grade undoes it everywhere', async () => {
  const [phone, tablet] = [await openSignedInApp(), await openSignedInApp()];
  putCards(phone.getStore(), [{ wordId: 'inspect' }]);
  const { undo } = reviewWord(phone.getStore(), 'inspect', 'easy');
  await syncInOrder(phone, tablet);

  undo();
  await syncInOrder(phone, tablet);

  expect([tablet.getStore().data.cards.get('inspect').intervalDays, tablet.getStore().data.log.size]).toEqual([4, 0]);
});

test('a word marked as known on one device can be taken back on another', async () => {
  const [phone, tablet] = [await openSignedInApp(), await openSignedInApp()];
  setWordKnown(phone.getStore(), 'water', true);
  await syncInOrder(phone, tablet);
  expect(tablet.getStore().data.knownWords.size).toBe(1);

  setWordKnown(tablet.getStore(), 'water', false);
  await syncInOrder(tablet, phone);

  expect(phone.getStore().data.knownWords.size).toBe(0);
});

test('a device away for 90 days brings no deleted word back', async () => {
  const [phone, tablet] = [await openSignedInApp(), await openSignedInApp()];
  saveWords(phone.getStore(), ['inspect']);
  await syncInOrder(phone, tablet);
  deleteSavedWord(phone.getStore(), 'inspect');
  tablet.device.advanceDays(90);

  await syncInOrder(phone, tablet, phone);

  expect([phone, tablet].map((app) => app.getStore().data.savedWords.size)).toEqual([0, 0]);
});

test('a 401 keeps the queue until the learner signs in again', async () => {
  const phone = await openSignedInApp();
  learnWord(phone.getStore(), 'inspect');
  api.accountsByToken.clear();
  await syncInOrder(phone);
  expect(phone.account.session.isExpired).toBe(true);

  await phone.signIn();

  expect((await openSignedInApp()).getStore().data.cards.has('inspect')).toBe(true);
});

test("one account's unsent changes never reach the next account on the device", async () => {
  const phone = await openSignedInApp();
  learnWord(phone.getStore(), 'inspect');
  api.accountsByToken.clear();

  await phone.signIn('another_learner');

  expect(phone.getStore().data.cards.size).toBe(0);
  expect(api.accountsByToken.get(phone.account.session.sessionToken).storedRecords).toEqual([]);
});

test('the queue survives a restart while offline', async () => {
  const phone = await openSignedInApp();
  api.isOffline = true;
  learnWord(phone.getStore(), 'inspect');
  await syncInOrder(phone);
  await phone.getStore().records.flush();
  api.isOffline = false;

  await syncInOrder(await openApp(phone.device));

  expect((await openSignedInApp()).getStore().data.cards.has('inspect')).toBe(true);
});

test('a refused change stays queued and does not hold up the others', async () => {
  const phone = await openSignedInApp();
  putCards(phone.getStore(), [{ wordId: 'inspect', ease: 0.1 }, { wordId: 'water' }]);

  await syncInOrder(phone);

  expect([...phone.getStore().records.tables.pendingRecords].map(({ key }) => key)).toEqual(['inspect']);
  expect(phone.account.workspace.get().sync.status.get().state).toBe('refused');
});

test('an unreadable value is restored by the next sync', async () => {
  const phone = await openSignedInApp();
  learnWord(phone.getStore(), 'inspect');
  await syncInOrder(phone);
  const { values } = phone.device.storage;
  values.set(
    [...values.keys()].find((key) => key.includes(':card:')),
    'garbage',
  );

  const restartedApp = await openApp(phone.device);
  await syncInOrder(restartedApp);

  expect(restartedApp.getStore().data).toEqual(phone.getStore().data);
});

test('signing out leaves an empty guest and nothing of the account', async () => {
  const phone = await openSignedInApp();
  const { uid } = phone.account.session.profile;
  learnWord(phone.getStore(), 'inspect');

  await phone.account.signOut();

  expect(phone.getStore().data.cards.size).toBe(0);
  expect([...phone.device.storage.values].join()).not.toMatch(new RegExp(`${uid}|inspect`));
});

test('signing in over a synced account removes that account from the device', async () => {
  const phone = await openSignedInApp();
  learnWord(phone.getStore(), 'inspect');

  await phone.signIn('another_learner');

  expect([...phone.device.storage.values].join()).not.toContain('inspect');
  expect((await openSignedInApp()).getStore().data.cards.has('inspect')).toBe(true);
});

test('a quiz applied at a much later launch does not replace a newer grade from another device', async () => {
  const [phone, tablet] = [await openSignedInApp(), await openSignedInApp()];
  putCards(phone.getStore(), [{ wordId: 'inspect' }]);
  saveQuizAnswer(phone.getStore(), { kind: 'vocab', isPractice: false }, 'inspect', false);
  await syncInOrder(phone, tablet);
  tablet.device.advanceDays(1);
  reviewWord(tablet.getStore(), 'inspect', 'good');
  phone.device.advanceDays(30);

  const restartedPhone = await openApp(phone.device);
  await syncInOrder(tablet, restartedPhone);

  expect(restartedPhone.getStore().data.cards.get('inspect').intervalDays).toBe(10);
});

test('a word deleted and saved again between syncs does not get its old note back', async () => {
  const phone = await openSignedInApp();
  saveNote(phone.getStore(), 'inspect', 'old note');
  await syncInOrder(phone);

  deleteSavedWord(phone.getStore(), 'inspect');
  saveWords(phone.getStore(), ['inspect']);
  await syncInOrder(phone);

  expect(phone.getStore().data.savedWords.get('inspect').note).toBe('');
});

test('a deleted custom word does not return because another device graded it', async () => {
  const [phone, tablet] = [await openSignedInApp(), await openSignedInApp()];
  saveWords(phone.getStore(), ['custom:hygge']);
  await syncInOrder(phone, tablet);
  deleteSavedWord(phone.getStore(), 'custom:hygge');
  tablet.device.advanceDays(1);
  reviewWord(tablet.getStore(), 'custom:hygge', 'good');

  await syncInOrder(phone, tablet);

  expect(listActiveCards(tablet.getStore().data)).toEqual([]);
});
