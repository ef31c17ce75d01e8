import {
  formatMorpheme,
  getShortMeaning,
  listRelatives,
  localizeText,
  type Catalogue,
  type Language,
  type Morpheme,
  type Word,
} from '@rootling/domain';
import { TUTOR_LOCALES } from '../../locales/tutor';
import type { TutorTopic } from '../../locales/tutor/types';
import type { ParsedQuestion } from './parseQuestion';

const MAX_LISTED_WORDS = 8;

function formatLemmas(words: readonly Word[], language: Language): string {
  return (
    words
      .slice(0, MAX_LISTED_WORDS)
      .map((word) => word.lemma)
      .join(', ') || TUTOR_LOCALES[language].noRelatives
  );
}

function formatPart(morpheme: Morpheme, language: Language): string {
  return `${formatMorpheme(morpheme)} (${getShortMeaning(morpheme, language)})`;
}

function describeWord(catalogue: Catalogue, word: Word, topics: readonly TutorTopic[], language: Language): string {
  const { terms, labels, unknownOrigin } = TUTOR_LOCALES[language];
  const originChain =
    word.origin.map(({ lang, form }) => `${form} (${terms.origins[lang]})`).join(' > ') || unknownOrigin;
  const facts: Record<TutorTopic, string> = {
    meaning:
      language === 'en' ? word.definition.en : `${localizeText(word.definition, language)} (${word.definition.en})`,
    sound: `/${word.ipa}/`,
    parts: catalogue
      .listParts(word)
      .map((part) => formatPart(part, language))
      .join(' + '),
    origin: `${originChain}. ${word.story}`,
    example: word.example,
    relatives: formatLemmas(listRelatives(catalogue, word, MAX_LISTED_WORDS), language),
  };
  return [
    `${word.lemma} (${terms.partsOfSpeech[word.pos]})`,
    ...topics.map((topic) => labels[topic] + facts[topic]),
  ].join('\n');
}

function describeMorpheme(catalogue: Catalogue, morpheme: Morpheme, language: Language): string {
  const { terms, labels } = TUTOR_LOCALES[language];
  return [
    `${formatMorpheme(morpheme)} (${terms.kinds[morpheme.kind]})`,
    labels.meaning + localizeText(morpheme.meaning, language),
    `${labels.origin}${morpheme.source} (${terms.origins[morpheme.originLang]})`,
    ...(morpheme.note ? [localizeText(morpheme.note, language)] : []),
    labels.relatives + formatLemmas(catalogue.listFamily(morpheme.id), language),
  ].join('\n');
}

/** The catalogue's facts on `topics` for the entries of a question, as paragraphs of plain text. */
export function describeEntries(
  catalogue: Catalogue,
  { words, morphemes }: ParsedQuestion,
  topics: readonly TutorTopic[],
  language: Language,
): string[] {
  const [first, second] = words;
  const sharedParts =
    first && second ? catalogue.listParts(first).filter((part) => second.morphemeIds.includes(part.id)) : [];
  return [
    ...morphemes.map((morpheme) => describeMorpheme(catalogue, morpheme, language)),
    ...words.map((word) => describeWord(catalogue, word, topics, language)),
    ...(sharedParts.length > 0
      ? [TUTOR_LOCALES[language].labels.sharedParts + sharedParts.map((part) => formatPart(part, language)).join(', ')]
      : []),
  ];
}
