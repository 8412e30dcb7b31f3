/** The three writes of a step. Steps that run side by side share their transactions, as each is a flush to disk. */
import { storeResults, type Outcome } from '../alerts/storeResults';
import { createBatcher } from '../db/batcher';
import type { CheckCounts, Database } from '../db/schema';
import { recordDrops } from '../delivery/recordDrops';
import { addCounts, addToCycle, noCounts } from './cycleRow';
import { claimJobs, deleteJobs, markMade, type Job, type StoredCall } from './jobs';
import type { Holder } from './leases';
import { storeSeen, type Seen } from './seen';
import type { CheckServices } from './services';

export const ALERTS_PER_WRITE = 120;
const DATES_PER_WRITE = 1200;

interface Write {
  wantsJob?: true;
  answer?: { call: StoredCall; seen: Seen };
  outcomes?: Outcome[];
  done?: { job: Job; counts: CheckCounts };
}

const loadOf = ({ answer, outcomes }: Write) =>
  (answer?.seen.dates.length ?? 0) / DATES_PER_WRITE + (outcomes?.length ?? 0) / ALERTS_PER_WRITE;

export function createWrites(
  { db, fares, now }: Pick<CheckServices, 'db' | 'fares' | 'now'>,
  holder: Holder,
) {
  async function storeAnswers(trx: Database, answers: NonNullable<Write['answer']>[]) {
    if (answers.length === 0) return;
    await storeSeen(
      trx,
      answers.map(({ seen }) => seen),
      { isUnderQuota: fares.quota !== null, now: now() },
    );
    await markMade(
      trx,
      answers.map(({ call, seen }) => ({ ...call, outcome: seen.outcome })),
    );
  }

  async function endJobs(trx: Database, done: NonNullable<Write['done']>[]) {
    if (done.length === 0) return;
    await deleteJobs(
      trx,
      done.map(({ job }) => job),
    );
    await addToCycle(
      trx,
      holder,
      done.reduce((total, { counts }) => addCounts(total, counts), noCounts()),
    );
  }

  async function writeAll(writes: Write[]): Promise<(Job | undefined)[]> {
    const jobs = await db.transaction().execute(async (trx) => {
      await storeAnswers(
        trx,
        writes.flatMap(({ answer }) => answer ?? []),
      );
      const priced = await storeResults(
        trx,
        writes.flatMap(({ outcomes }) => outcomes ?? []),
        now(),
      );
      await endJobs(
        trx,
        writes.flatMap(({ done }) => done ?? []),
      );
      await recordDrops(trx, priced, now());
      return claimJobs(trx, holder, writes.filter(({ wantsJob }) => wantsJob).length, now());
    });
    return writes.map(({ wantsJob }) => wantsJob && jobs.shift());
  }

  const write = createBatcher(writeAll, loadOf);
  return {
    claimJob: () => write({ wantsJob: true }),
    storeAnswer: (call: StoredCall, seen: Seen) => write({ answer: { call, seen } }),
    /** `done` goes with a job's last prices. */
    storePrices: (outcomes: Outcome[], done?: Write['done']) => write({ outcomes, done }),
  };
}
