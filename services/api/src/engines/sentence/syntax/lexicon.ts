import nlp from 'compromise';
import type { VerbForms } from './token';

interface Conjugation {
  Infinitive: string;
  PresentTense: string;
  PastTense: string;
  Gerund: string;
  Participle?: string;
}

interface IsolatedTerm {
  tags: string[];
  /** The two readings of an ambiguous word, such as "Noun|Verb". */
  switch?: string;
}

const TAGS_BY_READING: Record<string, string[]> = {
  Noun: ['Noun'],
  Actor: ['Noun', 'Actor'],
  Person: ['Noun'],
  Plural: ['Noun', 'Plural'],
  Adj: ['Adjective'],
  Verb: ['Verb'],
  Present: ['Verb'],
  Past: ['Verb', 'PastTense'],
  Gerund: ['Verb', 'Gerund'],
};

/** The tagger gives the past form for most of these, and the American "gotten". */
const PARTICIPLES = new Map([
  ['come', 'come'],
  ['become', 'become'],
  ['overcome', 'overcome'],
  ['run', 'run'],
  ['get', 'got'],
  ['do', 'done'],
]);

/** The tagger reads these irregular forms as base forms, names or adjectives. */
const BASE_FORMS = new Map(
  Object.entries({
    am: 'be',
    are: 'be',
    bit: 'bite',
    broken: 'break',
    done: 'do',
    drew: 'draw',
    knowing: 'know',
    known: 'know',
    left: 'leave',
    worn: 'wear',
  }),
);

export function getPossibleTags(word: string): Set<string> {
  const [sentence] = nlp(word).json() as { terms: IsolatedTerm[] }[];
  const term = sentence?.terms[0];
  const readings = term?.switch?.split('|') ?? [];
  return new Set([...(term?.tags ?? []), ...readings.flatMap((reading) => TAGS_BY_READING[reading] ?? [])]);
}

export function getVerbForms(word: string, possibleTags: ReadonlySet<string>): VerbForms | undefined {
  const baseForm = BASE_FORMS.get(word);
  if (baseForm) return getVerbForms(baseForm, new Set(['Verb']));
  // "Lay" and "bore" are base forms, and also the past of "lie" and "bear".
  if (!possibleTags.has('Verb') || possibleTags.has('Modal') || word === 'lay' || word === 'bore') return undefined;
  const formTag = ['Participle', 'PastTense', 'Gerund'].find((tag) => possibleTags.has(tag));
  const presentTag = /[^su]s$/.test(word) ? 'PresentTense' : 'Infinitive';
  const document = nlp(word);
  document.tag(formTag ?? presentTag);
  const [forms] = document.verbs().conjugate() as Conjugation[];
  if (!forms) return undefined;
  return {
    base: forms.Infinitive,
    thirdPerson: forms.PresentTense,
    past: forms.PastTense,
    participle: PARTICIPLES.get(forms.Infinitive) ?? forms.Participle ?? forms.PastTense,
    gerund: forms.Gerund,
  };
}

export function getPlural(noun: string): string {
  // The tagger takes this one as invariant.
  if (noun === 'euro') return 'euros';
  const document = nlp(noun);
  document.tag('Singular');
  document.nouns().toPlural();
  return document.text();
}

export function getSingular(noun: string): string {
  const document = nlp(noun);
  document.tag('Plural');
  document.nouns().toSingular();
  return document.text();
}

export function getDegrees(adjective: string): { Comparative?: string; Superlative?: string } {
  const document = nlp(adjective);
  document.tag('Adjective');
  return document.adjectives().conjugate()[0] ?? {};
}

export function getIndefiniteArticle(nextWord: string): string {
  const startsWithVowelSound = /^(?!uni[^mn]|us[eu]|uti|eu|one)[aeiou]|^(hour|hono|honest|heir)/.test(nextWord);
  return startsWithVowelSound ? 'an' : 'a';
}
