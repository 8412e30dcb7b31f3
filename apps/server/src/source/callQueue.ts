import { setMaxListeners } from 'node:events';

/** A traveller is about to book on a `confirm`, and is waiting for a `search`. Nobody waits for a `check`. */
export type Urgency = 'confirm' | 'search' | 'check';

/** Whom a fare call is made for. */
export interface Caller {
  urgency: Urgency;
  /** The account and the network address whose shares pay for it. */
  account?: string;
  address?: string;
  /** Aborted when the answer is no longer wanted. */
  signal?: AbortSignal;
}

/** Waiting calls by account. The account at the front starts one call and goes to the back. */
type Line = Map<string, Set<() => void>>;

function startFirstOf(line: Line): boolean {
  const [front] = line;
  if (!front) return false;
  const [account, waiting] = front;
  const [start] = waiting;
  waiting.delete(start!);
  line.delete(account);
  if (waiting.size > 0) line.set(account, waiting);
  start!();
  return true;
}

/**
 * Has places for `concurrency` calls at once. A confirm gets the next free one.
 * Searches and checks take turns at the rest, so that neither can shut the other out.
 */
export function createCallQueue(concurrency: number) {
  const lines: Record<Urgency, Line> = { confirm: new Map(), search: new Map(), check: new Map() };
  const turns = [lines.search, lines.check];
  let running = 0;

  function handPlaceOn() {
    if (startFirstOf(lines.confirm)) return;
    const served = turns.findIndex(startFirstOf);
    if (served === 0) turns.reverse();
    if (served === -1) running -= 1;
  }

  function waitForPlace({ urgency, account = '', signal }: Caller): Promise<void> {
    const line = lines[urgency];
    const waiting = line.get(account) ?? new Set();
    line.set(account, waiting);
    return new Promise((resolve, reject) => {
      function start() {
        signal?.removeEventListener('abort', leave);
        resolve();
      }
      function leave() {
        waiting.delete(start);
        if (waiting.size === 0) line.delete(account);
        reject(signal!.reason);
      }
      waiting.add(start);
      if (signal) setMaxListeners(0, signal);
      signal?.addEventListener('abort', leave, { once: true });
    });
  }

  /** Resolves, once the call may start, with the function that gives its place up. Rejects if it is cancelled first. */
  return async (caller: Caller): Promise<() => void> => {
    caller.signal?.throwIfAborted();
    if (running < concurrency) running += 1;
    else await waitForPlace(caller);
    return handPlaceOn;
  };
}
