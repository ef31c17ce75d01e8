import type { z } from 'zod';
import { listWordForms } from '../catalogue/inflections';
import type { CatalogueEntries, GrammarItem, Morpheme, Word } from '../catalogue/types';
import { groupByKeys } from '../collections';
import { LANGUAGES } from '../languages';
import { tokenizeLatinWords } from '../text';
import { grammarItemSchema, morphemeSchema, wordSchema } from './entries';
import { formatIssues } from './primitives';

const MIN_EXAMPLE_WORDS = 6;
const MAX_EXAMPLE_WORDS = 16;
const FAMILY_SIZE_REQUIRING_NOTE = 5;

export interface CatalogueProblem {
  collection: keyof CatalogueEntries;
  id: string;
  reason: string;
}

type MorphemeIndex = ReadonlyMap<string, Morpheme>;

function* checkWord(word: Word, morphemes: MorphemeIndex): Generator<string> {
  const spelled = word.segments.map((segment) => segment.text).join('');
  if (spelled !== word.lemma) yield `segments spell "${spelled}", expected "${word.lemma}"`;
  if (word.id !== word.lemma.toLowerCase()) yield `id must be the lemma "${word.lemma}" in lower case`;

  const segmentIds = word.segments.flatMap((segment) => segment.morphemeId ?? []);
  if (segmentIds.join() !== word.morphemeIds.join())
    yield `morphemeIds must be [${segmentIds.join(', ')}], as in segments`;
  for (const id of segmentIds) {
    const morpheme = morphemes.get(id);
    if (!morpheme) yield `morpheme "${id}" does not exist`;
    else if (morpheme.retired && !word.retired) yield `morpheme "${id}" is retired`;
  }
  if (segmentIds.every((id) => morphemes.has(id) && morphemes.get(id)?.kind !== 'root')) yield 'no segment is a root';

  const syllableCount = word.ipa.match(/[aeɔ]ɪ|[ao]ʊ|[aeiouɑæɔəɛɜɪʊʌ]/g)?.length ?? 0;
  if (syllableCount > 1 && !word.ipa.includes('ˈ')) yield `ipa "${word.ipa}" has no primary stress mark`;
  if (tokenizeLatinWords(word.definition.en).includes(word.id)) yield 'definition.en contains the lemma';

  const forms = listWordForms(word);
  if (!tokenizeLatinWords(word.example).some((token) => forms.includes(token)))
    yield 'example contains no form of the lemma';
  const wordCount = word.example.split(' ').length;
  if (wordCount < MIN_EXAMPLE_WORDS || wordCount > MAX_EXAMPLE_WORDS) {
    yield `example has ${wordCount} words, expected ${MIN_EXAMPLE_WORDS} to ${MAX_EXAMPLE_WORDS}`;
  }
}

function* checkMorpheme(morpheme: Morpheme, morphemes: MorphemeIndex, familySize: number): Generator<string> {
  if (morpheme.kind !== 'root') {
    const missing = LANGUAGES.filter((language) => !morpheme.note?.[language]);
    if (missing.length > 0) yield `note is missing in ${missing.join(', ')}`;
  } else if (familySize >= FAMILY_SIZE_REQUIRING_NOTE && !morpheme.note) {
    yield `note is required for a root with ${familySize} words`;
  }
  for (const id of [...(morpheme.twinIds ?? []), ...(morpheme.lookalikeIds ?? [])]) {
    if (id === morpheme.id) yield 'lists itself as a twin or look-alike';
    if (!morphemes.has(id)) yield `twin or look-alike "${id}" does not exist`;
  }
}

function* checkGrammarItem(item: GrammarItem): Generator<string> {
  if (item.prompt.split('___').length !== 2) yield 'prompt must contain exactly one gap (___)';
  if (item.answerIndex >= item.options.length) yield `answerIndex ${item.answerIndex} is outside options`;
  if (new Set(item.options).size !== item.options.length) yield 'options contain a duplicate';
}

function validateEntries<Entry extends { id: string }>(
  collection: keyof CatalogueEntries,
  entries: readonly Entry[],
  schema: z.ZodType<Entry>,
  checkEntry: (entry: Entry) => Iterable<string>,
): CatalogueProblem[] {
  const seenIds = new Set<string>();
  return entries.flatMap((entry) => {
    const parsed = schema.safeParse(entry);
    const reasons = parsed.success ? [...checkEntry(entry)] : [formatIssues(parsed.error)];
    if (seenIds.has(entry.id)) reasons.push('id is used twice');
    seenIds.add(entry.id);
    return reasons.map((reason) => ({ collection, id: entry.id, reason }));
  });
}

/** Checks each entry's shape and the references between entries. Source files and editors' changes both pass here. */
export function validateCatalogue({ words, morphemes, grammarItems }: CatalogueEntries): CatalogueProblem[] {
  const morphemesById = new Map(morphemes.map((morpheme) => [morpheme.id, morpheme]));
  const families = groupByKeys(words, (word) => word.morphemeIds);
  return [
    ...validateEntries('morphemes', morphemes, morphemeSchema, (morpheme) =>
      checkMorpheme(morpheme, morphemesById, families.get(morpheme.id)?.length ?? 0),
    ),
    ...validateEntries('words', words, wordSchema, (word) => checkWord(word, morphemesById)),
    ...validateEntries('grammarItems', grammarItems, grammarItemSchema, checkGrammarItem),
  ];
}
