import { type FoundProblem, replaceToken, type Rule } from '../problem';
import { FINITE_BE, FINITE_DO, getClauseTokens, MODALS } from '../syntax/clauses';
import { INTENSIFIERS } from '../syntax/nounPhrases';
import { createWordSet, hasTag, isFormOf, isWord, skipTokens, type Token } from '../syntax/token';

const FEELING_ADJECTIVES = createWordSet('boring confusing disappointing exciting interesting surprising');
const MANNER_VERBS = createWordSet('cook dance drive play sing speak swim walk write');
const ADVERBS_BY_ADJECTIVE = new Map(
  Object.entries({ good: 'well', bad: 'badly', beautiful: 'beautifully', careful: 'carefully', fluent: 'fluently' }),
);

/** "I am interesting in art" */
function checkFeelingAdjective(token: Token): FoundProblem | undefined {
  if (!isWord(token, FEELING_ADJECTIVES) || !isWord(token.next, 'in', 'about', 'with', 'by')) return undefined;
  const verb = skipTokens(token.previous, 'previous', (current) => isWord(current, INTENSIFIERS, 'not'));
  const describesPerson = isWord(verb, FINITE_BE) && isWord(verb.previous, 'i', 'you', 'he', 'she', 'we');
  return describesPerson ? replaceToken(token, 'word_form', token.word.replace(/ing$/, 'ed')) : undefined;
}

/** "She speaks English very good" */
function checkMannerAdverb(token: Token): FoundProblem | undefined {
  const adverb = ADVERBS_BY_ADJECTIVE.get(token.word);
  if (!adverb || token.sentence.at(-1) !== token) return undefined;
  const verbs = getClauseTokens(token, 'previous').filter(
    (earlier) => hasTag(earlier, 'Verb') && !isWord(earlier, MODALS, FINITE_DO),
  );
  const modifiesVerb = verbs.length > 0 && verbs.every((verb) => isFormOf(verb, MANNER_VERBS));
  return modifiesVerb ? replaceToken(token, 'word_form', adverb) : undefined;
}

export const WORD_FORM_RULES: Rule[] = [checkFeelingAdjective, checkMannerAdverb];
