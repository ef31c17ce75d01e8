/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

/** Mulberry32: the same `seed` always gives the same sequence. */
export function createSeededRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** A lazy Fisher-Yates shuffle: taking a few items from a long list costs only those few steps. */
export function* iterateShuffled<Item>(items: readonly Item[], random: Random): Generator<Item> {
  const swappedIndexes = new Map<number, number>();
  for (let index = 0; index < items.length; index++) {
    const drawnIndex = index + Math.floor(random() * (items.length - index));
    yield items[swappedIndexes.get(drawnIndex) ?? drawnIndex] as Item;
    swappedIndexes.set(drawnIndex, swappedIndexes.get(index) ?? index);
  }
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return [...iterateShuffled(items, random)];
}
