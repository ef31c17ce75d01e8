import { sumDayTotals } from '@rootling/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { openServices } from '../src/services/openServices';
import { NewerFormatError } from '../src/services/storage/format';
import { reviewWord } from '../src/services/study/cards';
import { finishOpenQuiz, saveQuizAnswer } from '../src/services/study/quizAnswers';
import { saveWords } from '../src/services/study/savedWords';
import storageV1 from './fixtures/storage-v1.json';
import { createLongHistory } from './support/createLongHistory';
import { InMemoryApi } from './support/InMemoryApi';
import { MemoryStorage } from './support/MemoryStorage';
import { putCards, TestDevice } from './support/TestDevice';

async function createDeviceWithCards() {
  const device = new TestDevice();
  const store = await device.openStore();
  putCards(store, [{ wordId: 'inspect' }, { wordId: 'water' }]);
  await store.records.flush();
  const inspectKey = [...device.storage.values].find(([, value]) => value.includes('inspect'))[0];
  return { device, store, inspectKey };
}

test.each([0, 1, 2, 3, 4])('a grade interrupted after %i writes is stored whole or not at all', async (writeCount) => {
  const { device, store } = await createDeviceWithCards();
  device.storage.remainingWriteCount = writeCount;
  reviewWord(store, 'inspect', 'good');
  await store.records.flush();
  device.storage.remainingWriteCount = Infinity;

  const { data } = await device.openStore();

  expect([data.cards.get('inspect').intervalDays, data.log.size]).toEqual(writeCount === 0 ? [4, 0] : [10, 1]);
});

test.each([0, 1, 3, 5, 20])(
  'a quiz whose summary is interrupted after %i writes is applied exactly once',
  async (writeCount) => {
    const { device, store } = await createDeviceWithCards();
    saveQuizAnswer(store, { kind: 'vocab', isPractice: false }, 'inspect', false);
    await store.records.flush();
    device.storage.remainingWriteCount = writeCount;
    finishOpenQuiz(store);
    await store.records.flush();
    device.storage.remainingWriteCount = Infinity;
    device.advanceDays(2);

    const { data } = (await openServices(device)).account.workspace.get().store;

    expect([data.cards.get('inspect').ease, data.log.size, data.attempts.size]).toEqual([2.3, 1, 1]);
  },
);

test('a failed write is reported, and its change is written once there is room', async () => {
  const { device, store } = await createDeviceWithCards();
  device.storage.remainingWriteCount = 0;
  reviewWord(store, 'inspect', 'good');
  await store.records.flush();
  expect(store.records.hasWriteFailed.get()).toBe(true);

  device.storage.remainingWriteCount = Infinity;
  await store.records.flush();

  expect(store.records.hasWriteFailed.get()).toBe(false);
  expect((await device.openStore()).data).toEqual(store.data);
});

test.each(['{"version":1,"data":[["insp', '{"version":1,"data":[["inspect",0,"soon"]]}', 'null'])(
  'the unreadable value %s is reported and kept, and the rest opens',
  async (text) => {
    const { device, inspectKey } = await createDeviceWithCards();
    device.storage.values.set(inspectKey, text);

    const store = await device.openStore();
    expect([[...store.data.cards.keys()], store.records.hasUnreadableData.get()]).toEqual([['water'], true]);

    putCards(store, [{ wordId: 'inspect' }]);
    await store.records.flush();
    expect([...device.storage.values.values()]).toContain(text);
  },
);

test('a failed read writes nothing', async () => {
  const { device } = await createDeviceWithCards();
  const valuesBefore = new Map(device.storage.values);
  device.storage.multiGet = () => Promise.reject(new Error('I/O error'));

  await expect(openServices(device)).rejects.toThrow('I/O error');

  expect(device.storage.values).toEqual(valuesBefore);
});

test("a later release's format is refused", async () => {
  const { device, inspectKey } = await createDeviceWithCards();
  device.storage.values.set(inspectKey, '{"version":2,"data":{}}');

  await expect(device.openStore()).rejects.toThrow(NewerFormatError);
});

test('the stored sample of format 1 opens whole', async () => {
  const { account, preferences } = await openServices({
    ...new TestDevice(),
    storage: new MemoryStorage(Object.entries(storageV1.values)),
    api: new InMemoryApi(),
  });
  const { data, settings } = account.workspace.get().store.snapshot.get();
  account.close();

  const collections = Object.fromEntries(
    Object.entries(data).map(([name, values]) => [name, Object.fromEntries(values)]),
  );
  expect({ ...collections, settings, preferences: preferences.get(), handle: account.session.profile.handle }).toEqual(
    storageV1.expected,
  );
});

describe('with 20,000 cards, 5,000 saved words and five years of reviews', () => {
  const device = new TestDevice();
  const wordIds = Array.from({ length: 20_000 }, (_value, index) => `word${index}`);
  let store;

  beforeAll(async () => {
    device.utcOffsetMinutes = -480;
    const initialStore = await device.openStore();
    createLongHistory(initialStore, wordIds, 1826, 110);
    saveWords(initialStore, wordIds.slice(0, 5000));
    await initialStore.records.flush();
    store = await device.openStore();
  });

  test("storage stays within a browser's 5 MB, and so within Android's 6 MB", () => {
    expect([...device.storage.values].flat().join('').length).toBeLessThan(5_000_000);
  });

  test('the latest 20,000 log entries remain, with totals for every day', () => {
    const totalsByDay = sumDayTotals(store.data.log.values(), store.data.archivedTotals.values());

    expect(store.data.log.size).toBe(20_000);
    expect([...totalsByDay.values()].map((day) => day.reviewCount)).toEqual(Array(1826).fill(110));
  });

  test('one grade writes less than 40 kB', async () => {
    device.storage.writtenCharacterCount = 0;

    reviewWord(store, 'word0', 'good');
    await store.records.flush();

    expect(device.storage.writtenCharacterCount).toBeLessThan(40_000);
  });
});
