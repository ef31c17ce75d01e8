import { expect, test } from 'vitest';
import type { TextBlock } from '../../src/engines/photo/recognizeText';
import { selectEnglishWords } from '../../src/engines/photo/selectEnglishWords';

const HEADWORDS = ['benevolent', 'inspect', 'transport', 'predict', 'portable'];
const TRANSLATIONS = ['benévolo', 'inspeccionar', 'llevar transportar', 'predecir', 'portátil'];

function createBlock(lines: string[]): TextBlock {
  return { lines: lines.map((line) => line.split(' ')) };
}

test('keeps a word of English text that the dictionary lacks', () => {
  expect(selectEnglishWords([createBlock(['the mediterranean coast'])])).toEqual(['the', 'mediterranean', 'coast']);
});

test('rejects foreign text that shares words with English', () => {
  expect(selectEnglishWords([createBlock(['el director del hospital llegó tarde'])])).toEqual([]);
});

test('rejects a few short words, as read from a texture', () => {
  expect(selectEnglishWords([createBlock(['an', 'tee'])])).toEqual([]);
});

test('accepts a bare vocabulary list', () => {
  expect(selectEnglishWords([createBlock(HEADWORDS)])).toEqual(HEADWORDS);
});

test('accepts a vocabulary list with a translation on each line', () => {
  const lines = HEADWORDS.map((headword, index) => `${headword} ${TRANSLATIONS[index]}`);

  expect(selectEnglishWords([createBlock(lines)])).toEqual(HEADWORDS);
});

test('accepts a vocabulary list with a column of translations', () => {
  expect(selectEnglishWords([createBlock(TRANSLATIONS), createBlock(HEADWORDS)])).toEqual(HEADWORDS);
});
