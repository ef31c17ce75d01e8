import { expect, test } from 'vitest';
import { matchesSavedWordFilter, matchWordList, sortSavedWords } from '../src';
import { createDueCard, createStudyData, loadFullCatalogue, NOW } from './support/fixtures';

const { catalogue } = loadFullCatalogue();

test.each([
  'inspect\ncolor\nwater',
  '\uFEFFInspect\r\n\r\nCOLOUR \r\nwater\r\n',
  'inspect, color; water, inspect.',
  'inspect\tcolor\twater\t\t',
  '1. inspect\n2) color\n3 water',
  '• inspect\n- color\n* water',
  '"inspect","color",“water”',
  'ｉｎｓｐｅｃｔ，color、\u00a0wat\u200ber',
])('the list %j gives its three words', (text) => {
  expect(matchWordList(catalogue, text)).toEqual({
    isTooLong: false,
    wordIds: ['inspect', 'color', 'water'],
    unmatchedEntries: [],
  });
});

test('a list names the entries that were not found', () => {
  expect(matchWordList(catalogue, 'inspect, Hygge, give up')).toMatchObject({
    wordIds: ['inspect'],
    unmatchedEntries: ['hygge', 'give up'],
  });
});

test('a list of more than 1,000 entries is refused', () => {
  expect(
    matchWordList(
      catalogue,
      catalogue.words
        .slice(0, 1001)
        .map((word) => word.id)
        .join(),
    ),
  ).toEqual({ isTooLong: true });
});

const data = createStudyData({
  saved: ['water', 'custom:hygge', 'color', 'inspect'],
  cards: [createDueCard('water', { state: 'mastered' }), createDueCard('inspect', { dueDay: NOW.studyDay + 3 })],
  known: ['color'],
});

test.each([
  ['dateAdded', ['inspect', 'color', 'custom:hygge', 'water']],
  ['alphabetical', ['color', 'custom:hygge', 'inspect', 'water']],
  ['dueNext', ['water', 'inspect', 'color', 'custom:hygge']],
])('the list sorts by %s', (sort, wordIds) => {
  expect(sortSavedWords(data, [...data.savedWords.values()], sort).map(({ wordId }) => wordId)).toEqual(wordIds);
});

test.each([
  ['learning', ['custom:hygge', 'inspect']],
  ['mastered', ['water']],
])('the %s filter leaves out known words', (filter, wordIds) => {
  expect([...data.savedWords.keys()].filter((wordId) => matchesSavedWordFilter(data, wordId, filter))).toEqual(wordIds);
});
