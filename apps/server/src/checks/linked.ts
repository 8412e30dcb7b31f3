import { giveWay } from '../db/bulk';

/** Splits items into sets, where two items that have a key in common are in the same set. */
export async function linked<Item>(
  items: readonly Item[],
  keysOf: (item: Item) => Iterable<unknown>,
): Promise<Item[][]> {
  const setOf = new Map(items.map((item) => [item, [item]]));
  const firstWithKey = new Map<unknown, Item>();
  for (const item of items) {
    await giveWay();
    for (const key of keysOf(item)) {
      if (!firstWithKey.has(key)) firstWithKey.set(key, item);
      const mine = setOf.get(item)!;
      const theirs = setOf.get(firstWithKey.get(key)!)!;
      if (mine === theirs) continue;
      const [smaller, larger] = mine.length < theirs.length ? [mine, theirs] : [theirs, mine];
      for (const moved of smaller) {
        larger.push(moved);
        setOf.set(moved, larger);
      }
    }
  }
  return [...new Set(setOf.values())];
}
