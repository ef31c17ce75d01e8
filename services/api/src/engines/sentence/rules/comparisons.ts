import { type FoundProblem, removeToken, replaceToken, replaceTokens, type Rule } from '../problem';
import { FINITE_BE, getClauseTokens } from '../syntax/clauses';
import { getDegrees } from '../syntax/lexicon';
import { isAdjective, isNoun, startsObject } from '../syntax/nounPhrases';
import { createWordSet, hasPossibleTag, hasTag, isWord, type Token } from '../syntax/token';

const SHORT_ADJECTIVES = createWordSet(`
  bad big busy cheap clean cold dark early easy fast fat funny good great happy hard heavy high hot large long low
  new nice old poor pretty quick rich safe short slow small smart strong tall thin warm weak young`);

function isComparative(token: Token): boolean {
  return isWord(token, 'better', 'worse') || (hasPossibleTag(token, 'Comparative') && token.word.endsWith('er'));
}

/** "more better", "more tall", "the most big" */
function checkMoreAndMost(token: Token): FoundProblem | undefined {
  const adjective = token.next;
  const isSuperlative = token.word === 'most' && token.previous.word === 'the';
  // Before a noun, "more" may count it: "more young people".
  if (
    !isSuperlative &&
    (token.word !== 'more' ||
      isNoun(adjective.next) ||
      hasTag(adjective, 'Hyphenated') ||
      token.previous.word === 'and')
  ) {
    return undefined;
  }
  if (isComparative(adjective) || hasPossibleTag(adjective, 'Superlative') || isWord(adjective, 'best', 'worst')) {
    return removeToken(token, 'comparison');
  }
  if (!isWord(adjective, SHORT_ADJECTIVES)) return undefined;
  const form = getDegrees(adjective.word)[isSuperlative ? 'Superlative' : 'Comparative'];
  return form ? replaceTokens(token, adjective, 'comparison', form) : undefined;
}

/** "He is tall than me" */
function checkAdjectiveBeforeThan(token: Token): FoundProblem | undefined {
  if (token.next.word !== 'than' || !isWord(token.previous, FINITE_BE) || !isAdjective(token)) return undefined;
  if (token.word.endsWith('er') || isWord(token, 'worse', 'more', 'less', 'different', 'half')) return undefined;
  const shortForm = isWord(token, SHORT_ADJECTIVES) ? getDegrees(token.word).Comparative : undefined;
  return replaceToken(token, 'comparison', shortForm ?? `more ${token.text}`);
}

/** "taller that me", "as tall than me", "the same than mine" */
function checkComparisonConjunction(token: Token): FoundProblem | undefined {
  const adjective = token.previous;
  const isEquality =
    adjective.word === 'same' ||
    (adjective.previous.word === 'as' &&
      isAdjective(adjective) &&
      !isComparative(adjective) &&
      !isWord(adjective, 'more', 'less'));
  if (isEquality && isWord(token, 'than', 'like')) return replaceToken(token, 'comparison', 'as');
  const isInequality = isComparative(adjective) || (adjective.previous.word === 'more' && isAdjective(adjective));
  if (!isInequality || !isWord(token, 'that', 'as', 'from', 'then') || isWord(token.next, 'a', 'an', 'the')) {
    return undefined;
  }
  const opensClause = getClauseTokens(token, 'next').some((later) => later.verb !== undefined || hasTag(later, 'Verb'));
  const hasObject = startsObject(token.next) || isWord(token.next, 'mine', 'yours');
  return hasObject && !opensClause ? replaceToken(token, 'comparison', 'than') : undefined;
}

export const COMPARISON_RULES: Rule[] = [checkMoreAndMost, checkAdjectiveBeforeThan, checkComparisonConjunction];
