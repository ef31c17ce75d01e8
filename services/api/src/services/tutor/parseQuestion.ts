import {
  findWordsByForm,
  formatMorpheme,
  hyphenateForm,
  isOwnRoot,
  normalizeText,
  removeDiacritics,
  removeDuplicates,
  type Catalogue,
  type Language,
  type Morpheme,
  type Word,
} from '@rootling/domain';
import { TUTOR_LOCALES } from '../../locales/tutor';
import { TUTOR_TOPICS, type TutorTopic } from '../../locales/tutor/types';

const MAX_WORDS = 2;
const MAX_MORPHEMES = 3;
const QUOTED_TERM = /(?:["“”„«「『]|(?<![a-z])') ?(-?[a-z]+-?) ?["“”»」』']/g;
/** An English term with any affix hyphen, or a run of another script. */
const TOKEN = /-?\p{sc=Latin}+-?|[^\P{L}\p{sc=Latin}]+/gu;
const ALPHABETIC_START = /^-?[\p{sc=Latin}\p{sc=Cyrillic}]/u;

export interface ParsedQuestion {
  words: Word[];
  morphemes: Morpheme[];
  topics: TutorTopic[];
  /** False when the question asks for something other than the catalogue's facts about its entries. */
  isAnswerable: boolean;
}

function findMorphemes(catalogue: Catalogue, term: string): Morpheme[] {
  const candidates = catalogue.morphemes.filter((morpheme) => !isOwnRoot(morpheme));
  const byForm = candidates.filter((morpheme) => term === morpheme.form || term === formatMorpheme(morpheme));
  if (byForm.length > 0) return byForm;
  return candidates.filter(({ variants, kind }) =>
    variants.some((variant) => term === variant || term === hyphenateForm(variant, kind)),
  );
}

/** Splits a question into the topics that its keywords signal and the remaining terms. It may be in English or `language`. */
function splitQuestion(
  question: string,
  language: Language,
): { topics: (TutorTopic | 'compare')[]; quotedTerms: string[]; otherTerms: string[]; keywordTerms: string[] } {
  const locales = removeDuplicates([TUTOR_LOCALES.en, TUTOR_LOCALES[language]]);
  const text = removeDiacritics(normalizeText(question));
  const tokens =
    text
      .replace(QUOTED_TERM, ' ')
      .replace(/(?<=\p{sc=Latin})-(?=\p{sc=Latin})/gu, ' ')
      .match(TOKEN) ?? [];
  const spacedText = ` ${tokens.join(' ')} `;

  const topics = new Set<TutorTopic | 'compare'>();
  const keywordTokens = new Set<string>();
  for (const topic of [...TUTOR_TOPICS, 'compare'] as const) {
    for (const keyword of locales.flatMap((locale) => locale.keywords[topic]).map(removeDiacritics)) {
      const isAlphabetic = ALPHABETIC_START.test(keyword);
      if (!spacedText.includes(isAlphabetic ? ` ${keyword}` : keyword)) continue;
      topics.add(topic);
      for (const part of keyword.trim().split(' ')) {
        keywordTokens.add(
          tokens.find((token) => token === part) ??
            tokens.find((token) => (isAlphabetic ? token.startsWith(part) : token.includes(part))) ??
            part,
        );
      }
    }
  }

  const stopWords = new Set(locales.flatMap((locale) => removeDiacritics(locale.stopWords).split(' ')));
  const terms = removeDuplicates(tokens).filter((token) => !stopWords.has(token));
  return {
    topics: [...topics],
    quotedTerms: Array.from(text.matchAll(QUOTED_TERM), ([, term = '']) => term),
    otherTerms: terms.filter((term) => !keywordTokens.has(term)),
    keywordTerms: terms.filter((term) => keywordTokens.has(term)),
  };
}

/** `currentWord` is the word under discussion, which a follow-up such as "and an example?" refers to. */
export function parseQuestion(
  catalogue: Catalogue,
  question: string,
  language: Language,
  currentWord: Word | undefined,
): ParsedQuestion {
  const { topics, quotedTerms, otherTerms, keywordTerms } = splitQuestion(question, language);
  let terms = quotedTerms.length > 0 ? quotedTerms : otherTerms.filter((term) => /[a-z]/.test(term));
  // In "what does history mean", the word asked about is itself a keyword.
  if (terms.length === 0 && !currentWord && topics.length > 1)
    terms = keywordTerms.filter((term) => !/^(mean|defin|pron)/.test(term)).slice(0, 1);

  const words = removeDuplicates(terms.flatMap((term) => findWordsByForm(catalogue, term).slice(0, 1)));
  const nonWordTerms = terms.filter((term) => findWordsByForm(catalogue, term).length === 0);
  const morphemes = nonWordTerms.flatMap((term) => findMorphemes(catalogue, term)).slice(0, MAX_MORPHEMES);
  const hasUnknownTerm = nonWordTerms.some((term) => findMorphemes(catalogue, term).length === 0);

  const needsSecondWord = topics.includes('compare') && words.length === 1;
  if (currentWord && !words.includes(currentWord) && (terms.length === 0 || needsSecondWord))
    words.unshift(currentWord);

  // Of many words, the rarest are the likeliest to be what the learner is asking about.
  const rarestWords = [...words]
    .sort((first, second) => first.frequency - second.frequency)
    .slice(0, words.length > MAX_WORDS && !topics.includes('compare') ? 1 : MAX_WORDS);
  const isPlainLookup =
    terms.length <= MAX_WORDS && !hasUnknownTerm && otherTerms.every((term) => terms.includes(term));
  return {
    words: words.filter((word) => rarestWords.includes(word)),
    morphemes,
    topics: topics.filter((topic) => topic !== 'compare'),
    isAnswerable:
      words.length + morphemes.length > 0 && (isPlainLookup || (topics.length > 0 && terms.length <= MAX_WORDS + 1)),
  };
}
