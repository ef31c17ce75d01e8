import { type FoundProblem, replaceToken, replaceTokens, type Rule } from '../problem';
import {
  getClauseTokens,
  getCoordinatedVerb,
  isAuxiliary,
  isClauseStart,
  opensQuestion,
  skipAdverbs,
} from '../syntax/clauses';
import {
  isDeterminer,
  isNoun,
  isPeriod,
  isYear,
  POSSESSIVES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../syntax/nounPhrases';
import { getPastBe, getPastForm, getSubjectAgreement, isPresentForm } from '../syntax/subjects';
import {
  BOUNDARY,
  createWordSet,
  getEarlierTokens,
  getLaterTokens,
  hasTag,
  hasVerbForm,
  isFormOf,
  isWord,
  type Token,
} from '../syntax/token';

/** In the present, these take a past event as their object: "I remember meeting him last year". */
const RETROSPECTIVE_VERBS = createWordSet(`
  admit apologize appear believe deny guess hope know recall regret remember seem thank think wish`);
/** After these, "when" opens an indirect question: "I wonder when he left". */
const INDIRECT_QUESTION_VERBS = createWordSet('ask be care forget matter say show tell wonder');
/** These make a past time a point of reference, not the time of the verb: "since yesterday". */
const REFERENCE_WORDS = createWordSet('as compared from since than until');

function isPastVerb(token: Token): boolean {
  return (
    isWord(token, 'was', 'were', 'did') ||
    (hasVerbForm(token, 'past') && !hasVerbForm(token, 'base') && hasTag(token, 'Verb'))
  );
}

function startsPastTime(token: Token): boolean {
  if (token.word === 'in') return isYear(token.next) && Number(token.next.word) < new Date().getUTCFullYear();
  if (token.word === 'ago') {
    return !getClauseTokens(token, 'previous').some((earlier) => isWord(earlier, REFERENCE_WORDS));
  }
  if (isWord(token.previous, PREPOSITIONS, REFERENCE_WORDS, 'the', 'this', 'like')) return false;
  // "Her" is possessive in "It is her last week", but an object in "I call her last week".
  const followsObject = token.previous.word === 'her' && !isFormOf(token.previous.previous, 'be');
  if (isWord(token.previous, POSSESSIVES) && !followsObject) return false;
  return (
    token.word === 'yesterday' ||
    (token.word === 'last' && isPeriod(token.next) && !isWord(token.next.next, 'of', 'here'))
  );
}

/** Tests whether a time after `token` may belong to another event: "the shoes I bought last week". */
function startsOtherEvent(token: Token): boolean {
  if (isAuxiliary(token) || isPastVerb(token) || isWord(token, 'i', 'he', 'she', 'we', 'they', 'sorry')) return true;
  if (hasVerbForm(token, 'gerund')) return isWord(token.previous, PREPOSITIONS);
  return (hasVerbForm(token, 'participle') || token.word === 'born') && isNoun(token.previous);
}

/** Tests for "Last year" or "When I was young" before the first main verb of a sentence. */
function followsPastTime(verb: Token): boolean {
  const earlierTokens = getEarlierTokens(verb);
  if (earlierTokens.some((token) => isWord(token, 'now', 'today'))) return false;
  const earlierVerbs = earlierTokens.filter((token) => hasTag(token, 'Verb') && !hasTag(token, 'Gerund', 'Particle'));
  const [clauseVerb] = earlierVerbs;
  if (!clauseVerb) return earlierTokens.some(startsPastTime);
  const followsTimeClause = isWord(earlierTokens[0] ?? BOUNDARY, 'when', 'while') && earlierVerbs.length === 1;
  if (!followsTimeClause || verb.isInQuestion || isFormOf(verb, RETROSPECTIVE_VERBS)) return false;
  return isPastVerb(clauseVerb) && isWord(clauseVerb.previous, SUBJECT_PRONOUNS);
}

function hasPastTime(verb: Token, mainVerb: Token): boolean {
  const laterTokens = getClauseTokens(mainVerb, 'next');
  if (laterTokens.some(startsPastTime)) {
    return !isFormOf(mainVerb, RETROSPECTIVE_VERBS) && !laterTokens.some(startsOtherEvent);
  }
  const conjunction = (laterTokens.at(-1) ?? mainVerb).next;
  const precedesTimeClause =
    conjunction.word === 'when' &&
    !isWord(conjunction.previous, PREPOSITIONS) &&
    !isFormOf(mainVerb, RETROSPECTIVE_VERBS, INDIRECT_QUESTION_VERBS) &&
    !laterTokens.some((token) => token.verb && hasTag(token, 'Verb'));
  if (!precedesTimeClause) return followsPastTime(verb);
  return isPastVerb(getClauseTokens(conjunction, 'next').find((token) => hasTag(token, 'Verb')) ?? BOUNDARY);
}

/** "Yesterday I go", "I have seen him last week" */
function checkPastTime(token: Token): FoundProblem | undefined {
  const agreement = isPresentForm(token) ? getSubjectAgreement(token) : undefined;
  if (!token.verb || !agreement) return undefined;
  const nextVerb = skipAdverbs(token.next, 'next');
  const mainVerb = isAuxiliary(token) && nextVerb.verb ? nextVerb : token;
  if (token.word === 'am' && nextVerb.word === 'born') return replaceToken(token, 'past_tense', getPastBe(agreement));
  if (!hasPastTime(token, mainVerb)) return undefined;
  const isPerfect = isFormOf(token, 'have') && mainVerb !== token && hasVerbForm(mainVerb, 'participle', 'past');
  if (!isPerfect || !mainVerb.verb) return replaceToken(token, 'past_tense', getPastForm(token.verb, agreement));
  const isVisit = mainVerb.word === 'been' && mainVerb.next.word === 'to';
  const pastForm = isVisit ? 'went' : getPastForm(mainVerb.verb, agreement);
  if (token.next.word === 'never') return replaceTokens(token, mainVerb, 'past_tense', `never ${pastForm}`);
  if (token.next.word !== 'not') return replaceTokens(token, mainVerb, 'past_tense', pastForm);
  return mainVerb.word === 'been'
    ? undefined
    : replaceTokens(token, mainVerb, 'past_tense', `did not ${mainVerb.verb.base}`);
}

/** "She opened the door and walk in" */
function checkCoordinatedPast(token: Token): FoundProblem | undefined {
  const firstVerb = getCoordinatedVerb(token);
  if (!token.verb || !firstVerb || !isPresentForm(token)) return undefined;
  // A state may continue into the present: "He retired and lives in Spain".
  if (!isPastVerb(firstVerb) || isFormOf(token, 'live', 'want', 'hope', 'need', 'know', 'remain', 'continue')) {
    return undefined;
  }
  if (!getSubjectAgreement(firstVerb) || getLaterTokens(token).some((later) => isWord(later, 'now', 'today'))) {
    return undefined;
  }
  return replaceToken(token, 'past_tense', token.verb.past);
}

/** "Do you call her last night?", "Have you seen him yesterday?" */
function checkPastQuestion(token: Token): FoundProblem | undefined {
  const subject = token.next;
  const mainVerb = subject.next;
  if (!isWord(token, 'do', 'does', 'have', 'has') || !isWord(subject, SUBJECT_PRONOUNS) || !mainVerb.verb) {
    return undefined;
  }
  if (!opensQuestion(token) || !hasPastTime(token, mainVerb)) return undefined;
  return replaceTokens(token, mainVerb, 'past_tense', `did ${subject.text} ${mainVerb.verb.base}`);
}

/** "I was cooking when the phone rings" */
function checkInterruptingEvent(token: Token): FoundProblem | undefined {
  if (token.word !== 'when') return undefined;
  const isPastContinuous = getClauseTokens(token, 'previous').some(
    (earlier) => isWord(earlier, 'was', 'were') && hasVerbForm(earlier.next, 'gerund'),
  );
  const subjectHead = isDeterminer(token.next) ? token.next.next : token.next;
  const verb = skipAdverbs(subjectHead.next, 'next');
  if (!isPastContinuous || !verb.verb || !isPresentForm(verb) || hasVerbForm(verb.next, 'past')) return undefined;
  return isFormOf(token.previous, 'wonder', 'ask') ? undefined : replaceToken(verb, 'past_tense', verb.verb.past);
}

/** "I use to have long hair" */
function checkUsedTo(token: Token): FoundProblem | undefined {
  const isHabit = token.word === 'use' && token.next.word === 'to' && hasVerbForm(token.next.next, 'base');
  return isHabit && isWord(token.previous, SUBJECT_PRONOUNS) && isClauseStart(token.previous)
    ? replaceToken(token, 'past_tense', 'used')
    : undefined;
}

export const PAST_TENSE_RULES: Rule[] = [
  checkPastTime,
  checkCoordinatedPast,
  checkPastQuestion,
  checkInterruptingEvent,
  checkUsedTo,
];
