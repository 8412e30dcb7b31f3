import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { CycleReport } from '@fpt/core/api';
import type { Logger } from 'pino';
import type { Database } from '../db/schema';
import {
  claimDue,
  hurryRetries,
  isAnyDue,
  isAnyUntriedSince,
  settle,
  type Attempt,
  type Claim,
} from './deliveries';
import { pushTo, type Senders } from './senders';

const SENDS_AT_ONCE = 100;
/** Replies trickle in, and each record of them is a flush to disk. */
const RECORD_EVERY_MS = 20;
const LOOK_EVERY_MS = 1000;
const PAUSE_AFTER_FAULT_MS = 5000;

export type SendCounts = Pick<CycleReport, 'pushes_sent' | 'pushes_failed' | 'drops_listed'>;

/** This process's sender of stored deliveries. Any number of processes may run one on the same database. */
export interface Outbox {
  /** Sends what is due, and resolves when none is left or under way. Never rejects. Calls share one run. */
  sendDue(): Promise<void>;
  /** The end of a check: also retries what failed before `checkStartedAt`, and takes over from a killed sender. */
  sendAll(checkStartedAt: number): Promise<void>;
  /** Sends whatever comes due, until the process stops. */
  keepSending(): Promise<void>;
  /** What this process has done since the last call. */
  takeCounts(): SendCounts;
}

interface Needs {
  db: Database;
  now(): number;
  log: Logger;
  stopping: AbortSignal;
}

const noCounts = (): SendCounts => ({ pushes_sent: 0, pushes_failed: 0, drops_listed: 0 });

export function createOutbox({ db, now, log, stopping }: Needs, senders: Senders): Outbox {
  let counts = noCounts();
  const sending = new Set<Promise<void>>();
  /** Kept until their record is committed, so that a failed write does not lead to a second push. */
  const unrecorded: Attempt[] = [];
  let run: Promise<void> | undefined;
  let isAskedAgain = false;
  let faults = 0;

  function start(claim: Claim) {
    const send = pushTo(senders, claim.device, claim.message).then((outcome) => {
      if (outcome.status === 'pushed') counts.pushes_sent += 1;
      if (outcome.status === 'failed') {
        counts.pushes_failed += 1;
        log.warn({ id: claim.message.id, reason: outcome.reason }, 'A push failed');
      }
      unrecorded.push({ claim, outcome });
      sending.delete(send);
    });
    sending.add(send);
  }

  /** One transaction records the pushes that have ended and claims their successors. False when it had nothing to do. */
  async function step(): Promise<boolean> {
    const room = stopping.aborted ? 0 : SENDS_AT_ONCE - sending.size;
    const ended = [...unrecorded];
    if (ended.length === 0 && (room === 0 || !(await isAnyDue(db, now())))) return false;
    const { listed, claims } = await db.transaction().execute(async (trx) => ({
      listed: await settle(trx, ended, now()),
      claims: await claimDue(trx, now(), room),
    }));
    unrecorded.splice(0, ended.length);
    counts.drops_listed += listed;
    claims.forEach(start);
    return true;
  }

  async function drain() {
    try {
      for (let hasWorked = true; hasWorked || isAskedAgain || sending.size + unrecorded.length > 0;) {
        await (sending.size > 0 ? Promise.race([Promise.all(sending), sleep(RECORD_EVERY_MS)]) : nextTurn());
        isAskedAgain = false;
        hasWorked = await step();
      }
    } catch (error) {
      faults += 1;
      log.error({ err: error }, 'Pushes could not be claimed or recorded, and will be tried again');
    }
    run = undefined;
  }

  function sendDue() {
    isAskedAgain = true;
    return (run ??= drain());
  }

  const nap = (ms: number) => sleep(ms, undefined, { signal: stopping }).catch(() => {});

  return {
    sendDue,

    async sendAll(checkStartedAt) {
      await hurryRetries(db, checkStartedAt, now());
      // Never waits for the run's end alone: while a relay hangs, its retries can keep one going for good.
      const faultsBefore = faults;
      const sendAWhile = () => Promise.race([sendDue(), sleep(LOOK_EVERY_MS, undefined, { ref: false })]);
      await sendAWhile();
      while (
        !stopping.aborted &&
        faults === faultsBefore &&
        (await isAnyUntriedSince(db, checkStartedAt, now()))
      ) {
        await nap(LOOK_EVERY_MS / 10);
        void sendDue();
      }
      await Promise.all(sending);
      await sendAWhile();
    },

    async keepSending() {
      while (!stopping.aborted) {
        const faultsBefore = faults;
        await sendDue();
        await nap(faults > faultsBefore ? PAUSE_AFTER_FAULT_MS : LOOK_EVERY_MS);
      }
    },

    takeCounts() {
      const taken = counts;
      counts = noCounts();
      return taken;
    },
  };
}
