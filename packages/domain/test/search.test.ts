import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getFirstGloss, GLOSS_LANGUAGES, matchLanguage, SearchIndex } from '../src';
import { loadFullCatalogue, PROPERTY_OPTIONS } from './support/fixtures';

const { catalogue } = loadFullCatalogue();

function buildIndex(language) {
  const index = new SearchIndex(catalogue, language);
  index.indexEntries(Infinity);
  return index;
}

const englishIndex = buildIndex('en');
const searchWordIds = (index, query: string) => index.search(query).words.map((word) => word.id);

test.each([
  [' INSPECT ', 'inspect'],
  ['ｉｎｓｐｅｃｔ', 'inspect'],
  ['inspected', 'inspect'],
  ['studies', 'study'],
  ['stopped', 'stop'],
  ['wrote', 'write'],
  ['children', 'child'],
  ['colour', 'color'],
  ['organising', 'organize'],
  ['recieve', 'receive'],
  ['benevolant', 'benevolent'],
  ['hospit', 'hospital'],
  ['monday', 'monday'],
])('%j finds "%s" first', (query, wordId) => {
  expect(searchWordIds(englishIndex, query)[0]).toBe(wordId);
});

test.each([
  ['spect', 'spect-look'],
  ['spic', 'spect-look'],
  ['-ion', 'ion-act'],
  ['bene-', 'bene-well'],
  ['look', 'spect-look'],
])('"%s" finds the morpheme %s', (query, morphemeId) => {
  expect(englishIndex.search(query).morphemes[0].id).toBe(morphemeId);
});

test.each(GLOSS_LANGUAGES)('a meaning in %s finds its word', (language) => {
  expect(
    searchWordIds(buildIndex(language), getFirstGloss(catalogue.getWord('library').definition[language])),
  ).toContain('library');
});

test.each([
  ['ja', '書館'],
  ['zh-Hans', '书馆'],
  ['fr', 'bibliotheque'],
])('in %s, the partial or unaccented "%s" finds "library"', (language, query) => {
  expect(searchWordIds(buildIndex(language), query)).toContain('library');
});

test.each(['', '   ', '%_*', '😀', '\0', 'a'.repeat(5000)])('odd input %# finds nothing', (query) => {
  expect(englishIndex.search(query)).toEqual({ words: [], morphemes: [] });
});

test('any text gives a bounded result', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => englishIndex.search(query).words.length <= 30),
    PROPERTY_OPTIONS,
  );
});

test('a look-up suggests the lemma of an inflection instead of returning it', () => {
  const { word, suggestions } = englishIndex.lookUp('inspected');

  expect([word, suggestions[0]]).toEqual([null, 'inspect']);
});

test.each([
  [['pt-BR'], 'pt'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['nl', 'de-AT'], 'de'],
  [['in-ID'], 'id'],
  [['th'], 'en'],
])('device languages %j give %s', (tags, language) => {
  expect(matchLanguage(tags)).toBe(language);
});
