import { loadCatalogue } from '@rootling/content';
import {
  Catalogue,
  createSeededRandom,
  DAY_MS,
  getLearnBatchSize,
  GRADES,
  groupByKeys,
  HOUR_MS,
  selectNewWords,
  selectQuizWords,
  selectReviewBatch,
} from '@rootling/domain';
import { beforeAll, expect, test } from 'vitest';
import { learnWord, reviewWord } from '../src/services/study/cards';
import { finishOpenQuiz, saveQuizAnswer } from '../src/services/study/quizAnswers';
import { TestDevice } from './support/TestDevice';

const YEAR_START = Date.parse('2027-01-01T00:00:00Z');
const DAILY_NEW = 5;

/** Berlin with its summer time, a stay in Tokyo, then one in Los Angeles. */
function getUtcOffsetMinutes(time: number) {
  const dayIndex = (time - YEAR_START) / DAY_MS;
  if (dayIndex >= 150 && dayIndex < 170) return 540;
  if (dayIndex >= 170 && dayIndex < 190) return -420;
  return time >= Date.parse('2027-03-28T01:00Z') && time < Date.parse('2027-10-31T01:00Z') ? 120 : 60;
}

const learnedWordIds: string[] = [];
const offers: { daysSinceLastChange: number; intervalDays: number }[] = [];
let store;

beforeAll(async () => {
  const { words, morphemes } = loadCatalogue();
  const catalogue = new Catalogue(words, morphemes);
  const random = createSeededRandom(2027);
  const device = new TestDevice();
  const lastChangeDays = new Map<string, number>();
  store = await device.openStore();
  store.updateSettings({ dailyNew: DAILY_NEW });

  function reviewDueCards() {
    const now = store.getNow();
    for (let batch; (batch = selectReviewBatch(store.data, now)).length > 0;) {
      for (const wordId of batch) {
        offers.push({
          daysSinceLastChange: now.studyDay - lastChangeDays.get(wordId),
          intervalDays: store.data.cards.get(wordId).intervalDays,
        });
        const { undo } = reviewWord(store, wordId, random() < 0.8 ? 'good' : GRADES[Math.floor(random() * 4)]);
        if (random() < 0.02) undo();
        else lastChangeDays.set(wordId, now.studyDay);
      }
    }
  }

  function learnNewWords() {
    const { data, settings, todayLog, now } = store.snapshot.get();
    for (const wordId of selectNewWords(catalogue, data, settings, getLearnBatchSize(settings.dailyNew, todayLog))) {
      learnWord(store, wordId);
      learnedWordIds.push(wordId);
      lastChangeDays.set(wordId, now.studyDay);
    }
  }

  function takeQuiz() {
    for (const wordId of selectQuizWords(store.data, store.getNow(), random))
      saveQuizAnswer(store, { kind: 'vocab', isPractice: false }, wordId, random() < 0.9);
    const cardsBefore = new Map(store.data.cards);
    finishOpenQuiz(store);
    for (const [wordId, card] of store.data.cards) {
      if (card !== cardsBefore.get(wordId)) lastChangeDays.set(wordId, store.getNow().studyDay);
    }
  }

  // Study sessions fall at any hour, often several in a day, with an occasional break of up to ten days.
  for (
    device.time = YEAR_START;
    device.time < YEAR_START + 365 * DAY_MS;
    device.time += Math.round(random() * (random() < 0.03 ? 10 * DAY_MS : 20 * HOUR_MS))
  ) {
    device.utcOffsetMinutes = getUtcOffsetMinutes(device.time);
    await store.records.flush();
    if (random() < 0.1) store = await device.openStore();
    store.refreshTime();
    if (random() < 0.3) takeQuiz();
    reviewDueCards();
    learnNewWords();
  }
  await store.records.flush();
  store = await device.openStore();
});

const countMaxGroupSize = (entries, getKey) =>
  Math.max(...[...groupByKeys(entries, (entry) => [getKey(entry)]).values()].map((group) => group.length));
const listLogEntries = (...actions: string[]) =>
  [...store.data.log.values()].filter((entry) => actions.includes(entry.action));

test('no card is lost', () => {
  expect(learnedWordIds.length).toBeGreaterThan(1000);
  expect([...store.data.cards.keys()].sort()).toEqual([...learnedWordIds].sort());
});

test('no card is offered before its interval has passed', () => {
  expect(offers.length).toBeGreaterThan(5000);
  expect(offers.filter((offer) => offer.daysSinceLastChange < offer.intervalDays)).toEqual([]);
});

test('no card is passed twice, or failed twice, in a study day', () => {
  const getCardDay = (entry) => `${entry.wordId} ${entry.studyDay}`;

  expect([
    countMaxGroupSize(listLogEntries('hard', 'good', 'easy'), getCardDay),
    countMaxGroupSize(listLogEntries('again'), getCardDay),
  ]).toEqual([1, 1]);
});

test('every grade is in the log once', () => {
  const repCount = [...store.data.cards.values()].reduce((sum, card) => sum + card.reps, 0);

  expect(listLogEntries(...GRADES)).toHaveLength(repCount);
});

test('no study day grants a second allowance', () => {
  expect(countMaxGroupSize(listLogEntries('learn'), (entry) => entry.studyDay)).toBe(DAILY_NEW);
});
