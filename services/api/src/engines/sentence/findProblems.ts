import { ApiError } from '@rootling/domain';
import { findHarperProblems } from './harper';
import { isInOtherLanguage, isInOtherScript } from './language';
import type { FoundProblem } from './problem';
import { findLearnerProblems } from './rules';
import { isUnknownName } from './spelling';

export type { FoundProblem } from './problem';

/** A mark on spaces alone cannot be seen, and a fix that changes nothing is no problem. */
function isVisibleChange(text: string, { start, end, replacement }: FoundProblem): boolean {
  const markedText = text.slice(start, end);
  return markedText.trim() !== '' && replacement !== markedText;
}

/** A stray space inside a contraction ("do n't") is spacing, which is not reported, and not two misspelled words. */
function overlapsSplitContraction(text: string, { start, end }: FoundProblem): boolean {
  const contractions = [...text.matchAll(/\w+ (n['’]t|['’](s|m|d|re|ve|ll))\b/g)];
  return contractions.some((match) => start < match.index + match[0].length && match.index < end);
}

/** Of two overlapping problems, keeps the one that comes first in `candidates`. */
function removeOverlaps(candidates: FoundProblem[]): FoundProblem[] {
  const problems: FoundProblem[] = [];
  for (const candidate of candidates) {
    if (problems.every(({ start, end }) => candidate.end <= start || end <= candidate.start)) problems.push(candidate);
  }
  return problems;
}

/**
 * Returns the problems of `text`, sorted and without overlaps. It computes on the calling thread, and the first call
 * loads Harper.
 */
export default async function findProblems(text: string): Promise<FoundProblem[]> {
  if (isInOtherScript(text)) throw new ApiError('not_english', 'most letters of text are not Latin');
  const harperProblems = (await findHarperProblems(text)).filter((problem) => !isUnknownName(text, problem));
  const misspellings = removeOverlaps(harperProblems.filter(({ ruleId }) => ruleId === 'spelling'));
  if (isInOtherLanguage(text, misspellings)) throw new ApiError('not_english', 'text has too few English words');

  // The learner rules come first because their explanations are more specific.
  const candidates = [...findLearnerProblems(text), ...harperProblems];
  const changes = candidates.filter(
    (problem) => isVisibleChange(text, problem) && !overlapsSplitContraction(text, problem),
  );
  return removeOverlaps(changes).sort((first, second) => first.start - second.start);
}
