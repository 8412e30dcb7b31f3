import { setImmediate as nextTurn } from 'node:timers/promises';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

interface BatchLimit<Item> {
  /** A write blocks the event loop, so this sets how long a request may wait. One item may exceed it. */
  rows: number;
  rowsOf(item: Item): number;
}

/**
 * Gathers single writes into few transactions, one at a time, with a turn of the event loop between.
 * `write` may give a result for each item, in order.
 */
export function createBatcher<Item, Result = never>(
  write: (items: Item[]) => Promise<Result[] | void>,
  limit: BatchLimit<Item>,
): (item: Item) => Promise<Result | undefined> {
  const queue: Waiting<Item, Result>[] = [];
  let isDraining = false;

  function takeBatch() {
    let rows = 0;
    const full = queue.findIndex(({ item }) => (rows += limit.rowsOf(item)) >= limit.rows);
    return queue.splice(0, full === -1 ? queue.length : full + 1);
  }

  async function drain() {
    isDraining = true;
    while (queue.length > 0) {
      await nextTurn();
      const batch = takeBatch();
      await write(batch.map(({ item }) => item)).then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results?.[index])),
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
