import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Gathers single writes into few transactions, one at a time, with a turn of the event loop between.
 * `write` returns a result for each item, in order. A batch that is not full waits `lingerMs` for more.
 */
export function createBatcher<Item, Result>(
  write: (items: Item[]) => Promise<Result[]>,
  { size, lingerMs }: { size: number; lingerMs: number },
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let isDraining = false;

  async function drain() {
    isDraining = true;
    while (queue.length > 0) {
      await nextTurn();
      if (queue.length < size && lingerMs > 0) await sleep(lingerMs);
      const batch = queue.splice(0, size);
      await write(batch.map(({ item }) => item)).then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results[index]!)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!isDraining) void drain();
    });
}
