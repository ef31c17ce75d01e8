import { type FoundProblem, insertWordBefore, replaceToken, type Rule } from '../problem';
import { FINITE_BE, skipAdverbs } from '../syntax/clauses';
import { getIndefiniteArticle, getPlural } from '../syntax/lexicon';
import { LOCATION_NOUNS, PLACES_WITH_THE } from '../syntax/nounLists';
import {
  getPhraseStart,
  isAdjective,
  isCountableNoun,
  isDeterminer,
  isName,
  isNoun,
  isNumber,
  isPhraseHead,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../syntax/nounPhrases';
import {
  BOUNDARY,
  createWordSet,
  hasPossibleTag,
  hasTag,
  hasVerbForm,
  isFormOf,
  isWord,
  type Token,
} from '../syntax/token';

const UNIQUE_NOUNS = createWordSet('sun moon sky world internet equator universe environment');
/** Without an adjective these are often correct with no article: "at night", "keep me company". */
const OFTEN_BARE_NOUNS = createWordSet(`
  account address building cloud company day email error film flight habit language night opinion plan reason screen
  second store topic uniform voice word`);
/** Leaves out "by" and "of", after which a bare noun is usual: "by car", "a kind of bird". */
const ARTICLE_PREPOSITIONS = createWordSet('at for from in into near on to under with without');

function isFixedExpression(noun: Token): boolean {
  const { previous, next } = noun;
  if (isWord(previous, 'last', 'next') || isFormOf(previous, 'elect', 'appoint', 'name', 'call')) return true;
  // Pairs drop their articles: "husband and wife", "from door to door".
  if (isWord(next, 'and', 'or') && isNoun(next.next)) return true;
  if (next.next.word === noun.word || previous.previous.word === noun.word) return true;
  // "Man" alone can mean humankind.
  if (noun.word === 'man' && !isAdjective(previous) && !hasTag(previous, 'Verb')) return true;
  // A label needs none either: "in lesson 3".
  if (isNumber(next) && !isNoun(next.next)) return true;
  // The tagger may misread the rest of a compound as a verb: "prevent tooth decay".
  if (hasPossibleTag(next, 'Noun') && hasTag(next, 'Verb') && !hasVerbForm(next, 'gerund')) return true;
  if (isWord(noun, OFTEN_BARE_NOUNS)) {
    return !isAdjective(previous) || isWord(noun, 'company', 'language', 'reason', 'night');
  }
  // American English allows "play piano".
  if (isFormOf(previous, 'play', 'teach', 'learn', 'study', 'practice')) return isWord(noun, 'piano', 'guitar', 'ball');
  if (previous.word === 'to') return noun.verb !== undefined && noun.word !== 'park';
  return /^(for example|in (person|pen|pencil)|(in|into|without) question|on camera|(in|for) office)$/.test(
    `${previous.word} ${noun.word}`,
  );
}

/** Tests whether the phrase from `start` to `noun` is certainly a whole subject, object or complement. */
function isWholePhrase(start: Token, noun: Token): boolean {
  const governor = skipAdverbs(start.previous, 'previous');
  if (start === noun.sentence[0]) return isWord(noun.next, 'is', 'was');
  if (governor.word === 'what') return start !== noun && !noun.isInQuestion && noun.next === BOUNDARY;
  if (governor.word === 'as') return isFormOf(governor.previous, 'work');
  if (isWord(governor, SUBJECT_PRONOUNS, 'there')) return isWord(governor.previous, FINITE_BE);
  if (isWord(governor, 'me', 'him', 'us')) return isFormOf(governor.previous, 'give', 'send', 'buy', 'ask', 'tell');
  if (isWord(governor, FINITE_BE, ARTICLE_PREPOSITIONS, 'such')) return true;
  return (
    governor.verb !== undefined &&
    hasTag(governor, 'Verb') &&
    !isDeterminer(governor.previous) &&
    !isAdjective(governor.previous)
  );
}

/** "He is teacher", "I bought new car", "I like dog" */
function checkBareSingular(token: Token): FoundProblem | undefined {
  if (!isCountableNoun(token) || !isNoun(token) || !isPhraseHead(token) || isFixedExpression(token)) return undefined;
  const start = getPhraseStart(token);
  const hasDeterminer =
    isDeterminer(start) ||
    hasTag(start, 'Value') ||
    isWord(start, 'other', 'more', 'less', 'enough', 'such', 'little', 'own');
  if (hasDeterminer || (isName(start) && !hasTag(start, 'Demonym')) || !isWholePhrase(start, token)) return undefined;
  if (isFormOf(token.previous, 'like', 'love', 'hate')) {
    return replaceToken(token, 'plural_noun', getPlural(token.word));
  }
  const isKnown =
    start.previous === BOUNDARY ||
    start.previous.previous.word === 'where' ||
    (start === token &&
      isWord(token, LOCATION_NOUNS) &&
      !isFormOf(token.previous, 'be', 'have') &&
      token.previous.word !== 'there');
  return insertWordBefore(start, 'missing_article', isKnown ? 'the' : getIndefiniteArticle(start.word));
}

/** "lot of friends", "for long time", "I have cold" */
function checkExpressionWithA(token: Token): FoundProblem | undefined {
  const { previous, next } = token;
  const isQuantity =
    (isWord(token, 'lot', 'couple') && next.word === 'of') ||
    (isWord(token, 'long', 'good', 'great') &&
      next.word === 'time' &&
      isPhraseHead(next) &&
      previous.word !== 'in' &&
      !isFormOf(previous, 'make'));
  const isBare = isWord(previous, PREPOSITIONS) || hasTag(previous, 'Verb');
  const isIllness = isWord(token, 'cold', 'cough', 'fever') && isFormOf(previous, 'have') && isPhraseHead(token);
  return (isQuantity && isBare) || isIllness ? insertWordBefore(token, 'missing_article', 'a') : undefined;
}

function needsDefiniteArticle(token: Token): boolean {
  const { previous, next } = token;
  if (isWord(token, UNIQUE_NOUNS)) {
    return (
      !isNoun(next) &&
      !isFormOf(previous, 'have', 'get') &&
      !isWord(previous, 'of', 'without', 'between') &&
      (!isWord(previous, 'a', 'an') || (isWord(token, 'sun', 'moon') && previous.previous === BOUNDARY))
    );
  }
  if (isWord(token, PLACES_WITH_THE)) return !isNoun(next);
  const startsPlaceName =
    (token.word === 'united' && isWord(next, 'states', 'kingdom')) ||
    (isWord(token, 'eiffel', 'pacific', 'atlantic', 'indian') && isWord(next, 'tower', 'ocean'));
  if (startsPlaceName) return !isNoun(next.next);
  if (isWord(token, 'morning', 'afternoon', 'evening')) return previous.word === 'in' && isPhraseHead(token);
  if (isWord(token, 'capital', 'end', 'middle', 'beginning')) return next.word === 'of' && !isWord(previous, 'a', 'an');
  if (token.word === 'weather') return previous === BOUNDARY && isWord(next, 'is', 'was');
  if (token.word === 'same') return true;
  if (isWord(token, 'first', 'second', 'last', 'only')) {
    return isWord(previous, FINITE_BE) && isWord(next, 'time', 'person', 'thing');
  }
  if (token.word === 'most') return isWord(previous, FINITE_BE) && isAdjective(next) && isNoun(next.next);
  // "We are best friends" is correct.
  const isSuperlative = hasPossibleTag(token, 'Superlative') || isWord(token, 'best', 'worst');
  return (
    isSuperlative &&
    !isFormOf(previous, 'do') &&
    (isNoun(next) || (next.word === 'in' && isWord(previous.previous, 'i', 'he', 'she'))) &&
    !/^(friend|seller|practice|wishes|regards)/.test(next.word) &&
    previous.word !== 'at'
  );
}

/** "Sun is hot", "She is tallest girl", "in morning" */
function checkMissingThe(token: Token): FoundProblem | undefined {
  if (hasTag(token, 'Hyphenated') || !needsDefiniteArticle(token)) return undefined;
  const { previous } = token;
  if (isWord(previous, 'a', 'an')) return replaceToken(previous, 'missing_the', 'the');
  const isSubject = token.sentence[0] === token && token.sentence.some((other) => hasTag(other, 'Verb'));
  const isBare =
    isSubject ||
    isWord(previous, PREPOSITIONS) ||
    (hasTag(previous, 'Verb') &&
      (!hasVerbForm(previous, 'gerund', 'participle') || isWord(previous.previous, SUBJECT_PRONOUNS)));
  return isBare ? insertWordBefore(token, 'missing_the', 'the') : undefined;
}

export const MISSING_ARTICLE_RULES: Rule[] = [checkMissingThe, checkBareSingular, checkExpressionWithA];
