import type { LocalizedText } from '../languages';

export const BANDS = [1, 2, 3, 4, 5, 6] as const;
export const WORD_GOALS = ['exam', 'travel', 'work'] as const;
export const MORPHEME_KINDS = ['prefix', 'root', 'suffix'] as const;
export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'preposition',
  'conjunction',
  'pronoun',
  'determiner',
  'number',
  'interjection',
] as const;

/** ISO 639 codes of the source languages that the app can name in every display language. */
// prettier-ignore
export const ORIGIN_LANGUAGES = [
  'en', 'ang', 'enm', 'sco', 'non', 'gem', 'frk', 'goh', 'de', 'nds', 'dum', 'nl', 'af', 'sv', 'no', 'da', 'is', 'yi',
  'la', 'grc', 'fro', 'frm', 'fr', 'xno', 'it', 'es', 'pt', 'oc', 'ca', 'cel', 'ga', 'gd', 'cy',
  'ar', 'he', 'fa', 'tr', 'sa', 'hi', 'ta', 'ms', 'zh', 'ja', 'ko', 'ru', 'cs', 'pl', 'hu', 'fi',
  'nah', 'tnq', 'alg', 'qu', 'tup', 'egy', 'haw', 'to', 'sw',
] as const;

/** In teaching order. */
export const GRAMMAR_TOPICS = [
  'articles',
  'plurals',
  'pronouns',
  'agreement',
  'present-tenses',
  'past-tenses',
  'present-perfect',
  'future',
  'questions',
  'prepositions',
  'comparisons',
  'modals',
  'verb-patterns',
  'passive',
  'word-formation',
  'conditionals',
] as const;

export type WordGoal = (typeof WORD_GOALS)[number];
export type MorphemeKind = (typeof MORPHEME_KINDS)[number];
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];
export type OriginLanguage = (typeof ORIGIN_LANGUAGES)[number];
export type GrammarTopic = (typeof GRAMMAR_TOPICS)[number];

/** Letters of a lemma as written. A linking letter has no `morphemeId`. */
export interface Segment {
  text: string;
  morphemeId?: string;
}

export interface OriginStep {
  lang: OriginLanguage;
  form: string;
}

export interface Word {
  /** The lemma in lower case. */
  id: string;
  lemma: string;
  ipa: string;
  pos: PartOfSpeech;
  band: number;
  /** From 1 (rare) to 9 (among the most common words). */
  frequency: number;
  goals: WordGoal[];
  definition: LocalizedText;
  example: string;
  morphemeIds: string[];
  segments: Segment[];
  /** Oldest step first; empty when the origin is unknown. */
  origin: OriginStep[];
  story: string;
  /** British spellings. */
  spellings?: string[];
  /** Irregular inflections. */
  forms?: string[];
  audioUrl?: string;
  /** Derived by `attachSynonyms`; a value given by an editor is ignored. */
  synonymIds?: string[];
  /** A retired entry is no longer taught or found, but existing cards still open it. */
  retired?: boolean;
}

export interface Morpheme {
  id: string;
  form: string;
  kind: MorphemeKind;
  variants: string[];
  originLang: OriginLanguage;
  source: string;
  meaning: LocalizedText;
  note?: LocalizedText;
  /** Morphemes with the same meaning from another source word. Listing a pair on one side is enough. */
  twinIds?: string[];
  /** Confusable morphemes with a different spelling. Those that share a spelling are derived. */
  lookalikeIds?: string[];
  synonymIds?: string[];
  retired?: boolean;
}

export interface GrammarItem {
  id: string;
  topic: GrammarTopic;
  /** Contains one gap, written `___`. */
  prompt: string;
  options: string[];
  answerIndex: number;
  explanation: LocalizedText;
  retired?: boolean;
}

export interface CatalogueEntries {
  words: Word[];
  morphemes: Morpheme[];
  grammarItems: GrammarItem[];
}
