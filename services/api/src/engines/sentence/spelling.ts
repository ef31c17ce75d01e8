import type { FoundProblem } from './problem';

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}

function getConsonants(word: string): string {
  return collapseDoubleLetters(word).replace(/(?!^)[aeiouy]/g, '');
}

function removeApostrophe(word: string): string {
  return word.replace(/'(?!s$)/, '');
}

/** Learners mostly miss an apostrophe or a double letter, swap letters or mistake a vowel. */
const NORMALIZERS = [removeApostrophe, collapseDoubleLetters, sortLetters, getConsonants];
/** A shorter word is one letter away from so many others that Harper's first suggestion is usually wrong. */
const MIN_LENGTH_FOR_FIRST_SUGGESTION = 6;

/** Returns the suggestion that differs from `misspelling` only by a typical learner's error. */
export function findCloseSpelling(misspelling: string, suggestions: string[]): string | undefined {
  return NORMALIZERS.flatMap((normalizeWord) =>
    suggestions.filter(
      (suggestion) => normalizeWord(suggestion.toLowerCase()) === normalizeWord(misspelling.toLowerCase()),
    ),
  )[0];
}

/** Harper's own order is a poor guide: for "frends" it offers "fends" before "friends". */
export function chooseSpelling(misspelling: string, suggestions: string[]): string | undefined {
  const fallback = misspelling.length >= MIN_LENGTH_FOR_FIRST_SUGGESTION ? suggestions[0] : undefined;
  return findCloseSpelling(misspelling, suggestions) ?? fallback;
}

/** No dictionary holds every learner's name or home town, so a capitalised word inside a sentence is accepted. */
export function isUnknownName(text: string, problem: FoundProblem): boolean {
  if (!/^\p{Lu}\p{Ll}+(['’]s)?$/u.test(text.slice(problem.start, problem.end))) return false;
  // Harper knows "Sam" only as the acronym "SAM".
  if (problem.ruleId === 'capitalization') return /^\p{Lu}{2}/u.test(problem.replacement ?? '');
  if (problem.ruleId !== 'spelling') return false;
  const isInsideSentence = /([\p{L},]|\b(Mr|Mrs|Ms|Dr)\.)\s+$/u.test(text.slice(0, problem.start));
  const isCommonProperNoun = /^(English|\w+day|\w+uary|\w+ber)$/.test(problem.replacement ?? '');
  return isInsideSentence && !isCommonProperNoun;
}
