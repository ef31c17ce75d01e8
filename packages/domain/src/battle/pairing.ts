export const SEARCH_TIMEOUT_MS = 30_000;

const INITIAL_RATING_GAP = 100;
const RATING_GAP_PER_SECOND = 50;

interface QueuedPlayer {
  rating: number;
  waitingSince: number;
}

/** Pairs the nearest ratings first. The gap allowed widens with the longer of the two waits. */
export function pairPlayers<Player extends QueuedPlayer>(players: readonly Player[], now: number): [Player, Player][] {
  const sorted = [...players].sort(
    (first, second) => first.rating - second.rating || first.waitingSince - second.waitingSince,
  );
  const candidates = sorted
    .flatMap((lower, index) => {
      const higher = sorted[index + 1];
      if (!higher) return [];
      const gap = higher.rating - lower.rating;
      const waitSeconds = (now - Math.min(lower.waitingSince, higher.waitingSince)) / 1000;
      return gap <= INITIAL_RATING_GAP + RATING_GAP_PER_SECOND * waitSeconds ? { lower, higher, gap } : [];
    })
    .sort((first, second) => first.gap - second.gap);

  const pairs: [Player, Player][] = [];
  const pairedPlayers = new Set<Player>();
  for (const { lower, higher } of candidates) {
    if (pairedPlayers.has(lower) || pairedPlayers.has(higher)) continue;
    pairedPlayers.add(lower).add(higher);
    pairs.push([lower, higher]);
  }
  return pairs;
}
