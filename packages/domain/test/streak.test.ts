import { expect, test } from 'vitest';
import { countStreak, resolveStudyMoment, sumDayTotals } from '../src';
import { createLogEntry, createMoment, NOW } from './support/fixtures';

const getStreak = (moments, now) => countStreak(sumDayTotals(moments.map(createLogEntry), []), now);
const listEarlierDays = (...dayCounts: number[]) =>
  dayCounts.map((dayCount) => ({ studyDay: NOW.studyDay - dayCount }));

test('the streak counts consecutive days up to a missed one', () => {
  expect(getStreak(listEarlierDays(0, 1, 2, 4), NOW)).toBe(3);
});

test('an empty today does not break the streak', () => {
  expect(getStreak(listEarlierDays(1, 2), NOW)).toBe(2);
});

test('an empty yesterday breaks the streak', () => {
  expect(getStreak(listEarlierDays(2, 3), NOW)).toBe(0);
});

test('a date skipped by flying east does not break the streak', () => {
  const losAngelesMonday = createMoment('2027-03-01T22:00-08:00', -480);
  const sydneyWednesday = createMoment('2027-03-03T09:00+11:00', 660);

  expect(getStreak([losAngelesMonday, sydneyWednesday], sydneyWednesday)).toBe(2);
});

test('the start of summer time does not excuse a missed day', () => {
  const saturday = createMoment('2027-03-27T12:00+01:00', 60);
  const monday = createMoment('2027-03-29T12:00+02:00', 120);

  expect(getStreak([saturday, monday], monday)).toBe(1);
});

test('flying west does not return to an earlier study day', () => {
  const tokyoTuesday = createMoment('2027-03-02T07:00+09:00', 540);
  const honoluluMonday = { at: Date.parse('2027-03-01T21:00-10:00'), utcOffsetMinutes: -600 };

  expect(resolveStudyMoment(honoluluMonday, (day) => day === tokyoTuesday.studyDay).studyDay).toBe(
    tokyoTuesday.studyDay,
  );
});

test('daily totals count each action under its own heading', () => {
  const log = ['learn', 'again', 'good', 'hard', 'practice'].map((action) => createLogEntry({ action }));

  expect(sumDayTotals(log, []).get(NOW.studyDay)).toMatchObject({
    learnedCount: 1,
    reviewCount: 3,
    passCount: 2,
    practiceCount: 1,
  });
});
