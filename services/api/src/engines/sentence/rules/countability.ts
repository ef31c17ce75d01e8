import { type FoundProblem, replaceToken, replaceTokens, type Rule } from '../problem';
import { isClauseStart } from '../syntax/clauses';
import { UNCOUNTABLE_NOUNS, USUALLY_UNCOUNTABLE_NOUNS } from '../syntax/nounLists';
import {
  isAmountOfTime,
  isDeterminer,
  isName,
  isNoun,
  isPhraseHead,
  isPluralNoun,
  POSSESSIVES,
} from '../syntax/nounPhrases';
import { hasTag, isWord, type Token } from '../syntax/token';

const UNCOUNTABLE_QUANTIFIERS = new Map(
  Object.entries({ many: 'much', few: 'little', fewer: 'less', several: 'some', these: 'this', those: 'that' }),
);

function getUncountableQuantifier(token: Token): string | undefined {
  // "Much" sounds wrong in a plain affirmative statement.
  const allowsMuch =
    token.isInQuestion ||
    isWord(token.previous, 'too', 'so', 'how', 'as') ||
    token.sentence.some((other) => other.word === 'not');
  return token.word === 'many' && !allowsMuch ? 'a lot of' : UNCOUNTABLE_QUANTIFIERS.get(token.word);
}

/** "informations", "many advices" */
function checkUncountablePlural(token: Token): FoundProblem | undefined {
  const singular = [token.word.replace(/s$/, ''), token.word.replace(/es$/, '')].find(
    (word) => word !== token.word && UNCOUNTABLE_NOUNS.has(word),
  );
  const { previous } = token;
  const mayBeVerb =
    token.verb !== undefined &&
    (isNoun(previous) || hasTag(previous, 'Pronoun', 'Adverb') || previous.word === 'who') &&
    !isDeterminer(previous);
  if (!singular || mayBeVerb || isName(token)) return undefined;
  const quantifier = getUncountableQuantifier(previous);
  return quantifier
    ? replaceTokens(previous, token, 'uncountable_noun', `${quantifier} ${singular}`)
    : replaceToken(token, 'uncountable_noun', singular);
}

/** "many money", "much people" */
function checkQuantifier(token: Token): FoundProblem | undefined {
  const head = token.next;
  if (!isPhraseHead(head)) return undefined;
  // "How much people earn" and "Many work from home" are correct.
  if (
    isPluralNoun(head) &&
    !hasTag(head, 'Verb') &&
    head.word !== 'works' &&
    !UNCOUNTABLE_NOUNS.has(head.word.slice(0, -1))
  ) {
    const mayBeAdverb = isWord(token.previous, 'how', 'very') && !token.isInQuestion;
    if (token.word === 'much' && !mayBeAdverb) return replaceToken(token, 'quantifier', 'many');
    if (token.word === 'less') return replaceToken(token, 'quantifier', 'fewer');
    if (token.word === 'little' && token.previous.word === 'a') return replaceToken(token, 'quantifier', 'few');
  }
  if (!isWord(head, UNCOUNTABLE_NOUNS, USUALLY_UNCOUNTABLE_NOUNS) && !isAmountOfTime(head)) return undefined;
  const quantifier = getUncountableQuantifier(token);
  return quantifier && !(head.verb && isClauseStart(token)) ? replaceToken(token, 'quantifier', quantifier) : undefined;
}

/** "a lot of works", "long hairs": these plurals exist, but in other senses. */
function checkPluralOfOtherSense(token: Token): FoundProblem | undefined {
  const { previous, next } = token;
  const isAmount = (previous.word === 'of' && isWord(previous.previous, 'lot', 'lots')) || previous.word === 'much';
  const meansLabour = token.word === 'works' && (isAmount || next.next.word === 'do') && !isWord(next, 'of', 'by');
  const meansHairstyle =
    token.word === 'hairs' &&
    isWord(previous, POSSESSIVES, 'long', 'short', 'black', 'brown', 'blond', 'blonde', 'curly', 'beautiful');
  return meansLabour || meansHairstyle ? replaceToken(token, 'uncountable_noun', token.word.slice(0, -1)) : undefined;
}

export const COUNTABILITY_RULES: Rule[] = [checkUncountablePlural, checkQuantifier, checkPluralOfOtherSense];
