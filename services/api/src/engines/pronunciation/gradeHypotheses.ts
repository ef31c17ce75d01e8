import type { Hypothesis } from './decoder';
import type { PronunciationResult } from './types';

const PASS_SCORE = 70;
/** How far the best competitor's log-likelihood may exceed the target's. An accent adds a little to every phone. */
const MAX_PASSING_DEFICIT_PER_PHONE = 8;
/** Among dozens of near-homophones, one often fits a little better by chance. */
const SIMILAR_WORD_PENALTY = 25;

/** The best-fitting pronunciation of the target, common word, and word that sounds like the target. */
export type Hypotheses = Record<'target' | 'common' | 'similar', Hypothesis>;

export function gradeHypotheses(
  lemma: string,
  phoneCount: number,
  { target, common, similar }: Hypotheses,
): PronunciationResult {
  const penalizedSimilar = { ...similar, logLikelihood: similar.logLikelihood - SIMILAR_WORD_PENALTY };
  const competitor = penalizedSimilar.logLikelihood > common.logLikelihood ? penalizedSimilar : common;
  // Speech that is far too short or too long for a word has no likelihood to compare.
  if (!Number.isFinite(target.logLikelihood) || !Number.isFinite(common.logLikelihood)) {
    return { score: 0, heard: competitor.word, passed: false };
  }

  const deficit = Math.max(0, competitor.logLikelihood - target.logLikelihood);
  const score = Math.max(
    0,
    Math.round(100 - ((100 - PASS_SCORE) * deficit) / (MAX_PASSING_DEFICIT_PER_PHONE * phoneCount)),
  );
  const passed = score >= PASS_SCORE;
  return { score, heard: passed ? lemma : competitor.word, passed };
}
