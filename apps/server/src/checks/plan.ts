import { lapseAllDue } from '../accounts/premium';
import { writeState } from '../db/serverState';
import { addToCycle, markPlanning, noCounts } from './cycleRow';
import { planInFull } from './fullPlan';
import { loadGroups, type CallForAlerts } from './groups';
import { addJobs } from './jobs';
import type { Holder } from './leases';
import { linked } from './linked';
import { planUnderQuota } from './quotaPlan';
import type { CheckServices } from './services';
import { surveyAlerts, type Survey } from './survey';

const JOBS_PER_WRITE = 200;

type Services = Pick<CheckServices, 'db' | 'fares' | 'now' | 'stopping'>;

async function* planAll({ db, fares, now }: Services, { sets }: Survey): AsyncGenerator<CallForAlerts[]> {
  await writeState(db, 'equal_share', null);
  for (const set of sets) yield planInFull(await loadGroups(db, set, now()), fares.shape);
}

/** Decides a cycle's calls and stores them as jobs. Gives the number of alerts that it found expired. */
export async function planCycle(services: Services, holder: Holder): Promise<number> {
  const { db, fares, now, stopping } = services;
  await lapseAllDue(db, now());
  const survey = await surveyAlerts(db, now(), stopping);
  const { expired } = survey;
  await addToCycle(db, holder, { ...noCounts(), expired });

  const unsaved: CallForAlerts[][] = [];
  const save = (isLast: boolean) =>
    db.transaction().execute(async (trx) => {
      const isOurs = await markPlanning(trx, holder, isLast);
      if (isOurs) await addJobs(trx, holder, unsaved.splice(0));
      return isOurs;
    });
  for await (const calls of fares.quota
    ? planUnderQuota(services, fares.quota, survey)
    : planAll(services, survey)) {
    stopping.throwIfAborted();
    for (const job of await linked(calls, ({ alerts }) => alerts)) {
      if (unsaved.push(job) === JOBS_PER_WRITE && !(await save(false))) return expired;
    }
  }
  await save(true);
  return expired;
}
