import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCard, DAY_MS, gradeCard, GRADES, hasReachedLapseLimit, isDue } from '../src';
import { createDueCard, createMoment, NOW, PROPERTY_OPTIONS } from './support/fixtures';

const applyGrade = (grade, fields = {}) => gradeCard(createDueCard('inspect', fields), grade, NOW);

test('a new card has ease 2.5 and is due the next study day', () => {
  expect(createCard('inspect', NOW)).toMatchObject({
    state: 'new',
    ease: 2.5,
    intervalDays: 1,
    dueDay: NOW.studyDay + 1,
  });
});

test('first grades give 1, 2, 3 and 4 days', () => {
  expect(GRADES.map((grade) => gradeCard(createCard('inspect', NOW), grade, NOW).intervalDays)).toEqual([1, 2, 3, 4]);
});

test.each([
  ['good', 4, 2.5, 10, 2.5],
  ['good', 25, 2.2, 55, 2.2],
  ['hard', 2, 2.5, 3, 2.5],
  ['hard', 3, 2.5, 4, 2.5],
  ['easy', 4, 2.5, 13, 2.65],
  ['again', 40, 2.5, 1, 2.3],
  ['again', 4, 1.4, 1, 1.3],
  ['easy', 30_000, 2.5, 36_500, 2.65],
])('%s takes interval %i at ease %d to %i at ease %d', (grade, intervalDays, ease, expectedInterval, expectedEase) => {
  expect(applyGrade(grade, { intervalDays, ease })).toMatchObject({
    intervalDays: expectedInterval,
    ease: expectedEase,
    due: NOW.at + expectedInterval * DAY_MS,
  });
});

test('an overdue card gets no bonus', () => {
  expect(applyGrade('good', { dueDay: NOW.studyDay - 50 }).intervalDays).toBe(10);
});

test('a pass sets mastered from 30 days', () => {
  expect([24, 25].map((intervalDays) => applyGrade('hard', { intervalDays }).state)).toEqual(['review', 'mastered']);
});

test.each([
  ['new', 0],
  ['learning', 0],
  ['review', 1],
  ['mastered', 1],
])('Again from %s sets learning and counts %i lapses', (state, lapses) => {
  expect(applyGrade('again', { state })).toMatchObject({ state: 'learning', lapses });
});

test('only the grade that causes the 8th lapse reaches the lapse limit', () => {
  const hasReachedLimit = (lapses, grade) =>
    hasReachedLapseLimit(createDueCard('inspect', { lapses }), applyGrade(grade, { lapses }));

  expect([hasReachedLimit(6, 'again'), hasReachedLimit(7, 'again'), hasReachedLimit(8, 'good')]).toEqual([
    false,
    true,
    false,
  ]);
});

test('Again on Monday 22:30 returns on Tuesday from 04:00', () => {
  const card = gradeCard(createDueCard('inspect'), 'again', createMoment('2027-03-01T22:30+09:00', 540));

  const dueStates = ['03:59', '04:00', '07:00'].map((time) =>
    isDue(card, createMoment(`2027-03-02T${time}+09:00`, 540).studyDay),
  );

  expect(dueStates).toEqual([false, true, true]);
});

test('any history keeps ease in whole hundredths from 1.3, and the interval a whole number within its limits', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...GRADES), { maxLength: 80, size: 'max' }), (grades) => {
      const card = grades.reduce((current, grade) => gradeCard(current, grade, NOW), createCard('inspect', NOW));

      expect(card.ease).toBe(Math.max(1.3, Number(card.ease.toFixed(2))));
      expect(card.intervalDays).toBe(Math.min(36_500, Math.max(1, Math.round(card.intervalDays))));
    }),
    PROPERTY_OPTIONS,
  );
});
