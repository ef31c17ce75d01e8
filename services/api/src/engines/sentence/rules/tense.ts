import { type FoundProblem, replaceToken, replaceTokens, type Rule } from '../problem';
import { getClauseTokens, isAuxiliary, skipAdverbs } from '../syntax/clauses';
import {
  isDeterminer,
  isNoun,
  isNumber,
  isPeriod,
  PREPOSITIONS,
  skipAdjectives,
  SUBJECT_PRONOUNS,
} from '../syntax/nounPhrases';
import { getPresentBe, getPresentForm, getSubjectAgreement, isPresentForm } from '../syntax/subjects';
import {
  BOUNDARY,
  createWordSet,
  getEarlierTokens,
  hasTag,
  hasVerbForm,
  isFormOf,
  isWord,
  skipTokens,
  type Token,
} from '../syntax/token';

/** Others may be past with a future time: "I chose tomorrow". */
const EVENT_VERBS = createWordSet('arrive buy call come fly go leave meet move play see start travel visit');
const DURATIVE_VERBS = createWordSet('know learn live study teach wait work');
const ACTIVITY_VERBS = createWordSet('cook cry do eat listen play rain sleep snow study swim talk wait watch write');
const STATIVE_VERBS = createWordSet('believe belong contain know need own prefer seem understand want');

/** "Tomorrow I went" */
function checkFutureTime(token: Token): FoundProblem | undefined {
  if (!token.verb || !isFormOf(token, EVENT_VERBS)) {
    return undefined;
  }
  if (!hasVerbForm(token, 'past') || !getSubjectAgreement(token)) return undefined;
  const hasOtherVerb = token.sentence.some((other) => other !== token && hasTag(other, 'Verb'));
  const hasFutureTime = token.sentence.some(
    (other) =>
      (other.word === 'tomorrow' || (other.word === 'next' && isPeriod(other.next))) &&
      !isWord(other.previous, PREPOSITIONS, 'the'),
  );
  return hasFutureTime && !hasOtherVerb ? replaceToken(token, 'future_tense', `will ${token.verb.base}`) : undefined;
}

function hasUnfinishedDuration(mainVerb: Token): boolean {
  const laterTokens = getClauseTokens(mainVerb, 'next');
  if (
    laterTokens.some(
      (token) =>
        isAuxiliary(token) ||
        hasTag(token, 'Superlative', 'Ordinal', 'Comparative') ||
        isWord(token, 'most', 'best', 'worst', 'every', 'each', 'next'),
    )
  ) {
    return false;
  }
  const hasStartingPoint = laterTokens.some(
    ({ word, next }) =>
      word === 'since' &&
      (hasTag(next, 'Date') ||
        isNumber(next) ||
        isWord(next, 'last', 'childhood', 'morning') ||
        next.next.word === 'morning'),
  );
  const hasYears = laterTokens.some(
    ({ word, next }) =>
      word === 'for' &&
      (next.next.word === 'years' ||
        (isWord(next.next, 'hours', 'minutes') && mainVerb.word === 'waiting') ||
        (next.next.word === 'long' && mainVerb.verb?.base === 'know')),
  );
  return hasStartingPoint || (hasYears && (isFormOf(mainVerb, DURATIVE_VERBS) || mainVerb.next.word === 'married'));
}

/** "I live here since 2010", "She is working here for five years" */
function checkUnfinishedDuration(token: Token): FoundProblem | undefined {
  const agreement = isPresentForm(token) ? getSubjectAgreement(token) : undefined;
  if (!token.verb || !agreement || getEarlierTokens(token).some((earlier) => isWord(earlier, 'if', 'when'))) {
    return undefined;
  }
  const nextVerb = skipAdverbs(token.next, 'next');
  // "'s" may stand for "has".
  const mayBePerfect = isFormOf(token, 'have') || (token.isClitic && token.word === 'is');
  if (mayBePerfect && nextVerb.verb && !isNoun(nextVerb) && !hasVerbForm(nextVerb, 'gerund')) return undefined;
  const isContinuous = isFormOf(token, 'be') && hasVerbForm(nextVerb, 'gerund');
  // "It is two years since 2020" is correct.
  if (token.previous.word === 'it' && isFormOf(token, 'be') && !isContinuous) return undefined;
  if (!hasUnfinishedDuration(isContinuous ? nextVerb : token)) return undefined;
  const auxiliary = agreement === 'singular' ? 'has' : 'have';
  if (isContinuous && nextVerb.verb && nextVerb === token.next && isFormOf(nextVerb, STATIVE_VERBS)) {
    return replaceTokens(token, nextVerb, 'present_perfect', `${auxiliary} ${nextVerb.verb.participle}`);
  }
  if (token.next.word !== 'not') return replaceToken(token, 'present_perfect', `${auxiliary} ${token.verb.participle}`);
  if (isFormOf(token, 'be')) return replaceTokens(token, token.next, 'present_perfect', `${auxiliary} not been`);
  return (
    nextVerb.verb && replaceTokens(token, nextVerb, 'present_perfect', `${auxiliary} not ${nextVerb.verb.participle}`)
  );
}

/** Tells "having two sisters" from "having dinner" and "having friends over". */
function meansPossession(verb: Token): boolean {
  const object = skipAdjectives(skipTokens(verb.next, 'next', (token) => isDeterminer(token) || isNumber(token)));
  return (
    isFormOf(verb, 'have') &&
    /^(brother|sister|car|house|dog|cat|computer|question|eye|hair)s?$/.test(object.word) &&
    isWord(object.next, '', 'and')
  );
}

/** "I am knowing the answer" */
function checkStativeVerb(token: Token): FoundProblem | undefined {
  const { next } = token;
  if (!isWord(token, 'am', 'is', 'are') || !next.verb || !hasVerbForm(next, 'gerund')) return undefined;
  // After a noun the -ing form may be a complement: "The problem is knowing when".
  const isContinuous = isWord(token.previous, SUBJECT_PRONOUNS) || isFormOf(next, 'belong', 'contain');
  const agreement = getSubjectAgreement(token);
  if (
    !agreement ||
    !isContinuous ||
    !(isFormOf(next, STATIVE_VERBS) || meansPossession(next)) ||
    next.next === BOUNDARY
  ) {
    return undefined;
  }
  return replaceTokens(token, next, 'stative_verb', getPresentForm(next.verb, agreement));
}

/** "She cooks dinner right now" */
function checkActionInProgress(token: Token): FoundProblem | undefined {
  const agreement = isFormOf(token, ACTIVITY_VERBS) && isPresentForm(token) ? getSubjectAgreement(token) : undefined;
  if (
    !token.verb ||
    !agreement ||
    getEarlierTokens(token).some(
      (earlier) => earlier.word === 'if' || (hasTag(earlier, 'Verb') && !isWord(earlier, 'look', 'listen')),
    )
  ) {
    return undefined;
  }
  const isInProgress = getClauseTokens(token, 'next').some(
    ({ word, previous }) =>
      (word === 'now' && previous.word === 'right') || (word === 'moment' && previous.previous.word === 'at'),
  );
  return isInProgress
    ? replaceToken(token, 'present_continuous', `${getPresentBe(agreement)} ${token.verb.gerund}`)
    : undefined;
}

export const TENSE_RULES: Rule[] = [checkFutureTime, checkUnfinishedDuration, checkStativeVerb, checkActionInProgress];
