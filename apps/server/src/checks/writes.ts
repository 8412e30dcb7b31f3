/** The three writes of a step. Steps that run side by side share their transactions, as each is a flush to disk. */
import { storeResults, type Outcome } from '../alerts/storeResults';
import { createBatcher } from '../db/batcher';
import type { CheckCounts } from '../db/schema';
import { recordDrops } from '../delivery/recordDrops';
import { addCounts, addToCycle, noCounts } from './cycleRow';
import { claimJobs, deleteJobs, markMade, type Job, type StoredCall } from './jobs';
import type { Holder } from './leases';
import { storeSeen, type Seen } from './seen';
import type { CheckServices } from './services';

export const ALERTS_PER_WRITE = 100;
const DATES_PER_WRITE = 2000;
const JOBS_PER_CLAIM = 100;

interface Answered {
  call: StoredCall;
  seen: Seen;
}

interface Priced {
  outcomes: Outcome[];
  /** Set on a job's last page. */
  done?: { job: Job; counts: CheckCounts };
}

export function createWrites(
  { db, fares, outbox, now }: Pick<CheckServices, 'db' | 'fares' | 'outbox' | 'now'>,
  holder: Holder,
) {
  const claim = (steps: void[]) => claimJobs(db, holder, steps.length, now());

  const storeAnswers = (answers: Answered[]) =>
    db.transaction().execute(async (trx) => {
      await storeSeen(
        trx,
        answers.map(({ seen }) => seen),
        { isUnderQuota: fares.quota !== null, now: now() },
      );
      await markMade(
        trx,
        answers.map(({ call, seen }) => ({ ...call, outcome: seen.outcome })),
      );
    });

  async function storePrices(pages: Priced[]) {
    const drops = await db.transaction().execute(async (trx) => {
      const priced = await storeResults(
        trx,
        pages.flatMap(({ outcomes }) => outcomes),
        now(),
      );
      const done = pages.flatMap((page) => page.done ?? []);
      await deleteJobs(
        trx,
        done.map(({ job }) => job),
      );
      await addToCycle(
        trx,
        holder,
        done.reduce((total, { counts }) => addCounts(total, counts), noCounts()),
      );
      return recordDrops(trx, priced, now());
    });
    if (drops > 0) void outbox.sendDue();
  }

  return {
    claimJob: createBatcher(claim, { rows: JOBS_PER_CLAIM, rowsOf: () => 1 }),
    storeAnswer: createBatcher(storeAnswers, {
      rows: DATES_PER_WRITE,
      rowsOf: ({ seen }) => seen.dates.length,
    }),
    storePrices: createBatcher(storePrices, {
      rows: ALERTS_PER_WRITE,
      rowsOf: ({ outcomes }) => outcomes.length,
    }),
  };
}
