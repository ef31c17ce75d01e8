import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  compareSpelling,
  createQuestion,
  createSeededRandom,
  createSilentQuestion,
  generateQuiz,
  isResponseCorrect,
  QUESTION_TYPES,
  selectPracticeWords,
  selectQuizWords,
} from '../src';
import { createDueCard, createStudyData, loadFullCatalogue, NOW, PROPERTY_OPTIONS } from './support/fixtures';

const { catalogue } = loadFullCatalogue();
const context = { catalogue, language: 'en', random: createSeededRandom(1) };

test('any list gives 10 questions, with every type that its words allow', () => {
  const wordIds = fc.uniqueArray(
    fc.nat(catalogue.words.length - 1).map((index) => catalogue.words[index].id),
    { minLength: 1, maxLength: 10 },
  );
  fc.assert(
    fc.property(wordIds, (ids) => {
      const questions = generateQuiz(ids, 10, context);
      const allowedTypes = QUESTION_TYPES.filter((type) => ids.some((id) => createQuestion(type, id, context)));

      expect(questions).toHaveLength(10);
      expect(new Set(questions.map((question) => question.type))).toEqual(new Set(allowedTypes));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a short list repeats its words under other types', () => {
  const questions = generateQuiz(['inspect', 'predict', 'benevolent'], 10, context);

  expect(new Set(questions.map(({ wordId, type }) => wordId + type)).size).toBe(10);
});

test('an empty list gives no questions', () => {
  expect(generateQuiz([], 10, context)).toEqual([]);
});

test('due and new cards come before extras, and known words are left out', () => {
  const dueDay = NOW.studyDay + 1;
  const cards = [
    createDueCard('extra', { dueDay }),
    createDueCard('new', { state: 'new', dueDay }),
    createDueCard('due'),
    createDueCard('known'),
  ];

  expect(selectQuizWords(createStudyData({ cards, known: ['known'] }), NOW, context.random)).toEqual([
    'due',
    'new',
    'extra',
  ]);
});

test.each([
  ['color', true],
  [' Colour ', true],
  ['ｃｏｌｏｒ', true],
  ['collor', false],
])('spelling "color" as %j is accepted: %s', (text, isAccepted) => {
  expect(isResponseCorrect(createQuestion('spell', 'color', context), text)).toBe(isAccepted);
});

test('the wrong letters of a spelling are marked', () => {
  const { typed, expected } = compareSpelling('seperate', 'separate');

  expect([typed, expected].map((runs) => runs.filter((run) => !run.isMatch).map((run) => run.text))).toEqual([
    ['e'],
    ['a'],
  ]);
});

test("a custom word's clue is its note, without the word itself", () => {
  expect(createQuestion('spell', 'custom:hygge', { ...context, getNote: () => 'Hygge is coziness' }).clue).toBe(
    '… is coziness',
  );
});

test('a spelling question is replaced by another type about the same word', () => {
  expect(createSilentQuestion('inspect', ['predict'], context)).toMatchObject({ type: 'build', wordId: 'inspect' });
});

test('repeated practice reaches every word of a long list', () => {
  const wordIds = catalogue.words.slice(0, 25).map((word) => word.id);

  const askedWordIds = wordIds.flatMap(() => selectPracticeWords(createStudyData(), NOW, context.random, wordIds));

  expect(new Set(askedWordIds)).toEqual(new Set(wordIds));
});
