import {
  INVARIANT_NOUNS,
  LOCATION_NOUNS,
  OBJECT_NOUNS,
  PERSON_NOUNS,
  PLURAL_NOUNS,
  SINGULAR_NOUNS_IN_S,
  UNCOUNTABLE_NOUNS,
  UNIT_NOUNS,
} from './nounLists';
import { BOUNDARY, createWordSet, hasPossibleTag, hasTag, isWord, skipTokens, type Token } from './token';

export const SUBJECT_PRONOUNS = createWordSet('i you he she it we they');
export const OBJECT_PRONOUNS = createWordSet('me you him her it us them');
export const POSSESSIVES = createWordSet('my your his her its our their');
export const ARTICLES = createWordSet('a an the');
export const PLURAL_QUANTIFIERS = createWordSet('many several few these those both various numerous');
export const INTENSIFIERS = createWordSet('very really so too extremely');
export const PREPOSITIONS = createWordSet(`
  about across after against among around at before behind between by during for from in into near of on over
  through to under with without`);
const DETERMINERS = createWordSet(`
  this that these those each every another some any no many much several few both all most either neither`);
const PERIODS = createWordSet('night week weekend month year spring summer autumn winter semester term');
/** The tagger reads several of these as nouns or adjectives. */
const ADVERBIAL_WORDS = createWordSet(`
  yesterday today tomorrow tonight now here there last next every ago once twice together outside inside abroad near
  such what`);

export function isDeterminer(token: Token): boolean {
  return isWord(token, ARTICLES, POSSESSIVES, DETERMINERS) || /['’]s$/.test(token.word);
}

export function isNumber(token: Token): boolean {
  return hasTag(token, 'Cardinal') && !isWord(token, ARTICLES);
}

export function isYear(token: Token): boolean {
  return /^(1[5-9]|20)\d\d$/.test(token.word) && !isPluralNoun(token.next);
}

export function isPeriod(token: Token): boolean {
  return isWord(token, PERIODS) || hasTag(token, 'WeekDay', 'Month');
}

/** Tells "have time" from "three times". */
export function isAmountOfTime(token: Token): boolean {
  return (
    token.word === 'time' &&
    token.sentence.some((other) => isWord(other, 'have', 'has', 'need', 'spend') && !other.next.verb)
  );
}

/** True only for the singular form. */
export function isCountableNoun(token: Token): boolean {
  return isWord(token, PERSON_NOUNS, OBJECT_NOUNS, LOCATION_NOUNS, UNIT_NOUNS);
}

export function isNoun(token: Token): boolean {
  if (isDeterminer(token) || isWord(token, ADVERBIAL_WORDS, PREPOSITIONS) || hasTag(token, 'Pronoun')) return false;
  if (hasTag(token, 'Noun') || isWord(token, UNCOUNTABLE_NOUNS, PERSON_NOUNS)) return true;
  const followsModifier = isDeterminer(token.previous) || hasTag(token.previous, 'Cardinal', 'Adjective');
  return isCountableNoun(token) && (!hasTag(token, 'Verb') || followsModifier);
}

export function isName(token: Token): boolean {
  if (token.sentence[0] === token) return hasPossibleTag(token, 'ProperNoun');
  return token.word !== 'i' && /^\p{Lu}/u.test(token.text);
}

export function isPluralNoun(token: Token): boolean {
  if (isWord(token, PLURAL_NOUNS)) return true;
  if (isWord(token, SINGULAR_NOUNS_IN_S, INVARIANT_NOUNS) || isName(token)) return false;
  return (
    /[^isu'’]s$/.test(token.word) &&
    (hasTag(token, 'Plural') || hasPossibleTag(token, 'Plural') || OBJECT_NOUNS.has(token.word.slice(0, -1)))
  );
}

export function isAdjective(token: Token): boolean {
  return (
    hasTag(token, 'Adjective') &&
    !isDeterminer(token) &&
    !isWord(token, ADVERBIAL_WORDS, PREPOSITIONS) &&
    !isNoun(token)
  );
}

/** Returns the first token from `token` on that is no adjective: "car" in "very old car". */
export function skipAdjectives(token: Token): Token {
  return skipTokens(token, 'next', (current) => isAdjective(current) || isWord(current, INTENSIFIERS));
}

/** False when `noun` may only modify what follows it, as "car" does in "car keys". */
export function isPhraseHead(noun: Token): boolean {
  if (hasTag(noun, 'Hyphenated', 'Possessive') || isName(noun)) return false;
  if (noun.next.word === 'old') return !isNoun(noun.next.next);
  return !isNoun(noun.next) && !hasTag(noun.next, 'Hyphenated') && !/['’]s$/.test(noun.next.word);
}

export function startsObject(token: Token): boolean {
  return isWord(token, ARTICLES, POSSESSIVES, OBJECT_PRONOUNS) || (isName(token) && !hasTag(token, 'Date'));
}

/** Returns the first token of the noun phrase that ends in `head`. */
export function getPhraseStart(head: Token): Token {
  const modifierTests: ((token: Token) => boolean)[] = [
    (token) => isNoun(token) && !hasTag(token, 'Date', 'Duration'),
    (token) => isAdjective(token) || (hasTag(token, 'Value') && !isYear(token) && !isDeterminer(token)),
    (token) => isWord(token, INTENSIFIERS) && isAdjective(token.next),
    // Inside a sentence, "that" more often opens a clause.
    (token) => isDeterminer(token) && (token.word !== 'that' || token.previous === BOUNDARY),
  ];
  let start = head;
  for (const isModifier of modifierTests) {
    while (isModifier(start.previous)) start = start.previous;
  }
  return start;
}
