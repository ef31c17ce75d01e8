import { expect, test } from 'vitest';
import {
  buildFamilyTree,
  getLiteralSense,
  listLookalikes,
  listSpellingChanges,
  listTwins,
  rankMorphemes,
} from '../src';
import { createStudyData, loadFullCatalogue } from './support/fixtures';

const { catalogue } = loadFullCatalogue();
const listIds = (entries) => entries.map(({ id }) => id);

test.each([
  ['impossible', { reason: 'beforeLetter', written: 'im-', base: 'in-', nextLetter: 'p' }],
  ['affect', { reason: 'beforeLetter', written: 'af-', base: 'ad-', nextLetter: 'f' }],
  ['surface', { reason: 'variant', written: 'sur-', base: 'super-' }],
  ['writer', { reason: 'droppedE', base: 'write' }],
  ['runner', { reason: 'doubledLetter', base: 'run' }],
])('the changed spelling in "%s" is explained', (wordId, change) => {
  expect(listSpellingChanges(catalogue, catalogue.getWord(wordId))[0]).toMatchObject(change);
});

test("the literal sense is the parts' meanings in order", () => {
  expect(getLiteralSense(catalogue, catalogue.getWord('respect'), 'en')).toBe('back + look');
});

test('a derived word hangs under its base', () => {
  const branch = buildFamilyTree(catalogue, 'spect-look').find(({ word }) => word.id === 'inspect');

  expect(listIds(branch.derivedWords)).toContain('inspection');
});

test("every root's tree holds each word of the family once", () => {
  for (const { id } of catalogue.listMorphemesByKind('root')) {
    const treeWords = buildFamilyTree(catalogue, id).flatMap(({ word, derivedWords }) => [word, ...derivedWords]);
    expect(listIds(treeWords).sort(), id).toEqual(listIds(catalogue.listFamily(id)).sort());
  }
});

test('morphemes that share a spelling are look-alikes', () => {
  expect(listIds(listLookalikes(catalogue, catalogue.getMorpheme('in-not')))).toContain('in-into');
});

test.each([
  ['aqua-water', 'hydr-water'],
  ['hydr-water', 'aqua-water'],
])('%s has the twin %s', (id, twinId) => {
  expect(listIds(listTwins(catalogue, catalogue.getMorpheme(id)))).toContain(twinId);
});

test('a root drops in the ranking once its words are met', () => {
  const [first] = rankMorphemes(catalogue, createStudyData(), 'root', 1);

  const ranking = rankMorphemes(
    catalogue,
    createStudyData({ known: listIds(catalogue.listFamily(first.morpheme.id)) }),
    'root',
    1,
  );

  expect(ranking.findIndex(({ morpheme }) => morpheme === first.morpheme)).toBe(
    ranking.findIndex(({ availableCount }) => availableCount === 0),
  );
});
