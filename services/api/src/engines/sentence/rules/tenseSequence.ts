import { type FoundProblem, replaceToken, replaceTokens, type Rule } from '../problem';
import { SUBJECT_PRONOUNS } from '../syntax/nounPhrases';
import { getPastBe, getPastForm, getPresentForm, getSubjectAgreement, isPresentForm } from '../syntax/subjects';
import {
  BOUNDARY,
  getEarlierTokens,
  getLaterTokens,
  hasTag,
  hasVerbForm,
  isFormOf,
  isWord,
  type Token,
} from '../syntax/token';

/** "If it will rain", "If I would have time" */
function checkConditionalClause(token: Token): FoundProblem | undefined {
  const { previous: subject, next: mainVerb } = token;
  const conjunction = subject.previous;
  if (!isWord(token, 'will', 'would') || !mainVerb.verb) return undefined;
  const isTimeClause =
    isWord(conjunction, 'when', 'until', 'before', 'after', 'unless') ||
    (conjunction.word === 'as' && conjunction.previous.word === 'soon');
  if (conjunction.word !== 'if' && !(isTimeClause && token.word === 'will')) return undefined;
  // An indirect question and a polite request keep the modal: "I wonder if it will rain", "if you would like".
  const isIndirectQuestion = getEarlierTokens(conjunction).some(
    (earlier) =>
      isFormOf(earlier, 'know', 'wonder', 'ask', 'tell', 'see', 'say', 'doubt', 'check', 'decide', 'find') ||
      isWord(earlier, 'sure', 'idea', 'day', 'time'),
  );
  const agreement = getSubjectAgreement(token);
  if (!agreement || isIndirectQuestion || token.isInQuestion || (subject.word === 'you' && token.word === 'would')) {
    return undefined;
  }
  const form = token.word === 'will' ? getPresentForm(mainVerb.verb, agreement) : getPastForm(mainVerb.verb, agreement);
  return replaceTokens(token, mainVerb, 'tense_after_if', form);
}

/** "If I have money, I would travel", "I wish I can fly" */
function checkUnrealCondition(token: Token): FoundProblem | undefined {
  const conjunction = token.previous.previous;
  const hasUnrealResult = getLaterTokens(token).some(
    (later) =>
      later.word === 'would' &&
      later.previous.word === token.previous.word &&
      !isWord(later.next, 'like', 'love', 'prefer', 'rather', 'say', 'recommend', 'suggest'),
  );
  const isUnreal = isFormOf(conjunction, 'wish') || (conjunction.word === 'if' && hasUnrealResult);
  const agreement = isUnreal && isWord(token.previous, SUBJECT_PRONOUNS) ? getSubjectAgreement(token) : undefined;
  if (!agreement) return undefined;
  if (token.word === 'can' && !token.next.isClitic) return replaceToken(token, 'tense_after_if', 'could');
  return token.verb && isPresentForm(token)
    ? replaceToken(token, 'tense_after_if', getPastForm(token.verb, 'plural'))
    : undefined;
}

/** Returns the first verb after the comma that ends the clause of `token`. */
function getNextClauseVerb(token: Token): Token {
  const laterTokens = getLaterTokens(token);
  const clauseIndex = laterTokens.findIndex((later) => later.previous === BOUNDARY);
  return (
    laterTokens.find((later, index) => clauseIndex >= 0 && index > clauseIndex && hasTag(later, 'Verb')) ?? BOUNDARY
  );
}

/** "If I were you, I will go", "By the time we arrived, it has started" */
function checkResultClause(token: Token): FoundProblem | undefined {
  const { next: subject } = token;
  const verb = subject.next;
  if (!isWord(subject, SUBJECT_PRONOUNS) || !isWord(token, 'if', 'time')) return undefined;
  const resultVerb = getNextClauseVerb(token);
  if (token.word === 'time') {
    const isPast = token.previous.previous.word === 'by' && hasVerbForm(verb, 'past') && !hasVerbForm(verb, 'base');
    return isPast && isWord(resultVerb, 'have', 'has') ? replaceToken(resultVerb, 'past_perfect', 'had') : undefined;
  }
  const isUnreal = subject.word === 'i' && isWord(verb, 'were', 'had', 'knew', 'won', 'could');
  return isUnreal && resultVerb.word === 'will' && !resultVerb.next.isClitic
    ? replaceToken(resultVerb, 'conditional_result', 'would')
    : undefined;
}

/** "While I am walking home, it started to rain" */
function checkBackgroundClause(token: Token): FoundProblem | undefined {
  if (token.sentence[0]?.word !== 'while' || !isWord(token, 'am', 'is', 'are') || !hasVerbForm(token.next, 'gerund')) {
    return undefined;
  }
  const mainVerb = getNextClauseVerb(token);
  const agreement =
    hasVerbForm(mainVerb, 'past') && !hasVerbForm(mainVerb, 'base') ? getSubjectAgreement(token) : undefined;
  return agreement && replaceToken(token, 'past_tense', getPastBe(agreement));
}

export const TENSE_SEQUENCE_RULES: Rule[] = [
  checkConditionalClause,
  checkUnrealCondition,
  checkResultClause,
  checkBackgroundClause,
];
