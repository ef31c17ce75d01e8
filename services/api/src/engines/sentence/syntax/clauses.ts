import { getPhraseStart, isNoun, isYear, PREPOSITIONS, startsObject, SUBJECT_PRONOUNS } from './nounPhrases';
import {
  BOUNDARY,
  createWordSet,
  getEarlierTokens,
  hasPossibleTag,
  hasTag,
  isFormOf,
  isWord,
  skipTokens,
  type Token,
} from './token';

export const FINITE_BE = createWordSet('am is are was were');
export const FINITE_DO = createWordSet('do does did');
export const FINITE_HAVE = createWordSet('have has had');
export const MODALS = createWordSet('can could may might must shall should will would');
export const QUESTION_WORDS = createWordSet('what where when why how');
export const RELATIVE_PRONOUNS = createWordSet('who which that');
const CONJUNCTIONS = createWordSet(`
  although because but if so though unless when whenever where whereas whether while why`);
const REPORTING_VERBS = createWordSet('believe feel guess hope know mean realize say show suppose think');
const MID_POSITION_ADVERBS = createWordSet(`
  actually almost already also always certainly definitely even ever finally generally hardly just never normally
  often only probably rarely really recently seldom sometimes still suddenly usually`);

export function isAuxiliary(token: Token): boolean {
  return isWord(token, FINITE_BE, FINITE_DO, FINITE_HAVE, MODALS);
}

/** Skips "not" and the adverbs that stand between a subject, its auxiliary and its verb. */
export function skipAdverbs(token: Token, direction: 'previous' | 'next'): Token {
  return skipTokens(token, direction, (current) => isWord(current, MID_POSITION_ADVERBS, 'not'));
}

export function isClauseStart(token: Token): boolean {
  const { previous } = token;
  if (previous === BOUNDARY || isWord(previous, CONJUNCTIONS) || isFormOf(previous, 'think', 'hope')) return true;
  if (previous.word === 'that') return isFormOf(previous.previous, REPORTING_VERBS, 'be');
  const followsAdverbial =
    hasTag(previous, 'Date', 'Duration') ||
    isYear(previous) ||
    isWord(previous, MID_POSITION_ADVERBS, 'now', 'then', 'nowadays');
  return (
    followsAdverbial &&
    !isWord(previous, PREPOSITIONS, 'and') &&
    !getEarlierTokens(token).some((earlier) => hasTag(earlier, 'Verb'))
  );
}

function separatesClauses(token: Token): boolean {
  if (isWord(token, 'and', 'or', 'before', 'after', 'until', 'as', 'since', 'than')) {
    return isWord(token.next, SUBJECT_PRONOUNS, 'now', 'then', 'today') || hasTag(token.next, 'Verb');
  }
  if (token.word === 'so') return !hasTag(token.next, 'Adjective', 'Adverb');
  return token === BOUNDARY || isWord(token, CONJUNCTIONS, RELATIVE_PRONOUNS, QUESTION_WORDS);
}

/** Returns the other tokens of the clause on one side of `token`, nearest first. */
export function getClauseTokens(token: Token, direction: 'previous' | 'next'): Token[] {
  const tokens: Token[] = [];
  for (let current = token[direction]; !separatesClauses(current); current = current[direction]) tokens.push(current);
  return tokens;
}

/** True for an auxiliary that precedes its subject: "Does he", "How many books did you". */
export function opensQuestion(auxiliary: Token): boolean {
  if (!isAuxiliary(auxiliary)) return false;
  const earlierTokens = getEarlierTokens(auxiliary);
  const [firstToken] = earlierTokens;
  if (!firstToken) {
    return auxiliary.isInQuestion || (isWord(auxiliary.next, SUBJECT_PRONOUNS) && auxiliary.next.word !== 'it');
  }
  return (
    isWord(firstToken, QUESTION_WORDS, 'which') &&
    !earlierTokens.some((token) => isAuxiliary(token) || isWord(token, SUBJECT_PRONOUNS)) &&
    (auxiliary.isInQuestion || earlierTokens.length === 1)
  );
}

/** Returns the word that decides the form of `verb`: the one before it, or in a question the one before its subject. */
export function getGoverningToken(verb: Token): Token {
  const previous = skipAdverbs(verb.previous, 'previous');
  if (!isWord(previous, SUBJECT_PRONOUNS) && !isNoun(previous)) return previous;
  const subjectStart = isNoun(previous) ? getPhraseStart(previous) : previous;
  const auxiliary = skipAdverbs(subjectStart.previous, 'previous');
  const isVerb = !isNoun(previous) || hasTag(verb, 'Verb');
  return isVerb && opensQuestion(auxiliary) ? auxiliary : previous;
}

/** Returns "opened" for "walk" in "She opened the door and walk in", when no other verb can be its partner. */
export function getCoordinatedVerb(verb: Token): Token | undefined {
  const conjunction = verb.previous.word === 'then' ? verb.previous.previous : verb.previous;
  if (conjunction.word !== 'and' || !verb.verb || isAuxiliary(verb)) return undefined;
  const isVerb = hasPossibleTag(verb, 'Noun', 'Adjective')
    ? startsObject(verb.next)
    : hasTag(verb, 'Verb') && !(verb.next === BOUNDARY && isNoun(conjunction.previous));
  const earlierVerbs = getEarlierTokens(conjunction).filter(
    (token) => (hasTag(token, 'Verb') && !hasTag(token, 'Particle')) || (token.verb && token.previous.word === 'to'),
  );
  return isVerb && earlierVerbs.length === 1 ? earlierVerbs[0] : undefined;
}
