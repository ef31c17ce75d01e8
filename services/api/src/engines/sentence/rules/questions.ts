import { type FoundProblem, replaceTokens, type Rule } from '../problem';
import { FINITE_BE, getClauseTokens, isAuxiliary, MODALS, QUESTION_WORDS } from '../syntax/clauses';
import { SUBJECT_PRONOUNS } from '../syntax/nounPhrases';
import { isPresentForm } from '../syntax/subjects';
import { hasVerbForm, isWord, type Token } from '../syntax/token';

/** "Where you are going?", "Where you live?" */
function checkQuestionInversion(subject: Token): FoundProblem | undefined {
  const { previous: questionWord, next: verb } = subject;
  if (!subject.isInQuestion || !isWord(subject, SUBJECT_PRONOUNS) || verb.isClitic) return undefined;
  if (subject.sentence[0] !== questionWord || !isWord(questionWord, QUESTION_WORDS)) return undefined;
  // The question may come in a later clause: "When you arrive, can you call me?"
  const laterTokens = getClauseTokens(verb, 'next');
  if (
    (laterTokens.at(-1) ?? verb) !== subject.sentence.at(-1) ||
    laterTokens.some((token) => isAuxiliary(token) && isWord(token.next, SUBJECT_PRONOUNS))
  ) {
    return undefined;
  }
  if (verb.next.isClitic) {
    return replaceTokens(subject, verb.next, 'word_order', `${verb.text}${verb.next.text} ${subject.text}`);
  }
  if (isWord(verb, FINITE_BE, MODALS) || (isAuxiliary(verb) && verb.next.verb)) {
    return replaceTokens(subject, verb, 'word_order', `${verb.text} ${subject.text}`);
  }
  if (!verb.verb || hasVerbForm(verb, 'gerund')) return undefined;
  const presentAuxiliary = isWord(subject, 'he', 'she', 'it') ? 'does' : 'do';
  return replaceTokens(
    subject,
    verb,
    'word_order',
    `${isPresentForm(verb) ? presentAuxiliary : 'did'} ${subject.text} ${verb.verb.base}`,
  );
}

export const QUESTION_RULES: Rule[] = [checkQuestionInversion];
