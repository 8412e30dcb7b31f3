import PQueue from 'p-queue';
import { JsonBody } from '../jsonClient';
import { createCallQueue, type Caller } from './callQueue';
import type { Quota } from './quota';
import type { TimeLimits } from './timeLimits';

/** Larger replies are read one at a time, so that the heap holds one of them at most. */
const LARGE_REPLY = { bytes: 2 ** 20, offers: 2000 };

/** The sample fares come as objects, and a gateway's as bytes. */
const isLarge = (reply: unknown) =>
  reply instanceof JsonBody
    ? reply.size > LARGE_REPLY.bytes
    : ((reply as { offers?: unknown[] }).offers?.length ?? 0) > LARGE_REPLY.offers;

/** A call's reply, or why it has none. An `unsent` call cost nothing. */
export type Sent = { askedAt: number } & (
  { outcome: 'answered'; reply: unknown } | { outcome: 'failed' | 'unsent'; error: unknown }
);

export class NoCallsLeftError extends Error {
  constructor() {
    super('no call is left of FARE_PROVIDER_CALLS_PER_DAY');
  }
}

interface Limits {
  concurrency: number;
  time: TimeLimits;
  quota: Quota | null;
}

/** The way of every fare call: wait for a place, sit out a pause, take one from the quota, send, and use the reply. */
export function createCallMaker({ concurrency, time, quota }: Limits, now: () => number) {
  const enqueue = createCallQueue(concurrency);
  const largeReplies = new PQueue({ concurrency: 1 });

  /** `use` runs before the call gives up its place, so replies cannot pile up. It gets every outcome. */
  return async function makeCall<Result>(
    caller: Caller,
    send: (signal: AbortSignal) => Promise<unknown>,
    use: (sent: Sent) => Promise<Result>,
  ): Promise<Result> {
    const { urgency, signal } = caller;
    const queuedAt = performance.now();
    const unsent = (error: unknown) => use({ outcome: 'unsent', error, askedAt: now() });
    let leave: () => void;
    try {
      // A traveller learns of a long pause at once, not after the checks that are sitting it out.
      if (urgency !== 'check') await time.sitOutPause(urgency);
      leave = await enqueue(caller);
    } catch (error) {
      return unsent(error);
    }
    try {
      const obstacle = await time.obstacleTo(urgency, queuedAt, signal);
      if (obstacle) return await unsent(obstacle);
      if (quota && !(await quota.take(urgency))) return await unsent(new NoCallsLeftError());
      const askedAt = now();
      const sent = await time.send(send, signal).then(
        (reply): Sent => ({ outcome: 'answered', reply, askedAt }),
        (error: unknown): Sent => ({ outcome: 'failed', error, askedAt }),
      );
      return await ('reply' in sent && isLarge(sent.reply) ? largeReplies.add(() => use(sent)) : use(sent));
    } finally {
      leave();
    }
  };
}
