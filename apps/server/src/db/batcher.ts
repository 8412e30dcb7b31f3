import { setImmediate as nextTurn } from 'node:timers/promises';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Gathers single writes into few transactions, one at a time, with a turn of the event loop between.
 * `write` returns a result for each item, in order. A batch may fill until `lingerMs` after the last
 * write, so that a lone item does not wait at all.
 */
export function createBatcher<Item, Result>(
  write: (items: Item[]) => Promise<Result[]>,
  { size, lingerMs }: { size: number; lingerMs: number },
): (item: Item) => Promise<Result> {
  const queue: Waiting<Item, Result>[] = [];
  let isDraining = false;
  let lingerUntil = 0;
  let onFull: (() => void) | undefined;

  async function linger(ms: number) {
    let timer: NodeJS.Timeout | undefined;
    await new Promise<void>((resolve) => (timer = setTimeout((onFull = resolve), ms)));
    clearTimeout(timer);
  }

  async function drain() {
    isDraining = true;
    while (queue.length > 0) {
      const wait = lingerUntil - performance.now();
      if (queue.length < size && wait > 0) await linger(wait);
      await nextTurn();
      const batch = queue.splice(0, size);
      await write(batch.map(({ item }) => item)).then(
        (results) => batch.forEach(({ resolve }, index) => resolve(results[index]!)),
        (error: unknown) => batch.forEach(({ reject }) => reject(error)),
      );
      lingerUntil = performance.now() + lingerMs;
    }
    isDraining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      if (queue.push({ item, resolve, reject }) === size) onFull?.();
      if (!isDraining) void drain();
    });
}
