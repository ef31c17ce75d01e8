import { type FoundProblem, replaceToken, type Rule } from '../problem';
import {
  FINITE_BE,
  getClauseTokens,
  getCoordinatedVerb,
  isAuxiliary,
  opensQuestion,
  skipAdverbs,
} from '../syntax/clauses';
import { PERSON_NOUNS, UNCOUNTABLE_NOUNS, USUALLY_UNCOUNTABLE_NOUNS } from '../syntax/nounLists';
import {
  isCountableNoun,
  isDeterminer,
  isNoun,
  isNumber,
  isPhraseHead,
  isPluralNoun,
  POSSESSIVES,
  skipAdjectives,
} from '../syntax/nounPhrases';
import { type Agreement, getPastBe, getPresentForm, getSubjectAgreement, isPresentForm } from '../syntax/subjects';
import {
  createWordSet,
  getEarlierTokens,
  getLaterTokens,
  hasVerbForm,
  isFormOf,
  isWord,
  skipTokens,
  type Token,
} from '../syntax/token';

const SUBJUNCTIVE_VERBS = createWordSet('ask demand insist propose recommend request require suggest');
const SUBJUNCTIVE_ADJECTIVES = createWordSet('crucial essential important necessary vital');
const SUBJECT_GERUNDS = createWordSet(`
  buying doing eating having learning making playing reading studying taking watching`);

/** "If I were you" and "I suggest that he go" are correct. */
function mayBeSubjunctive(verb: Token): boolean {
  const earlierTokens = getEarlierTokens(verb);
  if (verb.previous.word === 'god') return isWord(verb, 'bless', 'forbid', 'save');
  if (verb.word === 'were') {
    return earlierTokens.some((token) => isWord(token, 'if', 'though', 'rather') || isFormOf(token, 'wish', 'suppose'));
  }
  return (
    verb.word === verb.verb?.base &&
    earlierTokens.some(
      (token) =>
        isFormOf(token, SUBJUNCTIVE_VERBS) || (isWord(token, SUBJUNCTIVE_ADJECTIVES) && token.next.word === 'that'),
    )
  );
}

function requireAgreement(token: Token, agreement: Agreement | undefined): FoundProblem | undefined {
  const isPastBe = isWord(token, 'was', 'were');
  if (!token.verb || !agreement || !(isPastBe || isPresentForm(token))) return undefined;
  const expected = isPastBe ? getPastBe(agreement) : getPresentForm(token.verb, agreement);
  if (expected === token.word || mayBeSubjunctive(token)) return undefined;
  return replaceToken(token, 'subject_verb_agreement', expected);
}

/** "My brother have two cars" */
function checkVerbAfterSubject(token: Token): FoundProblem | undefined {
  return token.verb && requireAgreement(token, getSubjectAgreement(token));
}

function getFollowingPhraseAgreement(start: Token): Agreement | undefined {
  const isQuantifier = (token: Token): boolean =>
    isDeterminer(token) || isNumber(token) || isWord(token, 'lot', 'lots', 'plenty', 'of', 'too', 'so');
  const head = skipAdjectives(skipTokens(start, 'next', isQuantifier));
  if (!isPhraseHead(head)) return undefined;
  if (isPluralNoun(head)) return isWord(head.previous, 'a', 'an') ? undefined : 'plural';
  if (getClauseTokens(head, 'next').some((token) => token.word === 'and')) return undefined;
  // After "many" or "two" it is the noun or the quantifier that is wrong.
  if (isWord(head, UNCOUNTABLE_NOUNS, USUALLY_UNCOUNTABLE_NOUNS)) {
    return isWord(head.previous, 'many', 'few') ? undefined : 'singular';
  }
  const isSingle = isWord(start, 'a', 'an', 'one', 'the', POSSESSIVES) && skipAdjectives(start.next) === head;
  const mayOpenList = head.next.word === '' && head.sentence.at(-1) !== head;
  return isSingle && isCountableNoun(head) && !mayOpenList ? 'singular' : undefined;
}

/** "There is many people" */
function checkExistentialVerb(token: Token): FoundProblem | undefined {
  if (!isWord(token, FINITE_BE)) return undefined;
  if (token.previous.word === 'there' || (token.previous.word === 'here' && token.sentence[1] === token)) {
    return requireAgreement(token, getFollowingPhraseAgreement(skipAdverbs(token.next, 'next')));
  }
  if (token.next.word !== 'there' || !opensQuestion(token)) return undefined;
  return requireAgreement(token, getFollowingPhraseAgreement(token.next.next));
}

/** "Do she like tea?", "Where is my keys?" */
function checkVerbBeforeSubject(token: Token): FoundProblem | undefined {
  if (!opensQuestion(token)) return undefined;
  const subject = skipAdverbs(token.next, 'next');
  if (isWord(subject.next, 'and', 'or') || subject.next.next.word === 'and') return undefined;
  if (subject.word === 'i') return requireAgreement(token, 'first');
  if (isWord(subject, 'he', 'she', 'it')) return requireAgreement(token, 'singular');
  if (isWord(subject, 'you', 'we', 'they', 'these', 'those')) return requireAgreement(token, 'plural');
  if (!isWord(subject, POSSESSIVES, 'the')) return undefined;
  if (token.word === 'do' && isWord(subject.next, PERSON_NOUNS) && subject.next.next.verb) {
    return requireAgreement(token, 'singular');
  }
  return requireAgreement(token, getFollowingPhraseAgreement(subject));
}

/** "Learning languages are fun" */
function checkGerundSubject(token: Token): FoundProblem | undefined {
  if (token.sentence[0] !== token || !hasVerbForm(token, 'gerund')) return undefined;
  const hasOtherVerb = getLaterTokens(token).some(isAuxiliary);
  if (isWord(token.next, 'cause', 'make', 'keep', 'take', 'give', 'improve') && !hasOtherVerb) {
    return requireAgreement(token.next, 'singular');
  }
  if (!isWord(token, SUBJECT_GERUNDS)) return undefined;
  const object = skipAdjectives(isDeterminer(token.next) ? token.next.next : token.next);
  // The gerund may modify the noun: "Learning styles are".
  if (!isNoun(object) || /^(skill|style|habit|material|method|glasse|card|lesson)s$/.test(object.word)) {
    return undefined;
  }
  return isWord(object.next, 'are', 'were', 'take', 'make', 'help')
    ? requireAgreement(object.next, 'singular')
    : undefined;
}

/** "She gets up and go to work" */
function checkCoordinatedVerb(token: Token): FoundProblem | undefined {
  const firstVerb = getCoordinatedVerb(token);
  if (!firstVerb || isAuxiliary(firstVerb) || !hasVerbForm(firstVerb, 'thirdPerson')) return undefined;
  return requireAgreement(token, getSubjectAgreement(firstVerb));
}

export const AGREEMENT_RULES: Rule[] = [
  checkVerbAfterSubject,
  checkExistentialVerb,
  checkVerbBeforeSubject,
  checkGerundSubject,
  checkCoordinatedVerb,
];
