import { Catalogue, countLearnedWords } from '@rootling/domain';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import { learnWord, reviewWord, setWordKnown } from '../src/services/study/cards';
import { formatWordsCsv } from '../src/services/study/formatWordsCsv';
import { finishOpenQuiz, saveQuizAnswer } from '../src/services/study/quizAnswers';
import { deleteSavedWord, saveNote, saveWords } from '../src/services/study/savedWords';
import type { StudyStore } from '../src/services/study/StudyStore';
import { putCards, TestDevice } from './support/TestDevice';

let store: StudyStore;
beforeEach(async () => void (store = await new TestDevice().openStore()));

function takeQuiz(results: boolean[], isPractice = false) {
  for (const isCorrect of results) saveQuizAnswer(store, { kind: 'vocab', isPractice }, 'inspect', isCorrect);
  finishOpenQuiz(store);
  return store.data.cards.get('inspect');
}

describe('learning and reviewing', () => {
  test('marking a word as known uses no allowance', () => {
    setWordKnown(store, 'water', true);
    learnWord(store, 'water');
    learnWord(store, 'inspect');

    expect(countLearnedWords(store.snapshot.get().todayLog)).toBe(1);
  });

  test('undo restores the card and the log', () => {
    putCards(store, [{ wordId: 'inspect' }]);
    const card = store.data.cards.get('inspect');

    reviewWord(store, 'inspect', 'again').undo();

    expect([store.data.cards.get('inspect'), store.snapshot.get().todayLog]).toEqual([card, []]);
  });

  test('a card that is no longer due is not passed a second time', () => {
    putCards(store, [{ wordId: 'inspect' }]);

    reviewWord(store, 'inspect', 'good');
    reviewWord(store, 'inspect', 'good');

    expect(store.data.cards.get('inspect').intervalDays).toBe(10);
  });
});

describe('a quiz', () => {
  beforeEach(() => learnWord(store, 'inspect'));

  test('gives a word one grade, which is Again if any item was wrong', () => {
    expect(takeQuiz([true, false, true])).toMatchObject({ state: 'learning', ease: 2.3, reps: 1 });
  });

  test('taken four times in a row leaves a new word at 3 days', () => {
    expect([1, 2, 3, 4].map(() => takeQuiz([true]).intervalDays)).toEqual([3, 3, 3, 3]);
  });

  test('grades a missed extra as Again only once a study day', () => {
    takeQuiz([true]);

    expect([takeQuiz([false]).ease, takeQuiz([false]).ease]).toEqual([2.3, 2.3]);
  });

  test('taken as practice changes no card', () => {
    expect(takeQuiz([false], true)).toMatchObject({ state: 'new', reps: 0 });
  });
});

describe('the saved list', () => {
  test('creates no card', () => {
    saveWords(store, ['inspect']);

    expect([store.data.savedWords.size, store.data.cards.size]).toEqual([1, 0]);
  });

  test('keeps one row, with its note, when a word is added twice', () => {
    saveNote(store, 'inspect', 'look into');

    expect(saveWords(store, ['inspect'])).toBe(0);
    expect([...store.data.savedWords.values()]).toMatchObject([{ note: 'look into' }]);
  });

  test.each([
    ['inspect', true],
    ['custom:hygge', false],
  ])('deleting %s keeps its card: %s', (wordId, isCardKept) => {
    saveWords(store, [wordId]);
    learnWord(store, wordId);

    deleteSavedWord(store, wordId);

    expect(store.data.cards.has(wordId)).toBe(isCardKept);
  });

  test("undoing a deletion restores a custom word's note and card", () => {
    saveNote(store, 'custom:hygge', 'cozy');
    learnWord(store, 'custom:hygge');

    deleteSavedWord(store, 'custom:hygge')();

    expect([store.data.savedWords.get('custom:hygge').note, store.data.cards.size]).toEqual(['cozy', 1]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)\nsecond line', "'@SUM(A1)\nsecond line"],
    ['a "quote", 日本語', 'a "quote", 日本語'],
  ])('exports the note %j as text', (note, cell) => {
    saveNote(store, 'custom:hygge', note);

    const { data } = Papa.parse(formatWordsCsv(new Catalogue([], []), [...store.data.savedWords.values()], 'en'));

    expect(data).toEqual([['hygge', cell, '', '', '', cell]]);
  });
});
