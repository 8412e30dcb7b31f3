/** Cuts a trip's airports into what one call may hold. */

/** A call asks about every origin with every destination. */
export interface CallAirports {
  origins: string[];
  dests: string[];
}

const chunks = (codes: string[], size: number) =>
  Array.from({ length: Math.ceil(codes.length / size) }, (_, index) =>
    codes.slice(index * size, (index + 1) * size),
  );

/** Each pair as its two codes in one string. */
export function pairsOf({ origins, dests }: Record<keyof CallAirports, Iterable<string>>): string[] {
  const pairs: string[] = [];
  for (const origin of origins) for (const dest of dests) if (origin !== dest) pairs.push(origin + dest);
  return pairs;
}

/** Cuts origins × dests into the fewest equal tiles of at most `maxPairs`, without those from a place to itself. */
export function tiles(origins: string[], dests: string[], maxPairs: number): CallAirports[] {
  const heightFor = (width: number) => Math.floor(maxPairs / width);
  const countFor = (width: number) =>
    Math.ceil(dests.length / width) * Math.ceil(origins.length / heightFor(width));
  let best = Math.min(dests.length, maxPairs);
  for (let width = best - 1; width >= 1; width--) if (countFor(width) < countFor(best)) best = width;
  return chunks(origins, heightFor(best))
    .flatMap((someOrigins) => chunks(dests, best).map((some) => ({ origins: someOrigins, dests: some })))
    .filter((tile) => tile.origins.length * tile.dests.length > 1 || tile.origins[0] !== tile.dests[0]);
}
