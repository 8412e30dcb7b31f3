import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { SlowDownError } from './provider';

/** A traveller is waiting for an urgent call. A check cycle is not. */
export type Urgency = 'urgent' | 'background';

/** The longest `Retry-After` that is sat out. Past it calls fail at once, so a cycle still ends. */
const MAX_PAUSE_MS: Record<Urgency, number> = { urgent: 3000, background: 30_000 };
const MAX_RETRY_AFTER_MS = 60 * 60_000;

/** Keeps calls to the source within its concurrency, its time limit and its requests to slow down. */
export function createCallQueue(concurrency: number, timeoutMs: number, stopping: AbortSignal) {
  const queue = new PQueue({ concurrency });
  let pausedUntil = 0;
  setMaxListeners(0, stopping);

  async function sitOutPause(urgency: Urgency) {
    for (let wait; (wait = pausedUntil - performance.now()) > 0;) {
      if (wait > MAX_PAUSE_MS[urgency]) throw new Error('it asked us to slow down');
      await sleep(wait, undefined, { signal: stopping });
    }
  }

  async function run<Reply>(call: (signal: AbortSignal) => Promise<Reply>): Promise<Reply> {
    stopping.throwIfAborted();
    const controller = new AbortController();
    const stop = () => controller.abort(stopping.reason);
    const timer = setTimeout(() => controller.abort(new Error(`no answer in ${timeoutMs} ms`)), timeoutMs);
    stopping.addEventListener('abort', stop);
    try {
      return await call(controller.signal);
    } catch (error) {
      if (error instanceof SlowDownError) {
        pausedUntil = Math.max(pausedUntil, performance.now() + Math.min(error.waitMs, MAX_RETRY_AFTER_MS));
      }
      throw error;
    } finally {
      clearTimeout(timer);
      stopping.removeEventListener('abort', stop);
    }
  }

  return async <Reply>(urgency: Urgency, call: (signal: AbortSignal) => Promise<Reply>): Promise<Reply> => {
    const queuedAt = performance.now();
    const isUrgent = urgency === 'urgent';
    if (isUrgent) await sitOutPause(urgency);
    const task = async () => {
      if (isUrgent && performance.now() - queuedAt > 2 * timeoutMs) throw new Error('it is too busy');
      await sitOutPause(urgency);
      return run(call);
    };
    return queue.add(task, { priority: isUrgent ? 1 : 0 });
  };
}
export type CallQueue = ReturnType<typeof createCallQueue>;
