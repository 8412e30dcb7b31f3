import type { Answer } from '../source/answer';

/** Jobs come in random order, so this many failing in a row are not down to a few bad routes. */
export const FAILED_JOBS_OF_AN_OUTAGE = 100;
/** Five minutes by default. A gateway that restarts fails many calls in a moment, and is soon back. */
export const TIMEOUTS_OF_AN_OUTAGE = 15;

/** Tells when the source fails every call, so that a cycle does not wait out a time-out for each. */
export function createOutageWatch(timeoutMs: number, now: () => number) {
  const failedJobs = new Set<number>();
  let firstFailureAt = 0;
  let lastFailureAt = 0;

  return {
    /** By job, since the many calls of one wide alert may all fail for the same reason. */
    record(jobId: number, answer: Answer): void {
      if (answer.complete || answer.fares.length > 0) return failedJobs.clear();
      lastFailureAt = now();
      if (failedJobs.size === 0) firstFailureAt = lastFailureAt;
      if (failedJobs.size < FAILED_JOBS_OF_AN_OUTAGE) failedJobs.add(jobId);
    },
    isOutage: (): boolean =>
      failedJobs.size === FAILED_JOBS_OF_AN_OUTAGE &&
      lastFailureAt - firstFailureAt >= TIMEOUTS_OF_AN_OUTAGE * timeoutMs,
  };
}
