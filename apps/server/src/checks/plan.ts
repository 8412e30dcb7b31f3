import { lapseAllDue } from '../accounts/premium';
import { addToCycle, markPlanning, noCounts } from './cycleRow';
import { planInFull } from './fullPlan';
import { addJobs, type PlannedJob } from './jobs';
import type { Holder } from './leases';
import { planUnderQuota } from './quotaPlan';
import type { CheckServices } from './services';
import { surveyAlerts } from './survey';

const JOBS_PER_WRITE = 200;

type Services = Pick<CheckServices, 'db' | 'fares' | 'now' | 'stopping'>;

/** Decides a cycle's calls and stores them as jobs. Gives the number of alerts that it found expired. */
export async function planCycle(services: Services, holder: Holder): Promise<number> {
  const { db, fares, now, stopping } = services;
  await lapseAllDue(db, now());
  const survey = await surveyAlerts(db, now(), stopping);
  const { expired } = survey;
  await addToCycle(db, holder, { ...noCounts(), expired });

  const unsaved: PlannedJob[] = [];
  const save = (isLast: boolean) =>
    db.transaction().execute(async (trx) => {
      const isOurs = await markPlanning(trx, holder, isLast);
      if (isOurs) await addJobs(trx, holder, unsaved.splice(0));
      return isOurs;
    });
  const jobs = fares.quota ? planUnderQuota(services, fares.quota, survey) : planInFull(services, survey);
  for await (const job of jobs) {
    stopping.throwIfAborted();
    if (unsaved.push(job) === JOBS_PER_WRITE && !(await save(false))) return expired;
  }
  await save(true);
  return expired;
}
