import { type FoundProblem, insertWordBefore, replaceToken, replaceTokens, type Rule } from '../problem';
import { getClauseTokens, isAuxiliary, isClauseStart, skipAdverbs } from '../syntax/clauses';
import { PERSON_NOUNS } from '../syntax/nounLists';
import { INTENSIFIERS, isAdjective, isNoun, isNumber, POSSESSIVES, SUBJECT_PRONOUNS } from '../syntax/nounPhrases';
import { getPastBe, getPresentBe, getSubjectAgreement, isPresentForm } from '../syntax/subjects';
import { BOUNDARY, hasTag, hasVerbForm, isFormOf, isWord, skipTokens, type Token } from '../syntax/token';

/** "She very happy", "They playing football", "I born in Peru" */
function checkMissingBe(token: Token): FoundProblem | undefined {
  const subject = token.previous;
  const isSubject = isWord(subject, SUBJECT_PRONOUNS)
    ? isClauseStart(subject)
    : isWord(subject, PERSON_NOUNS) && isWord(subject.previous, POSSESSIVES) && subject.sentence[1] === subject;
  if (!isSubject || token.isClitic) return undefined;
  const agreement = getSubjectAgreement(token);
  if (!agreement) return undefined;
  if (token.word === 'born') return insertWordBefore(token, 'missing_be', getPastBe(agreement));
  const complement = skipTokens(skipAdverbs(token, 'next'), 'next', (current) => isWord(current, INTENSIFIERS));
  const isComplement =
    hasVerbForm(complement, 'gerund') ||
    (isAdjective(complement) && !complement.verb) ||
    isWord(complement, 'a', 'an', 'from') ||
    (isNumber(complement) && complement.next.word === 'years');
  const hasVerb = getClauseTokens(complement, 'next').some(
    (later) => isAuxiliary(later) || (hasTag(later, 'Verb') && later.previous.word !== 'to'),
  );
  return isComplement && !hasVerb ? insertWordBefore(token, 'missing_be', getPresentBe(agreement)) : undefined;
}

/** "I no like fish", "He not went" */
function checkNegationWithoutDo(token: Token): FoundProblem | undefined {
  const { previous: subject, next: mainVerb } = token;
  if (!isWord(token, 'no', 'not') || !isWord(subject, SUBJECT_PRONOUNS) || !isClauseStart(subject)) return undefined;
  if (
    !mainVerb.verb ||
    isFormOf(mainVerb, 'be') ||
    hasVerbForm(mainVerb, 'gerund') ||
    (isAdjective(mainVerb) && mainVerb.next === BOUNDARY)
  ) {
    return undefined;
  }
  const presentAuxiliary = getSubjectAgreement(token) === 'singular' ? 'does' : 'do';
  const auxiliary = isPresentForm(mainVerb) ? presentAuxiliary : 'did';
  return replaceTokens(token, mainVerb, 'negation', `${auxiliary} not ${mainVerb.verb.base}`);
}

/** "I don't know nothing" */
function checkDoubleNegative(token: Token): FoundProblem | undefined {
  if (!isWord(token, 'no', 'nothing', 'nobody', 'nowhere') || !token.previous.verb) return undefined;
  if (
    !isWord(token.previous.previous, 'not', 'never') ||
    (isFormOf(token.previous, 'say', 'take') && token.word === 'no') ||
    token.next.word === 'matter'
  ) {
    return undefined;
  }
  return replaceToken(token, 'negation', token.word.replace('no', 'any'));
}

/** "I never been there", "She gone home yesterday" */
function checkBareParticiple(token: Token): FoundProblem | undefined {
  if (
    !token.verb ||
    !hasVerbForm(token, 'participle') ||
    hasVerbForm(token, 'base', 'past') ||
    token.word.endsWith('t')
  ) {
    return undefined;
  }
  const subject = skipAdverbs(token.previous, 'previous');
  const agreement =
    isWord(subject, SUBJECT_PRONOUNS) && isClauseStart(subject) ? getSubjectAgreement(token) : undefined;
  if (!agreement || token.word === 'born') return undefined;
  const isPerfect = token.word === 'been' || isWord(token.previous, 'never', 'already', 'just');
  if (!isPerfect) return replaceToken(token, 'past_tense', token.verb.past);
  return insertWordBefore(subject.next, 'past_participle', agreement === 'singular' ? 'has' : 'have');
}

/** "I have 20 years old" */
function checkAge(token: Token): FoundProblem | undefined {
  const unit = token.next.next;
  const isAge =
    isWord(token, 'have', 'has') && isNumber(token.next) && unit.word === 'years' && unit.next.word === 'old';
  const agreement = isAge && !isNoun(unit.next.next) ? getSubjectAgreement(token) : undefined;
  return agreement && replaceToken(token, 'missing_be', getPresentBe(agreement));
}

export const MISSING_AUXILIARY_RULES: Rule[] = [
  checkMissingBe,
  checkNegationWithoutDo,
  checkDoubleNegative,
  checkBareParticiple,
  checkAge,
];
