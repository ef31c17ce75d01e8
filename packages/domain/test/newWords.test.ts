import { expect, test } from 'vitest';
import {
  DEFAULT_SETTINGS,
  getLearnBatchSize,
  getLearnIntroduction,
  getStartBand,
  selectFamilyWords,
  selectNewWords,
} from '../src';
import { createDueCard, createLogEntry, createStudyData, loadFullCatalogue } from './support/fixtures';

const { catalogue } = loadFullCatalogue();
const EXAM_SETTINGS = { ...DEFAULT_SETTINGS, goal: 'exam', level: 4 };
const selectWords = (data, settings = EXAM_SETTINGS) =>
  selectNewWords(catalogue, data, settings, 10).map((id) => catalogue.getWord(id));
const listBandIds = (band: number) => catalogue.listWordsByBand(band).map((word) => word.id);

test.each([
  ['exam', 4, 5],
  ['travel', 1, 1],
  ['general', 3, 3],
  ['work', 2, 2],
  ['exam', 6, 6],
])('%s at level %i starts in band %i', (goal, level, band) => {
  expect(getStartBand({ goal, level })).toBe(band);
});

test.each([
  [30, 0, 10],
  [15, 10, 5],
  [5, 10, 0],
])('with %i a day and %i learned, a batch has %i words', (dailyNew, learnedCount, size) => {
  const todayLog = [createLogEntry(), ...Array(learnedCount).fill(createLogEntry({ action: 'learn' }))];

  expect(getLearnBatchSize(dailyNew, todayLog)).toBe(size);
});

test("a batch starts with the most frequent of the goal's words", () => {
  const travelWords = catalogue.listWordsByBand(2).filter((word) => word.goals.includes('travel'));

  const [firstWord] = selectWords(createStudyData(), { ...DEFAULT_SETTINGS, goal: 'travel', level: 3 });

  expect(travelWords).toContain(firstWord);
  expect(firstWord.frequency).toBe(Math.max(...travelWords.map((word) => word.frequency)));
});

test('words that share a root come together', () => {
  const rootIds = selectWords(createStudyData()).map((word) => catalogue.listRoots(word)[0].id);
  const runs = rootIds.filter((rootId, index) => rootId !== rootIds[index - 1]);

  expect(runs).toEqual([...new Set(rootIds)]);
  expect(runs.length).toBeLessThan(6);
});

test('saved words come first, and known or learned ones are skipped', () => {
  const data = createStudyData({
    saved: ['water', 'respect', 'inspect', 'custom:hygge'],
    known: ['respect'],
    cards: [createDueCard('inspect')],
  });

  expect(selectNewWords(catalogue, data, EXAM_SETTINGS, 2)).toEqual(['water', 'custom:hygge']);
});

test('the next band follows when the start band is used up', () => {
  const words = selectWords(createStudyData({ known: listBandIds(5).slice(1) }));

  expect(words.map((word) => word.band)).toEqual([5, ...Array(9).fill(6)]);
});

test('the last words of a band come before the next band, even when they share one root', () => {
  const remainingIds = catalogue
    .listFamily('cap-take')
    .filter((word) => word.band === 5 && catalogue.listRoots(word)[0].id === 'cap-take')
    .slice(0, 6)
    .map((word) => word.id);

  const words = selectWords(createStudyData({ known: listBandIds(5).filter((id) => !remainingIds.includes(id)) }));

  expect(words.map((word) => word.band)).toEqual([5, 5, 5, 5, 5, 5, 6, 6, 6, 6]);
});

test('no lower band is used when band 6 is used up', () => {
  expect(selectWords(createStudyData({ known: [...listBandIds(5), ...listBandIds(6)] }))).toEqual([]);
});

test('a family is learned from the start band, up to the count given', () => {
  const words = selectFamilyWords(catalogue, createStudyData(), EXAM_SETTINGS, 'spect-look', 2).map((id) =>
    catalogue.getWord(id),
  );

  expect(words).toMatchObject(Array(2).fill({ band: 5, morphemeIds: expect.arrayContaining(['spect-look']) }));
});

test.each([
  [[], 'root'],
  [['respect'], 'none'],
  [['respect', 'import'], 'workItOut'],
])('after %j, "inspect" is introduced by %s', (known, type) => {
  expect(getLearnIntroduction(catalogue, createStudyData({ known }), catalogue.getWord('inspect')).type).toBe(type);
});
