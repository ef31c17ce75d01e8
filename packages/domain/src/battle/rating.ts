export const RANKING_SCOPES = ['worldwide', 'following'] as const;
export const RANKING_PERIODS = ['weekly', 'all-time'] as const;

export type RankingScope = (typeof RANKING_SCOPES)[number];
export type RankingPeriod = (typeof RANKING_PERIODS)[number];

const ELO_K = 32;

/** The Elo change for a player whose `result` is 1, 0.5 or 0. The opponent's change is its negation. */
export function getRatingDelta(rating: number, opponentRating: number, result: number): number {
  const expectedResult = 1 / (1 + 10 ** ((opponentRating - rating) / 400));
  // Adding 0 turns a rounded -0 into 0.
  return Math.round(ELO_K * (result - expectedResult)) + 0;
}
