import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const LONGEST_LINGER_MS = 25;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Gathers single writes into few transactions, one at a time. `write` gives a result for each item, in order.
 * It blocks the event loop, so `loadOf` says what part of a full batch an item is.
 * After a write the next batch may fill for twice as long as that took.
 */
export function createBatcher<Item, Result>(
  write: (items: Item[]) => Promise<Result[]>,
  loadOf: (item: Item) => number,
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let isDraining = false;
  let lingerUntil = 0;

  /** How many of the waiting items make a full batch, or 0 when all of them do not. */
  function fullCount() {
    let load = 0;
    return queue.findIndex(({ item }) => (load += loadOf(item)) >= 1) + 1;
  }

  async function drain() {
    isDraining = true;
    while (queue.length > 0) {
      await nextTurn();
      while (performance.now() < lingerUntil && fullCount() === 0) await sleep(1);
      const batch = queue.splice(0, fullCount() || queue.length);
      const startedAt = performance.now();
      await write(batch.map(({ item }) => item)).then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results[index]!)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
      lingerUntil = performance.now() + Math.min(2 * (performance.now() - startedAt), LONGEST_LINGER_MS);
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isDraining) void drain();
    });
}
