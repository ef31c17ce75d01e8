import type { RuleId } from '../../locales/sentenceProblems/ruleIds';
import type { Token } from './syntax/token';

export interface FoundProblem {
  /** UTF-16 offsets into the checked text; `end` is exclusive. */
  start: number;
  end: number;
  ruleId: RuleId;
  /** The text that replaces the span, or null when no fix is known. */
  replacement: string | null;
}

/** A rule is called once for each token of the text. */
export type Rule = (token: Token) => FoundProblem | undefined;

function copyCapitalization(original: Token, replacement: string): string {
  const isCapitalized = original.sentence[0] === original && /^\p{Lu}/u.test(original.text);
  return isCapitalized ? replacement.charAt(0).toUpperCase() + replacement.slice(1) : replacement;
}

/** Returns the token's text as it is written in the middle of a sentence. */
export function getInnerText(token: Token): string {
  const keepsCapital = token.sentence[0] !== token || token.word === 'i' || token.tags.has('Country');
  return keepsCapital ? token.text : token.text.toLowerCase();
}

/** Replaces `first` through `last`. The span grows to whole contractions, so that half a word is never marked. */
export function replaceTokens(first: Token, last: Token, ruleId: RuleId, words: string): FoundProblem {
  const problem = { start: first.start, end: last.end, ruleId, replacement: copyCapitalization(first, words) };
  if (first.isClitic) {
    problem.start = first.previous.start;
    problem.replacement = `${first.previous.text} ${words}`;
  }
  if (last.next.isClitic) {
    const staysContracted = last.next.word === 'not' && words !== 'am';
    problem.end = last.next.end;
    problem.replacement += staysContracted ? last.next.text : ` ${last.next.word}`;
  }
  return problem;
}

export function replaceToken(token: Token, ruleId: RuleId, words: string): FoundProblem {
  return replaceTokens(token, token, ruleId, words);
}

/** Marks the token after the missing word, because an empty span cannot be shown. */
export function insertWordBefore(token: Token, ruleId: RuleId, word: string): FoundProblem {
  return replaceToken(token, ruleId, `${word} ${getInnerText(token)}`);
}

/** Marks the next token too, so that the fix is a visible word and leaves no double space. */
export function removeToken(token: Token, ruleId: RuleId): FoundProblem {
  return replaceTokens(token, token.next, ruleId, token.next.text);
}
