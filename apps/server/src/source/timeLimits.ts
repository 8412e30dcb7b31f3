import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Urgency } from './callQueue';
import { SlowDownError } from './provider';

/** The longest `Retry-After` that is sat out. Past it calls fail at once, so a cycle still ends. */
const MAX_PAUSE_MS: Record<Urgency, number> = { confirm: 3000, search: 3000, check: 30_000 };
const MAX_RETRY_AFTER_MS = 60 * 60_000;

/** Keeps each call within its time-out, and all of them within the source's requests to slow down. */
export function createTimeLimits(timeoutMs: number, stopping: AbortSignal) {
  let pausedUntil = 0;

  async function sitOutPause(urgency: Urgency): Promise<void> {
    for (let wait; (wait = pausedUntil - performance.now()) > 0;) {
      if (wait > MAX_PAUSE_MS[urgency]) throw new Error('it asked us to slow down');
      await sleep(wait, undefined, { signal: stopping });
    }
  }

  /** Why a call that has got its place should not be sent after all, if there is a reason. */
  async function obstacleTo(urgency: Urgency, queuedAt: number, cancel?: AbortSignal): Promise<unknown> {
    // By then the traveller has given up.
    if (urgency !== 'check' && performance.now() - queuedAt > 2 * timeoutMs)
      return new Error('it is too busy');
    return sitOutPause(urgency).then(
      () => stopping.reason ?? cancel?.reason,
      (error: unknown) => error,
    );
  }

  async function send<Reply>(call: (signal: AbortSignal) => Promise<Reply>, cancel?: AbortSignal) {
    // By hand, since on Node 20 `AbortSignal.any` keeps something of each call for as long as `stopping` lives.
    const causes = cancel ? [stopping, cancel] : [stopping];
    const controller = new AbortController();
    const abort = (event: Event) => controller.abort((event.target as AbortSignal).reason);
    for (const cause of causes) cause.throwIfAborted();
    setMaxListeners(0, ...causes);
    for (const cause of causes) cause.addEventListener('abort', abort);
    const timer = setTimeout(() => controller.abort(new Error(`no answer in ${timeoutMs} ms`)), timeoutMs);
    try {
      return await call(controller.signal);
    } catch (error) {
      if (error instanceof SlowDownError) {
        pausedUntil = Math.max(pausedUntil, performance.now() + Math.min(error.waitMs, MAX_RETRY_AFTER_MS));
      }
      throw error;
    } finally {
      clearTimeout(timer);
      for (const cause of causes) cause.removeEventListener('abort', abort);
    }
  }

  return { sitOutPause, obstacleTo, send };
}
export type TimeLimits = ReturnType<typeof createTimeLimits>;
