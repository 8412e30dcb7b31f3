import type { Logger } from 'pino';
import type { Answer } from '../source/answer';

/** Jobs come in random order, so this many failing in a row are not down to a few bad routes. */
export const FAILED_JOBS_OF_AN_OUTAGE = 100;
/** Five minutes by default. A gateway that restarts fails many calls in a moment, and is soon back. */
export const TIMEOUTS_OF_AN_OUTAGE = 15;

/** Its signal aborts when the source fails every call, so that a cycle does not wait out a time-out for each. */
export function createOutageWatch(timeoutMs: number, log: Logger, now: () => number) {
  const outage = new AbortController();
  const failedJobs = new Set<number>();
  let firstFailureAt = 0;

  return {
    signal: outage.signal,

    /** By job, since the many calls of one wide alert may all fail for the same reason. */
    record(jobId: number, answer: Answer): void {
      if (outage.signal.aborted) return;
      if (answer.complete || answer.fares.length > 0) return failedJobs.clear();
      if (failedJobs.size === 0) firstFailureAt = now();
      failedJobs.add(jobId);
      if (
        failedJobs.size < FAILED_JOBS_OF_AN_OUTAGE ||
        now() - firstFailureAt < TIMEOUTS_OF_AN_OUTAGE * timeoutMs
      )
        return;
      log.warn('The fare source fails every call, so the rest wait for the next cycle');
      outage.abort(new Error('it fails every call'));
    },
  };
}
