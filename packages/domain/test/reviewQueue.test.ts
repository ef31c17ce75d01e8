import { expect, test } from 'vitest';
import { forecastDueCounts, listDueCards, listReviewSteps, selectReviewBatch } from '../src';
import { createDueCard, createStudyData, NOW } from './support/fixtures';

const createOverdueCard = (wordId: string, overdueDays: number, intervalDays = 4) =>
  createDueCard(wordId, { dueDay: NOW.studyDay - overdueDays, intervalDays });

test('the card most overdue relative to its interval comes first', () => {
  const cards = [
    createOverdueCard('long', 10, 100),
    createOverdueCard('short', 2, 1),
    createOverdueCard('medium', 5, 10),
  ];

  expect(selectReviewBatch(createStudyData({ cards }), NOW)).toEqual(['short', 'medium', 'long']);
});

test('a batch has 20 cards while the total counts them all', () => {
  const data = createStudyData({ cards: Array.from({ length: 45 }, (_value, index) => createDueCard(`word${index}`)) });

  expect([selectReviewBatch(data, NOW).length, listDueCards(data, NOW).length]).toEqual([20, 45]);
});

test('mastered cards fall due, while known words and future cards are left out', () => {
  const cards = [
    createDueCard('mastered', { state: 'mastered' }),
    createDueCard('known'),
    createOverdueCard('future', -1),
  ];

  expect(selectReviewBatch(createStudyData({ cards, known: ['known'] }), NOW)).toEqual(['mastered']);
});

test('a review of a list takes its words without cards as new', () => {
  expect(selectReviewBatch(createStudyData({ cards: [createDueCard('unlisted')] }), NOW, ['listed'])).toEqual([
    'listed',
  ]);
});

test('a word rated Again returns at the end as a repeat', () => {
  expect(listReviewSteps(['first', 'second'], ['again'])).toEqual([
    { wordId: 'first', isRepeat: false },
    { wordId: 'second', isRepeat: false },
    { wordId: 'first', isRepeat: true },
  ]);
});

test('the forecast counts overdue cards for today', () => {
  expect(
    forecastDueCounts(
      [9, 0, -2, -3].map((days) => createOverdueCard('word', days)),
      NOW.studyDay,
      3,
    ),
  ).toEqual([2, 0, 1]);
});
